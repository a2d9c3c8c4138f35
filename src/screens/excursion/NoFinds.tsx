import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import type { Excursion } from '~/lib/entities';
import { isActiveExcursion } from '~/lib/finds/findDraft';

interface NoFindsProps {
  excursion: Excursion;
  isFiltered: boolean;
}

export function NoFinds({ excursion, isFiltered }: NoFindsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isFiltered)
    return (
      <EmptyState
        icon="search"
        title={t('common.noMatches')}
        message={t('finds.noMatchesMessage')}
      />
    );
  if (isActiveExcursion(excursion))
    return (
      <EmptyState
        icon="leaf-outline"
        title={t('finds.emptyTitle')}
        message={t('finds.emptyActiveMessage')}
      />
    );
  return (
    <EmptyState
      icon="leaf-outline"
      title={t('finds.emptyTitle')}
      message={t('finds.emptyMessage')}
      action={{
        label: t('finds.add'),
        icon: 'add',
        onPress: () => navigation.navigate('FindForm', { excursionId: excursion.id }),
      }}
    />
  );
}
