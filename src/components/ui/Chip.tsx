import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorRole } from './theme';

const APPEARANCES = {
  default: { className: 'border-outline bg-surface', color: 'foreground', iconColor: 'accent' },
  selected: { className: 'border-primary bg-primary', color: 'onFill', iconColor: 'onFill' },
  warning: {
    className: 'border-warningBorder bg-warningTint',
    color: 'warning',
    iconColor: 'warning',
  },
} satisfies Record<string, { className: string; color: ColorRole; iconColor: ColorRole }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  variant?: 'default' | 'warning';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Secondary text after the label, such as a count. */
  detail?: string;
  accessibilityLabel?: string;
  numberOfLines?: number;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  variant = 'default',
  isSelected = false,
  icon,
  trailingIcon,
  detail,
  accessibilityLabel = label,
  numberOfLines = 1,
}: ChipProps): ReactElement {
  const { className, color, iconColor } = APPEARANCES[isSelected ? 'selected' : variant];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full shrink justify-center py-1 active:opacity-60"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5 py-1 ${className}`}
      >
        {icon && <Icon name={icon} size={17} color={iconColor} />}
        <Text
          variant="label"
          weight="semibold"
          color={color}
          numberOfLines={numberOfLines}
          className="shrink"
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" weight="semibold" color={isSelected ? color : 'secondary'}>
            {detail}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
