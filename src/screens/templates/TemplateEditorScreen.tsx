import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AboveKeyboard } from '~/components/ui/AboveKeyboard';
import { ButtonPair } from '~/components/ui/ButtonPair';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { Footer, Screen } from '~/components/ui/Screen';
import { TextField } from '~/components/ui/TextField';
import { useQuery } from '~/hooks/useQuery';
import type { RootScreenProps } from '~/navigation/types';
import { AttributeList, type AttributeListView } from './AttributeList';
import { TemplateErrorNotice } from './TemplateErrorNotice';
import {
  loadTemplateEditor,
  type TemplateEditorData,
  useTemplateEditor,
} from './useTemplateEditor';

function TemplateForm({ title, data }: { title: string; data: TemplateEditorData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<AttributeListView>(null);
  const editor = useTemplateEditor(data, () => listRef.current?.scrollToOffset({ offset: 0 }));
  const { name, attributes } = editor;

  const nameField = (
    <TextField
      label={t('common.name')}
      isRequired
      placeholder={t('templates.namePlaceholder')}
      returnKeyType="done"
      error={editor.nameError}
      value={name}
      onChangeText={editor.setName}
    />
  );
  const footer = (
    <ButtonPair
      secondary={{
        label: t('templates.preview'),
        icon: 'eye-outline',
        onPress: () => navigation.navigate('TemplatePreview', { name, attributes }),
      }}
      primary={{ label: t('common.save'), onPress: editor.saveTemplate }}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={
        data.template ? t('templates.version', { version: data.template.version }) : undefined
      }
      dismissal="close"
    >
      <AboveKeyboard>
        <TemplateErrorNotice error={editor.saveError} />
        <AttributeList ref={listRef} editor={editor} header={nameField} />
        <Footer>{footer}</Footer>
      </AboveKeyboard>
    </Screen>
  );
}

export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>): ReactElement {
  const { t } = useTranslation();
  const { templateId } = route.params;
  const query = useQuery(loadTemplateEditor, templateId);
  const title = t(templateId ? 'templates.edit' : 'templates.new');
  if (query.data) return <TemplateForm title={title} data={query.data} />;
  return <QueryScreen title={title} dismissal="close" query={query} />;
}
