import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordForm } from '~/components/RecordForm';
import { ActionRow } from '~/components/ui/ActionRow';
import { SiteField } from '~/components/sites/SiteField';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { TextField } from '~/components/ui/TextField';
import { useQuery } from '~/hooks/useQuery';
import { useSiteCreation } from '~/hooks/useSiteCreation';
import type { RootScreenProps } from '~/navigation/types';
import { LinkedFindField } from './LinkedFindField';
import { loadSeriesForm, type SeriesFormData, useSeriesForm } from './useSeriesForm';

function SeriesForm({ title, data }: { title: string; data: SeriesFormData }): ReactElement {
  const { t } = useTranslation();
  const form = useSeriesForm(data);
  const { fields, updateFields } = form;
  const openSiteForm = useSiteCreation((siteId) => updateFields({ siteId }));
  return (
    <RecordForm title={title} deleteLabel={t('series.delete')} form={form}>
      <TextField
        label={t('common.name')}
        isRequired
        autoFocus={!data.series}
        placeholder={t('series.namePlaceholder')}
        error={form.isNameMissing ? t('common.nameRequired') : undefined}
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
      />
      <TextField
        label={t('series.parameter')}
        isRequired
        placeholder={t('series.parameterPlaceholder')}
        error={form.isParameterMissing ? t('series.parameterRequired') : undefined}
        value={fields.parameter}
        onChangeText={(parameter) => updateFields({ parameter })}
      />
      <TextField
        label={t('series.unit')}
        placeholder={t('series.unitPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={form.isUnitChanged ? t('series.unitChangeHint') : undefined}
        value={fields.unit}
        onChangeText={(unit) => updateFields({ unit })}
      />
      <LinkedFindField
        excursionId={data.excursion?.id}
        findId={fields.findId}
        onChange={(findId) => updateFields({ findId })}
      />
      <SiteField
        isRequired={!data.excursion}
        hint={t(`series.siteEffect.${form.siteEffect}`)}
        siteId={fields.siteId}
        onChange={(siteId) => updateFields({ siteId })}
      />
      <ActionRow icon="add" label={t('series.linkNewSite')} onPress={openSiteForm} />
    </RecordForm>
  );
}

export function SeriesFormScreen({ route }: RootScreenProps<'SeriesForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(loadSeriesForm, route.params);
  const title = t(route.params.seriesId ? 'series.edit' : 'series.new');
  if (query.data) return <SeriesForm title={title} data={query.data} />;
  return <QueryScreen title={title} dismissal="close" query={query} />;
}
