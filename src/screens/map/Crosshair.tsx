import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '~/components/ui/theme';

function CrosshairShape({ color, width }: { color: string; width: number }): ReactElement {
  return (
    <G fill="none" stroke={color} strokeWidth={width} strokeLinecap="round">
      <Circle r={18} />
      <Circle r={0.5} />
      <Path d="M0 -29V-9M0 9V29M-29 0H-9M9 0H29" />
    </G>
  );
}

/** Marks the centre of its parent. The white outline keeps it visible on satellite images. */
export function Crosshair(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Svg width={64} height={64} viewBox="-32 -32 64 64">
        <CrosshairShape color={colors.onFill} width={6} />
        <CrosshairShape color={colors.primary} width={3} />
      </Svg>
    </View>
  );
}
