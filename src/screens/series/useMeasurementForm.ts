import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFormActions } from '~/components/RecordForm';
import type { SqlReader } from '~/db/connection';
import { getMeasurement, listMeasurements } from '~/db/measurements';
import { getSeriesDetails } from '~/db/series';
import { useFeedback } from '~/hooks/useFeedback';
import { type Form, useForm } from '~/hooks/useForm';
import { useLanguage } from '~/hooks/useLanguage';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { Measurement, Series } from '~/lib/entities';
import { createId } from '~/lib/ids';
import {
  formatQuantity,
  getSampleTime,
  MAX_DIGIT_COUNT,
  parseMeasurementValue,
} from '~/lib/monitoring/measurementValue';
import { formatDecimal } from '~/lib/numbers';
import { formatDateTime } from '~/lib/time/formatTime';
import { getDeviceTime, type LocalTime } from '~/lib/time/localTime';
import { deleteMeasurement, saveMeasurement } from '~/operations/series';

export interface MeasurementFormData {
  series: Series;
  /** Null for a new value. */
  measurement: Measurement | null;
  latestMeasurement: Measurement | null;
}

interface MeasurementFields {
  valueText: string;
  time: LocalTime;
  note: string;
}

interface MeasurementFormState extends Form<MeasurementFields>, RecordFormActions {
  valueHint: string | undefined;
  valueError: string | undefined;
}

export async function loadMeasurementForm(
  reader: SqlReader,
  seriesId: string,
  measurementId: string | undefined,
): Promise<MeasurementFormData> {
  const series = await getSeriesDetails(reader, seriesId);
  if (!series) throw new Error(`no series has id ${seriesId}`);
  const measurement = measurementId ? await getMeasurement(reader, measurementId) : null;
  const [latestMeasurement = null] = await listMeasurements(reader, seriesId, 1);
  return { series, measurement, latestMeasurement };
}

export function useMeasurementForm(data: MeasurementFormData): MeasurementFormState {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const database = useDatabase();
  const { confirmAction, runWithRetry, showUndoToast } = useFeedback();
  const [{ series, measurement, latestMeasurement }] = useState(data);
  const form = useForm<MeasurementFields>({
    valueText: measurement ? formatDecimal(measurement.value, language) : '',
    time: measurement ? getSampleTime(measurement) : getDeviceTime(),
    note: measurement?.note ?? '',
  });
  const { valueText, time, note } = form.fields;
  const { value, error } = parseMeasurementValue(valueText);

  function describeMeasurement(source: Measurement): { value: string; time: string } {
    return {
      value: formatQuantity(source.value, series.unit, language),
      time: formatDateTime(getSampleTime(source), language),
    };
  }

  function saveFields(): Promise<void> {
    const id = measurement?.id ?? createId();
    const { timestampMs: at, utcOffsetMinutes } = time;
    return saveMeasurement(database, {
      id,
      seriesId: series.id,
      at,
      utcOffsetMinutes,
      value,
      note,
    });
  }

  async function confirmDeletion(savedMeasurement: Measurement): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('measurements.deleteTitle'),
      message: t('measurements.deleteMessage', describeMeasurement(savedMeasurement)),
      confirmLabel: t('measurements.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithRetry(async () => {
      await deleteMeasurement(database, savedMeasurement.id);
      form.allowLeave();
      navigation.goBack();
      showUndoToast(t('measurements.deleted'), () => saveMeasurement(database, savedMeasurement));
    });
  }

  return {
    ...form,
    valueHint:
      latestMeasurement && !measurement
        ? t('measurements.latestHint', describeMeasurement(latestMeasurement))
        : undefined,
    valueError:
      form.isSubmitted && error
        ? t(`measurements.error.${error}`, { limit: MAX_DIGIT_COUNT })
        : undefined,
    saveAndClose: () =>
      form.submitForm({ isValid: !error, saveFields, onSaved: () => navigation.goBack() }),
    confirmDeletion: measurement && (() => confirmDeletion(measurement)),
  };
}
