import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 160;

interface FadeInViewProps extends Omit<ViewProps, 'className'> {
  /** The vertical offset from which the view moves in, unless the system reduces motion. */
  initialOffsetY?: number;
}

/** Fades in when it mounts. */
export function FadeInView({
  initialOffsetY = 0,
  style,
  ...viewProps
}: FadeInViewProps): ReactElement {
  const translateY = useReducedMotion() ? 0 : initialOffsetY;
  return (
    <Animated.View
      style={[
        style,
        {
          animationName: { from: { opacity: 0, transform: [{ translateY }] } },
          animationDuration: DURATION_MS,
          animationTimingFunction: 'ease-out',
        },
      ]}
      {...viewProps}
    />
  );
}
