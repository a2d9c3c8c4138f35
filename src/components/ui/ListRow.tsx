import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const ROW_CLASSES =
  'min-h-14 flex-row items-center gap-3 border-b border-inset bg-surface px-4 py-2';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Right of the title, or below it if both do not fit on one line. */
  valueText?: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Only a row that opens another screen or a picker has a chevron. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  valueText,
  description,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {valueText ? (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text weight="semibold" className="max-w-full">
              {title}
            </Text>
            <Text variant="label" color="secondary" numberOfLines={2} className="max-w-full">
              {valueText}
            </Text>
          </View>
        ) : (
          <Text weight="semibold">{title}</Text>
        )}
        {description ? (
          <Text variant="metadata" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) {
    return (
      <View className={ROW_CLASSES} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-inset`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
