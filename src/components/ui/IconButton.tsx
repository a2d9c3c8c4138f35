import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { type ColorRole, FLOATING_SHADOW } from './theme';

const VARIANT_CLASSES = {
  inset: 'h-10 w-10 bg-inset',
  outlined: 'h-10 w-11 border border-outline',
  selected: 'h-10 w-10 bg-accentTint',
  plain: 'h-10 w-10',
  floating: 'h-12 w-12 border border-outline bg-surface',
  /** On a photo or the camera's viewfinder; use it with the `onFill` colour. */
  media: 'h-11 w-11 bg-mediaScrim',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorRole;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'inset',
  color = 'accent',
  size = 22,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <View
        className={`items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
        style={variant === 'floating' ? FLOATING_SHADOW : undefined}
      >
        <Icon name={icon} size={size} color={color} />
      </View>
    </Pressable>
  );
}
