import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFormActions } from '~/components/RecordForm';
import type { SqlReader } from '~/db/connection';
import { getExcursion } from '~/db/excursions';
import { getSeriesStatistics } from '~/db/measurements';
import { getSeriesDetails } from '~/db/series';
import { useFeedback } from '~/hooks/useFeedback';
import { type Form, useForm } from '~/hooks/useForm';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { Excursion, Series } from '~/lib/entities';
import type { RootNavigation, RootRoutes } from '~/navigation/types';
import { deleteSeries, saveSeries, type SeriesFields } from '~/operations/series';

export interface SeriesFormData {
  /** Null for a new series. */
  series: Series | null;
  valueCount: number;
  /** Null if the form was opened from a site. */
  excursion: Excursion | null;
  initialSiteId: string | null;
}

/** The consequence of the selected site for the series and its excursion. */
type SiteEffect = 'ownedByExcursion' | 'ownedBySite' | 'assignsSite' | 'otherSite';

interface SeriesFormState extends Form<SeriesFields>, RecordFormActions {
  isNameMissing: boolean;
  isParameterMissing: boolean;
  /** True if the unit of existing values was edited. */
  isUnitChanged: boolean;
  siteEffect: SiteEffect;
}

export async function loadSeriesForm(
  reader: SqlReader,
  { seriesId, excursionId, siteId }: RootRoutes['SeriesForm'],
): Promise<SeriesFormData> {
  const series = seriesId ? await getSeriesDetails(reader, seriesId) : null;
  const statistics = series && (await getSeriesStatistics(reader, series.id));
  const excursion = excursionId ? await getExcursion(reader, excursionId) : null;
  // A series that is created during a visit belongs to the site, so the next visit continues it.
  const initialSiteId = (series ?? excursion)?.siteId ?? siteId ?? null;
  return { series, valueCount: statistics?.valueCount ?? 0, excursion, initialSiteId };
}

function getSiteEffect(siteId: string | null, excursion: Excursion | null): SiteEffect {
  if (siteId === null) return 'ownedByExcursion';
  if (!excursion || excursion.siteId === siteId) return 'ownedBySite';
  return excursion.siteId === null ? 'assignsSite' : 'otherSite';
}

export function useSeriesForm(data: SeriesFormData): SeriesFormState {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const database = useDatabase();
  const { confirmAction, runWithRetry } = useFeedback();
  const [{ series, valueCount, excursion, initialSiteId }] = useState(data);
  const form = useForm<SeriesFields>({
    name: series?.name ?? '',
    parameter: series?.parameter ?? '',
    unit: series?.unit ?? '',
    siteId: initialSiteId,
    findId: series?.findId ?? null,
  });
  const { fields, isSubmitted } = form;
  const hasName = fields.name.trim() !== '';
  const hasParameter = fields.parameter.trim() !== '';

  function closeSavedForm(seriesId: string): void {
    if (series) navigation.goBack();
    else navigation.replace('Series', { seriesId, excursionId: excursion?.id });
  }

  async function confirmDeletion({ id, name }: Series): Promise<void> {
    const values = t('measurements.count', { count: valueCount });
    const isConfirmed = await confirmAction({
      title: t('series.deleteTitle', { name }),
      message: `${t('series.deleteMessage', { values })} ${t('common.irreversible')}`,
      confirmLabel: t('series.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithRetry(async () => {
      await deleteSeries(database, id);
      form.allowLeave();
      // Closes the form and the screen of the deleted series below it.
      navigation.pop(2);
    });
  }

  return {
    ...form,
    isNameMissing: isSubmitted && !hasName,
    isParameterMissing: isSubmitted && !hasParameter,
    isUnitChanged: valueCount > 0 && fields.unit.trim() !== series?.unit,
    siteEffect: getSiteEffect(fields.siteId, excursion),
    saveAndClose: () =>
      form.submitForm({
        isValid: hasName && hasParameter,
        saveFields: () =>
          saveSeries(database, { fields, savedSeries: series, excursionId: excursion?.id ?? null }),
        onSaved: closeSavedForm,
      }),
    confirmDeletion: series && (() => confirmDeletion(series)),
  };
}
