/** The texts of a chart are native views, since SVG text ignores the system text size. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BAR_MAX_FONT_SCALE, Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import {
  type Point,
  projectTime,
  type Sample,
  type Viewport,
} from '~/lib/monitoring/chartGeometry';
import { formatQuantity, getSampleTime } from '~/lib/monitoring/measurementValue';
import { formatTimeTick, type TimeAxis } from '~/lib/monitoring/timeAxis';
import { formatDecimal } from '~/lib/numbers';
import { formatDateTime } from '~/lib/time/formatTime';

const TOOLTIP_OFFSET = 12;
const MAX_TIME_LABEL_WIDTH = 82;

const LABEL_PROPS = {
  variant: 'small',
  color: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
} as const;

interface ValueLabelsProps {
  viewport: Viewport;
  /** Ascending and evenly spaced over the whole value range. */
  ticks: number[];
}

/** A column that is as wide as its longest label. */
export function ValueLabels({ viewport, ticks }: ValueLabelsProps): ReactElement {
  const language = useLanguage();
  const { height, padding } = viewport;
  return (
    <View aria-hidden className="max-w-[50%] flex-col-reverse justify-between" style={{ height }}>
      {ticks.map((tick, index) => (
        <View key={index} className="justify-center" style={{ height: 2 * padding }}>
          <Text {...LABEL_PROPS} className="text-right">
            {formatDecimal(tick, language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TimeLabelsProps {
  viewport: Viewport;
  axis: TimeAxis;
}

export function TimeLabels({ viewport, axis }: TimeLabelsProps): ReactElement[] {
  const language = useLanguage();
  return axis.ticks.map((tick) => (
    <Text
      key={tick}
      {...LABEL_PROPS}
      className="absolute -mt-1 text-center"
      style={{
        top: viewport.height,
        left: projectTime(viewport, tick) - MAX_TIME_LABEL_WIDTH / 2,
        width: MAX_TIME_LABEL_WIDTH,
      }}
    >
      {formatTimeTick(axis, tick, language)}
    </Text>
  ));
}

interface ChartTooltipProps {
  viewport: Viewport;
  point: Point & Sample;
  unit: string;
}

/** Two spacers divide the free width as `point` divides the chart, so the tooltip stays inside. */
export function ChartTooltip({ viewport, point, unit }: ChartTooltipProps): ReactElement {
  const language = useLanguage();
  const verticalPosition =
    point.y < viewport.height / 2
      ? { top: point.y + TOOLTIP_OFFSET }
      : { bottom: viewport.height - point.y + TOOLTIP_OFFSET };
  return (
    <View className="absolute left-0 right-0 flex-row" style={verticalPosition}>
      <View style={{ flexGrow: point.x }} />
      <View
        testID="chartTooltip"
        className="shrink items-center rounded-[10px] bg-toast px-2.5 py-1"
      >
        <Text {...LABEL_PROPS} variant="body" weight="semibold" color="onFill">
          {formatQuantity(point.value, unit, language)}
        </Text>
        <Text {...LABEL_PROPS} color="onFill">
          {formatDateTime(getSampleTime(point), language)}
        </Text>
      </View>
      <View style={{ flexGrow: viewport.width - point.x }} />
    </View>
  );
}
