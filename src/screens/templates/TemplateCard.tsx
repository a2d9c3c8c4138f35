import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '~/components/ui/Badge';
import { IconButton } from '~/components/ui/IconButton';
import { type SwipeAction, SwipeableRow } from '~/components/ui/SwipeableRow';
import { Text } from '~/components/ui/Text';
import type { TemplateSummary } from '~/db/templates';
import type { Template } from '~/lib/entities';
import { getTemplateName } from '~/lib/templates/templateName';
import { joinDetails } from '~/lib/text';
import { ActionSheet } from './ActionSheet';
import type { TemplateActions } from './useTemplateActions';

function listRowActions(template: Template, actions: TemplateActions, t: TFunction): SwipeAction[] {
  const shareAction: SwipeAction = {
    label: t('common.share'),
    icon: 'share-outline',
    onPress: () => actions.shareTemplate(template),
  };
  const duplicateAction: SwipeAction = {
    label: t('templates.duplicate'),
    icon: 'copy-outline',
    onPress: () => actions.duplicateTemplate(template),
  };
  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => actions.deleteTemplate(template),
  };
  return [shareAction, duplicateAction, ...(template.builtIn ? [] : [deleteAction])];
}

interface TemplateCardProps {
  template: TemplateSummary;
  actions: TemplateActions;
}

export function TemplateCard({ template, actions }: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getTemplateName(template, t);
  const isDefault = template.id === actions.defaultTemplateId;
  const rowActions = listRowActions(template, actions, t);
  const details = joinDetails([
    t('templates.attributeCount', { count: template.attributeCount }),
    t('templates.version', { version: template.version }),
    template.builtIn && t('templates.builtIn'),
    template.importedVersion === template.version && t('templates.importedDetail'),
  ]);

  const buttons = (
    <View className="flex-row pr-2">
      <IconButton
        variant="plain"
        icon={isDefault ? 'star' : 'star-outline'}
        color={isDefault ? 'warning' : 'secondary'}
        label={t(isDefault ? 'templates.isDefault' : 'templates.makeDefault', { name })}
        onPress={() => actions.setDefaultTemplate(template)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('templates.actions', { name })}
        onPress={() => setIsSheetOpen(true)}
      />
    </View>
  );
  return (
    <View testID="template" className="mx-3 mb-2 overflow-hidden rounded-2xl border border-border">
      <SwipeableRow
        itemId={template.id}
        actions={rowActions}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: template.id })}
        trailing={buttons}
        className="py-3.5 pl-4"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold" numberOfLines={3} className="shrink">
            {name}
          </Text>
          {isDefault && <Badge tone="warning" label={t('templates.default')} />}
        </View>
        <Text variant="metadata" color="secondary">
          {details}
        </Text>
      </SwipeableRow>
      {isSheetOpen && (
        <ActionSheet title={name} actions={rowActions} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
