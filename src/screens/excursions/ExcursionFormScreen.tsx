import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '~/components/DateFields';
import { RecordForm } from '~/components/RecordForm';
import { SiteField } from '~/components/sites/SiteField';
import { OptionField } from '~/components/ui/OptionField';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { TextField } from '~/components/ui/TextField';
import { useQuery } from '~/hooks/useQuery';
import type { RootScreenProps } from '~/navigation/types';
import { type ExcursionFormData, loadExcursionForm, useExcursionForm } from './useExcursionForm';

function ExcursionForm({ title, data }: { title: string; data: ExcursionFormData }): ReactElement {
  const { t } = useTranslation();
  const form = useExcursionForm(data);
  const { fields, updateFields } = form;
  return (
    <RecordForm title={title} deleteLabel={t('excursions.delete')} form={form}>
      <TextField
        label={t('common.name')}
        isRequired
        autoFocus={!data.excursion && !data.site}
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
    </RecordForm>
  );
}

export function ExcursionFormScreen({ route }: RootScreenProps<'ExcursionForm'>): ReactElement {
  const { t } = useTranslation();
  const { excursionId, siteId } = route.params;
  const query = useQuery(loadExcursionForm, excursionId, siteId);
  const title = t(excursionId ? 'excursions.edit' : 'excursions.new');
  if (query.data) return <ExcursionForm title={title} data={query.data} />;
  return <QueryScreen title={title} dismissal="close" query={query} />;
}
