import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './theme';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Chips that offer a way on. */
  children?: ReactNode;
}

/** A full-width strip for a hint, a warning or an error. */
export function Notice({ message, tone = 'info', icon, children }: NoticeProps): ReactElement {
  const defaultIcon = tone === 'error' ? 'alert-circle-outline' : 'information-circle-outline';
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className={`px-4 py-2.5 ${TINT_CLASSES[tone]}`}
    >
      <View className="flex-row gap-2">
        <Icon name={icon ?? defaultIcon} size={19} color={tone} />
        <Text variant="label" color={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children && <View className="flex-row flex-wrap gap-x-2 pt-1">{children}</View>}
    </View>
  );
}
