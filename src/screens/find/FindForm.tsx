import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '~/components/DateFields';
import { ErrorNotice } from '~/components/ErrorNotice';
import { LowStorageNotice } from '~/components/LowStorageNotice';
import { FindPhotoField } from '~/components/photos/FindPhotoField';
import { PositionField } from '~/components/position/PositionField';
import { Button } from '~/components/ui/Button';
import { FormScreen, type FormScrollView } from '~/components/ui/FormScreen';
import { TextField } from '~/components/ui/TextField';
import { getTemplateName } from '~/lib/templates/templateName';
import { joinDetails } from '~/lib/text';
import { formatTime } from '~/lib/time/formatTime';
import type { FindFormData } from '~/operations/findForm';
import { CountField } from './CountField';
import { FindStepper } from './FindStepper';
import { SpeciesField } from './SpeciesField';
import { useFindForm } from './useFindForm';

interface FindFormProps {
  data: FindFormData;
  onOpenFind: (findId: string) => void;
}

export function FindForm({ data, onOpenFind }: FindFormProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<FormScrollView>(null);
  const form = useFindForm(data, {
    onOpenFind,
    onInvalid: () => scrollRef.current?.scrollTo({ y: 0 }),
  });
  const { draft, errors, updateDraft } = form;

  const footer = (
    <View className="flex-row gap-2">
      <Button
        variant="tinted"
        label={t('find.saveAndNext')}
        onPress={form.saveAndOpenNext}
        className="flex-auto"
      />
      <Button
        label={t(form.saveError === null ? 'common.save' : 'common.retry')}
        onPress={form.saveAndClose}
        className="min-w-[36%] flex-auto"
      />
    </View>
  );
  return (
    <FormScreen
      title={t(form.isNew ? 'find.newTitle' : 'find.editTitle')}
      subtitle={joinDetails([getTemplateName(data.template, t), formatTime(draft.observedTime)])}
      actions={
        !form.isNew &&
        data.sequence && <FindStepper sequence={data.sequence} onStep={form.stepToFind} />
      }
      notices={
        form.saveError === null ? <LowStorageNotice /> : <ErrorNotice error={form.saveError} />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <SpeciesField
        identification={draft.identification}
        isMissing={errors.identification !== undefined}
        onChange={form.setIdentification}
      />
      <PositionField capture={form.capture} />
      <CountField
        text={draft.countText}
        isInvalid={errors.count !== undefined}
        onChange={(countText) => updateDraft({ countText })}
      />
      <FindPhotoField
        excursionId={draft.excursionId}
        findId={draft.findId}
        onCameraOpen={form.prepareForCamera}
      />
      <TextField
        label={t('common.notes')}
        multiline
        value={draft.notes}
        onChangeText={(notes) => updateDraft({ notes })}
      />
      <DateTimeField
        label={t('common.time')}
        time={draft.observedTime}
        onChange={(observedTime) => updateDraft({ observedTime })}
      />
      {!form.isNew && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('find.delete')}
          onPress={form.deleteFind}
          className="m-4"
        />
      )}
    </FormScreen>
  );
}
