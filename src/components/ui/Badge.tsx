import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-md px-1.5 py-0.5 ${TINT_CLASSES[tone]}`}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="small" weight="semibold" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
