import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../ui/ActionRow';

export function AddAttributeRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionRow
      icon="add"
      label={t('attributes.title')}
      accessibilityLabel={t('attributes.add')}
      onPress={onPress}
    />
  );
}
