import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '~/components/DateFields';
import { RecordForm } from '~/components/RecordForm';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { TextField } from '~/components/ui/TextField';
import { SIGNED_NUMBER_KEYBOARD } from '~/components/ui/TextInput';
import { useQuery } from '~/hooks/useQuery';
import { joinDetails } from '~/lib/text';
import type { RootScreenProps } from '~/navigation/types';
import {
  loadMeasurementForm,
  type MeasurementFormData,
  useMeasurementForm,
} from './useMeasurementForm';

interface MeasurementFormProps {
  title: string;
  data: MeasurementFormData;
}

function MeasurementForm({ title, data }: MeasurementFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useMeasurementForm(data);
  const { fields, updateFields } = form;
  const { name, parameter, unit } = data.series;
  return (
    <RecordForm
      title={title}
      subtitle={joinDetails([name, parameter])}
      deleteLabel={t('measurements.delete')}
      form={form}
    >
      <TextField
        label={t('measurements.value')}
        isRequired
        autoFocus={!data.measurement}
        autoCorrect={false}
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        returnKeyType="done"
        unit={unit}
        hint={form.valueHint}
        error={form.valueError}
        value={fields.valueText}
        onChangeText={(valueText) => updateFields({ valueText })}
      />
      <DateTimeField
        label={t('common.time')}
        time={fields.time}
        onChange={(time) => updateFields({ time })}
      />
      <TextField
        label={t('measurements.note')}
        multiline
        value={fields.note}
        onChangeText={(note) => updateFields({ note })}
      />
    </RecordForm>
  );
}

export function MeasurementFormScreen({ route }: RootScreenProps<'MeasurementForm'>): ReactElement {
  const { t } = useTranslation();
  const { seriesId, measurementId } = route.params;
  const query = useQuery(loadMeasurementForm, seriesId, measurementId);
  const title = t(measurementId ? 'measurements.edit' : 'measurements.add');
  if (query.data) return <MeasurementForm title={title} data={query.data} />;
  return <QueryScreen title={title} dismissal="close" query={query} />;
}
