import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { formatPolyline, projectSamples, type Sample } from '~/lib/monitoring/chartGeometry';
import { getRange } from '~/lib/range';
import { useTheme } from '../ui/theme';

const DIMENSIONS = { width: 72, height: 24, padding: 3 };

/** `samples` are newest first; a dot marks the newest. */
export function Sparkline({ samples }: { samples: readonly Sample[] }): ReactElement {
  const { colors } = useTheme();
  const timeRange = getRange(samples.map(({ at }) => at));
  const valueRange = getRange(samples.map(({ value }) => value));
  const points = projectSamples({ ...DIMENSIONS, timeRange, valueRange }, samples);
  const [newestPoint] = points;
  return (
    <View aria-hidden testID="sparkline">
      <Svg width={DIMENSIONS.width} height={DIMENSIONS.height}>
        <Polyline
          points={formatPolyline(points)}
          fill="none"
          stroke={colors.chart}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {newestPoint && (
          <Circle cx={newestPoint.x} cy={newestPoint.y} r={2.5} fill={colors.chart} />
        )}
      </Svg>
    </View>
  );
}
