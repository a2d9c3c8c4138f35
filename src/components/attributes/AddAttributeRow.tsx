import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function AddAttributeRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('attributes.add')}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-2 border-b border-border bg-surface px-4 py-2 active:bg-inset"
    >
      <Icon name="add" color="accent" />
      <Text weight="semibold" color="accent">
        {t('attributes.title')}
      </Text>
    </Pressable>
  );
}
