import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getDeltaX, getWorldSizePx, type WorldPoint } from '~/lib/map/projection';
import type { AnimatedCamera } from './useAnimatedCamera';

const ANCHOR_STYLE: ViewStyle = {
  position: 'absolute',
  left: '50%',
  bottom: '50%',
  alignItems: 'center',
  justifyContent: 'center',
};

interface MapAnchorProps {
  camera: AnimatedCamera;
  point: WorldPoint;
  width: number;
  /** With a height, the view is centred on `point`. Without, its bottom edge is at `point`. */
  height?: number;
  children: ReactNode;
}

/** Keeps `children` at `point` while the camera moves, without rendering again. */
export function MapAnchor({
  camera,
  point: { x, y },
  width,
  height,
  children,
}: MapAnchorProps): ReactElement {
  const translation = useAnimatedStyle(() => {
    const worldSizePx = getWorldSizePx(camera.zoom.get());
    return {
      transform: [
        { translateX: getDeltaX(camera.x.get(), x) * worldSizePx },
        { translateY: (y - camera.y.get()) * worldSizePx },
      ],
    };
  });
  const box = { width, height, marginLeft: -width / 2, marginBottom: -(height ?? 0) / 2 };
  return (
    <Animated.View pointerEvents="box-none" style={[ANCHOR_STYLE, box, translation]}>
      {children}
    </Animated.View>
  );
}
