import type { ReactElement } from 'react';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { useTheme } from '~/components/ui/theme';
import {
  formatPolyline,
  type Point,
  projectTime,
  projectValue,
  type Viewport,
} from '~/lib/monitoring/chartGeometry';

const TICK_LENGTH = 5;
const SELECTION_RADIUS = 6.5;

/** Above this count, hollow markers would cover the line. */
const MAX_SPARSE_POINT_COUNT = 30;
const SPARSE_STYLE = { radius: 4.5, strokeWidth: 2.25, fill: 'surface' } as const;
const DENSE_STYLE = { radius: 1.25, strokeWidth: 1.25, fill: 'chart' } as const;

interface ChartCanvasProps {
  viewport: Viewport;
  valueTicks: number[];
  timeTicks: number[];
  points: (Point & { id: string })[];
  selectedPoint: Point | undefined;
}

/** The grid, the line and the markers of a chart. */
export function ChartCanvas({
  viewport,
  valueTicks,
  timeTicks,
  points,
  selectedPoint,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { width, height, padding, valueRange } = viewport;
  const { radius, strokeWidth, fill } =
    points.length > MAX_SPARSE_POINT_COUNT ? DENSE_STYLE : SPARSE_STYLE;
  const getGridLinePath = (value: number): string => `M0,${projectValue(viewport, value)}H${width}`;
  const getTickPath = (at: number): string =>
    `M${projectTime(viewport, at)},${height - padding}v${TICK_LENGTH}`;
  const hasZeroLine = valueRange.min < 0 && valueRange.max >= 0;

  return (
    <Svg width={width} height={height}>
      <Path d={valueTicks.map(getGridLinePath).join('')} stroke={colors.border} />
      <Path d={timeTicks.map(getTickPath).join('')} stroke={colors.outline} />
      {hasZeroLine && <Path d={getGridLinePath(0)} stroke={colors.outline} strokeWidth={1.5} />}
      <Polyline
        points={formatPolyline(points)}
        fill="none"
        stroke={colors.chart}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
      {points.map(({ id, x, y }) => (
        <Circle
          key={id}
          testID="chartPoint"
          cx={x}
          cy={y}
          r={radius}
          fill={colors[fill]}
          stroke={colors.chart}
          strokeWidth={strokeWidth}
        />
      ))}
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={SELECTION_RADIUS}
          fill={colors.chart}
        />
      )}
    </Svg>
  );
}
