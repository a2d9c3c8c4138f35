import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListRow } from '~/components/ui/ListRow';
import { Screen } from '~/components/ui/Screen';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Text } from '~/components/ui/Text';
import appIcon from '../../../assets/icon.png';
import packageJson from '../../../package.json';

const SECTIONS = [
  { section: 'privacy', entries: ['records', 'map', 'systemBackup'] },
  {
    section: 'data',
    entries: ['world', 'ncbi', 'gbif', 'germanSl', 'wikispecies', 'catalogueOfLife'],
  },
  { section: 'software', entries: ['mapData', 'font', 'icons', 'libraries'] },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('menu.about')}>
      <ScrollView>
        <View className="items-center px-6 pb-2 pt-6">
          <Image source={appIcon} style={{ width: 84, height: 84, borderRadius: 19 }} />
          <Text variant="title" className="mt-2">
            {t('about.appName')}
          </Text>
          <Text variant="label" color="secondary" className="text-center">
            {t('about.tagline')}
          </Text>
          <Text variant="metadata" color="secondary">
            {t('about.version', { version: packageJson.version })}
          </Text>
        </View>
        {SECTIONS.map(({ section, entries }) => (
          <View key={section}>
            <SectionCaption title={t(`about.sections.${section}`)} />
            {entries.map((entry) => (
              <ListRow
                key={entry}
                title={t(`about.${entry}.title`)}
                description={t(`about.${entry}.text`)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
