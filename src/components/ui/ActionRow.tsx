import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ActionRowProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The last row of a list section, which adds to the section or shows more of it. */
export function ActionRow({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2 border-b border-inset bg-surface px-4 py-2 active:bg-inset"
    >
      <Icon name={icon} size={20} color="accent" />
      <Text weight="semibold" color="accent" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
