import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import { BAR_MAX_FONT_SCALE } from '~/components/ui/Text';
import type { Measurement } from '~/lib/entities';
import { createValueAxis } from '~/lib/monitoring/axis';
import { findNearestPoint, projectSamples, type Viewport } from '~/lib/monitoring/chartGeometry';
import { createTimeAxis } from '~/lib/monitoring/timeAxis';
import { getRange } from '~/lib/range';
import { ChartCanvas } from './ChartCanvas';
import { ChartTooltip, TimeLabels, ValueLabels } from './ChartLabels';

const CHART_HEIGHT = 176;
const CHART_PADDING = 12;
const MIN_TIME_TICK_SPACING = 66;
const MIN_TIME_INTERVAL_COUNT = 2;

interface LineChartProps {
  /** Oldest first; must not be empty. */
  measurements: Measurement[];
  unit: string;
  /** The UTC offset of the time axis. */
  utcOffsetMinutes: number;
}

/** A tap selects the nearest point, and a second tap on it clears the selection. */
export function LineChart({ measurements, unit, utcOffsetMinutes }: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();

  const minTickSpacing = MIN_TIME_TICK_SPACING * Math.min(fontScale, BAR_MAX_FONT_SCALE);
  const valueAxis = createValueAxis(getRange(measurements.map(({ value }) => value)));
  const timeAxis = createTimeAxis(
    getRange(measurements.map(({ at }) => at)),
    utcOffsetMinutes,
    Math.max((width - 2 * CHART_PADDING) / minTickSpacing, MIN_TIME_INTERVAL_COUNT),
  );
  const viewport: Viewport = {
    width,
    height: CHART_HEIGHT,
    padding: CHART_PADDING,
    timeRange: timeAxis,
    valueRange: valueAxis,
  };
  const points = projectSamples(viewport, measurements);
  const selectedPoint = points.find(({ id }) => id === selectedId);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const point = findNearestPoint(points, { x: nativeEvent.locationX, y: nativeEvent.locationY });
    setSelectedId(point === selectedPoint ? undefined : point?.id);
  }

  return (
    <View className="flex-row gap-1.5 pb-4">
      <ValueLabels viewport={viewport} ticks={valueAxis.ticks} />
      <View
        accessible
        role="img"
        testID="chart"
        aria-label={t('series.chart')}
        className="flex-1"
        // `locationX` is relative to the touched view, so no child may receive the touch.
        pointerEvents="box-only"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestPoint}
      >
        {width > 0 && (
          <>
            <ChartCanvas
              viewport={viewport}
              valueTicks={valueAxis.ticks}
              timeTicks={timeAxis.ticks}
              points={points}
              selectedPoint={selectedPoint}
            />
            <TimeLabels viewport={viewport} axis={timeAxis} />
            {selectedPoint && (
              <ChartTooltip viewport={viewport} point={selectedPoint} unit={unit} />
            )}
          </>
        )}
      </View>
    </View>
  );
}
