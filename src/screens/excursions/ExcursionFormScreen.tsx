import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '~/components/DateFields';
import { ErrorNotice } from '~/components/ErrorNotice';
import { SiteField } from '~/components/sites/SiteField';
import { Button } from '~/components/ui/Button';
import { FormScreen } from '~/components/ui/FormScreen';
import { OptionField } from '~/components/ui/OptionField';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { TextField } from '~/components/ui/TextField';
import { useQuery } from '~/hooks/useQuery';
import type { RootScreenProps } from '~/navigation/types';
import { type ExcursionFormData, loadExcursionForm, useExcursionForm } from './useExcursionForm';

function ExcursionForm({ title, data }: { title: string; data: ExcursionFormData }): ReactElement {
  const { t } = useTranslation();
  const form = useExcursionForm(data);
  const { fields, updateFields } = form;
  return (
    <FormScreen
      title={title}
      notices={<ErrorNotice error={form.saveError} />}
      footer={<Button label={t('common.save')} onPress={form.saveExcursion} />}
    >
      <TextField
        label={t('common.name')}
        isRequired
        autoFocus={!data.excursion}
        placeholder={t('excursions.namePlaceholder')}
        error={form.isNameMissing ? t('common.nameRequired') : undefined}
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
      />
      <DateField
        label={t('common.date')}
        date={fields.date}
        onChange={(date) => updateFields({ date })}
      />
      <TextField
        label={t('excursions.observers')}
        placeholder={t('excursions.observersPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        value={fields.observers}
        onChangeText={(observers) => updateFields({ observers })}
      />
      <OptionField
        label={t('common.template')}
        hint={data.excursion?.findCount ? t('excursions.templateHint') : undefined}
        options={form.templateOptions}
        value={fields.templateId}
        onChange={(templateId) => updateFields({ templateId })}
      />
      <SiteField siteId={fields.siteId} onChange={(siteId) => updateFields({ siteId })} />
      <TextField
        label={t('common.notes')}
        multiline
        value={fields.notes}
        onChangeText={(notes) => updateFields({ notes })}
      />
      {data.excursion && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('excursions.delete')}
          onPress={form.deleteExcursion}
          className="m-4"
        />
      )}
    </FormScreen>
  );
}

export function ExcursionFormScreen({ route }: RootScreenProps<'ExcursionForm'>): ReactElement {
  const { t } = useTranslation();
  const { excursionId } = route.params;
  const query = useQuery(loadExcursionForm, excursionId);
  const title = t(excursionId ? 'excursions.edit' : 'excursions.new');
  if (query.data) return <ExcursionForm title={title} data={query.data} />;
  return (
    <Screen title={title} dismissal="close">
      <QueryView query={query} />
    </Screen>
  );
}
