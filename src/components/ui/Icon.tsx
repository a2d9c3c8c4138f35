import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type ColorRole, useTheme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
