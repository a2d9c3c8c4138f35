import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import type { ColorRole } from './theme';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onFill' },
  tinted: { className: 'bg-accentTint', color: 'accent' },
  neutral: { className: 'bg-inset', color: 'foreground' },
  destructive: { className: 'bg-errorTint', color: 'error' },
} satisfies Record<string, { className: string; color: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Layout classes only. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const { className: variantClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-1 active:opacity-70 ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
