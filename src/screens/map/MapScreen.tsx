import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TitleHeader } from '~/components/ui/Header';
import { FindMap } from './FindMap';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1">
      <TitleHeader title={t('tabs.map')} />
      <FindMap excursionId={null} />
    </View>
  );
}
