import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TitleHeader } from '~/components/ui/Header';
import type { IconName } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { SectionCaption } from '~/components/ui/SectionCaption';

interface MenuRowProps {
  entry: 'templates' | 'databases' | 'export' | 'backup' | 'settings' | 'about';
  icon: IconName;
  onPress: () => void;
}

function MenuRow({ entry, icon, onPress }: MenuRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`menu.${entry}`)}
      description={t(`menu.${entry}Hint`)}
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={onPress}
    />
  );
}

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View className="flex-1">
      <TitleHeader title={t('tabs.menu')} />
      <ScrollView contentContainerClassName="pb-6">
        <SectionCaption title={t('menu.recordingSection')} />
        <MenuRow entry="templates" icon="clipboard-outline" onPress={() => navigate('Templates')} />
        <MenuRow entry="databases" icon="library-outline" onPress={() => navigate('Databases')} />
        <SectionCaption title={t('menu.dataSection')} />
        <MenuRow
          entry="export"
          icon="share-outline"
          onPress={() => navigate('Export', { excursionIds: [] })}
        />
        <MenuRow entry="backup" icon="archive-outline" onPress={() => navigate('Backup')} />
        <SectionCaption title={t('menu.appSection')} />
        <MenuRow entry="settings" icon="settings-outline" onPress={() => navigate('Settings')} />
        <MenuRow
          entry="about"
          icon="information-circle-outline"
          onPress={() => navigate('About')}
        />
      </ScrollView>
    </View>
  );
}
