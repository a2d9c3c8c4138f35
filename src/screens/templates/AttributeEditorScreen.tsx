import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFieldScroll } from '~/components/attributes/useFieldScroll';
import { Button } from '~/components/ui/Button';
import { ButtonPair } from '~/components/ui/ButtonPair';
import { Chip } from '~/components/ui/Chip';
import { FormField } from '~/components/ui/FormField';
import { FormScreen } from '~/components/ui/FormScreen';
import { Notice } from '~/components/ui/Notice';
import { listAttributePresets } from '~/lib/attributes/attributePresets';
import type { RootScreenProps } from '~/navigation/types';
import { AttributeEditorFields, TEXT_FIELD_NAMES } from './AttributeEditorFields';
import { TemplateErrorNotice } from './TemplateErrorNotice';
import { type AttributeEditor, useAttributeEditor } from './useAttributeEditor';

function PresetChips({ editor }: { editor: AttributeEditor }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField label={t('attributePresets.title')}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {listAttributePresets(t).map((preset) => (
          <Chip
            key={preset.key}
            label={preset.label}
            numberOfLines={2}
            isSelected={preset.key === editor.draft.key && preset.type === editor.draft.type}
            onPress={() => editor.updateDraft(preset)}
          />
        ))}
      </View>
    </FormField>
  );
}

export function AttributeEditorScreen({ route }: RootScreenProps<'AttributeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { attribute, hasValues, findTemplateId } = route.params;
  const { scrollRef, contentRef, registerField, scrollToField } = useFieldScroll();
  const editor = useAttributeEditor(route.params, (violations) => {
    const fieldName = TEXT_FIELD_NAMES.find((name) => violations.some(({ path }) => path === name));
    if (fieldName) scrollToField(fieldName);
  });

  const footer =
    findTemplateId && !attribute ? (
      <ButtonPair
        secondary={{ label: t('attributes.findOnly'), onPress: editor.submitAttribute }}
        primary={{
          label: t('attributes.saveToTemplate'),
          onPress: editor.saveToTemplate,
        }}
      />
    ) : (
      <Button label={t('common.done')} onPress={editor.submitAttribute} />
    );
  return (
    <FormScreen
      title={t(attribute ? 'attributes.title' : 'attributes.new')}
      notices={<TemplateErrorNotice error={editor.saveError} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <View ref={contentRef} collapsable={false}>
        {hasValues && <Notice icon="lock-closed-outline" message={t('attributes.hasValues')} />}
        {!attribute && <PresetChips editor={editor} />}
        <AttributeEditorFields
          editor={editor}
          hasValues={hasValues}
          registerField={registerField}
        />
      </View>
      {attribute && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t(findTemplateId ? 'attributes.deleteWithValue' : 'attributes.delete')}
          onPress={editor.deleteAttribute}
          className="m-4"
        />
      )}
    </FormScreen>
  );
}
