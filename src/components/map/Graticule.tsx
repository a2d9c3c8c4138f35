import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { GraticuleLines } from '~/lib/map/mapScale';
import { getDeltaX, getWorldSizePx } from '~/lib/map/projection';
import { useTheme } from '../ui/theme';
import type { AnimatedCamera } from './useAnimatedCamera';

const LINE_STYLES = {
  x: { position: 'absolute', left: '50%', width: 1, height: '100%' },
  y: { position: 'absolute', top: '50%', width: '100%', height: 1 },
} as const;

interface GraticuleLineProps {
  camera: AnimatedCamera;
  axis: 'x' | 'y';
  value: number;
}

const GraticuleLine = memo(function GraticuleLine({
  camera,
  axis,
  value,
}: GraticuleLineProps): ReactElement {
  const { colors } = useTheme();
  const translation = useAnimatedStyle(() => {
    const worldSizePx = getWorldSizePx(camera.zoom.get());
    return {
      transform: [
        { translateX: axis === 'x' ? getDeltaX(camera.x.get(), value) * worldSizePx : 0 },
        { translateY: axis === 'y' ? (value - camera.y.get()) * worldSizePx : 0 },
      ],
    };
  });
  return (
    <Animated.View style={[LINE_STYLES[axis], { backgroundColor: colors.mapLine }, translation]} />
  );
});

interface GraticuleProps {
  camera: AnimatedCamera;
  lines: GraticuleLines;
}

export function Graticule({ camera, lines }: GraticuleProps): ReactElement {
  return (
    <>
      {lines.xValues.map((x) => (
        <GraticuleLine key={x} camera={camera} axis="x" value={x} />
      ))}
      {lines.yValues.map((y) => (
        <GraticuleLine key={y} camera={camera} axis="y" value={y} />
      ))}
    </>
  );
}
