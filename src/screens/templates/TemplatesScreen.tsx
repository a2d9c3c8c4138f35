import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ButtonPair } from '~/components/ui/ButtonPair';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { listTemplateSummaries } from '~/db/templates';
import { useQuery } from '~/hooks/useQuery';
import { TemplateCard } from './TemplateCard';
import { TemplateErrorNotice } from './TemplateErrorNotice';
import { useTemplateActions } from './useTemplateActions';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(listTemplateSummaries);
  const actions = useTemplateActions();

  const footer = (
    <ButtonPair
      secondary={{ label: t('templates.import'), onPress: actions.importTemplate }}
      primary={{
        label: t('templates.new'),
        onPress: () => navigation.navigate('TemplateEditor', {}),
      }}
    />
  );
  return (
    <Screen title={t('menu.templates')} footer={footer}>
      <TemplateErrorNotice error={actions.error} />
      <QueryView query={query}>
        {(templates) => (
          <FlatList
            data={templates}
            keyExtractor={({ id }) => id}
            contentContainerClassName="py-3"
            renderItem={({ item }) => <TemplateCard template={item} actions={actions} />}
            ListFooterComponent={
              <Text variant="metadata" color="secondary" className="px-4 pt-2">
                {t('templates.listHint')}
              </Text>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
