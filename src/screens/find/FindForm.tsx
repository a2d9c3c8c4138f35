import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '~/components/DateFields';
import { ErrorNotice } from '~/components/ErrorNotice';
import { LowStorageNotice } from '~/components/LowStorageNotice';
import { useFieldScroll } from '~/components/attributes/useFieldScroll';
import { FindPhotoField } from '~/components/photos/FindPhotoField';
import { PositionField } from '~/components/position/PositionField';
import { Button } from '~/components/ui/Button';
import { ButtonPair } from '~/components/ui/ButtonPair';
import { FormScreen } from '~/components/ui/FormScreen';
import { Notice } from '~/components/ui/Notice';
import { TextField } from '~/components/ui/TextField';
import { parseCount } from '~/lib/finds/findDraft';
import { getTemplateName } from '~/lib/templates/templateName';
import { joinDetails } from '~/lib/text';
import { formatTime } from '~/lib/time/formatTime';
import type { FindFormData } from '~/operations/findForm';
import { CountField } from './CountField';
import { FindAttributes } from './FindAttributes';
import { FindStepper } from './FindStepper';
import { SpeciesField } from './SpeciesField';
import { type FindFormOptions, useFindForm } from './useFindForm';

interface FindFormProps extends Omit<FindFormOptions, 'onInvalid'> {
  data: FindFormData;
}

export function FindForm({ data, ...options }: FindFormProps): ReactElement {
  const { t } = useTranslation();
  const { scrollRef, contentRef, registerField, scrollToField } = useFieldScroll();
  const form = useFindForm(data, {
    ...options,
    onInvalid: ({ attributeId }) =>
      attributeId ? scrollToField(attributeId) : scrollRef.current?.scrollTo({ y: 0 }),
  });
  const { draft, isValidated, updateDraft } = form;

  const footer = (
    <ButtonPair
      secondary={{
        label: t('find.saveAndNext'),
        // The second tap of a double tap reaches the next, empty form.
        isDisabled: form.isNew && !form.hasChanges,
        onPress: form.saveAndOpenNext,
      }}
      primary={{
        label: t(form.saveError === null ? 'common.save' : 'common.retry'),
        onPress: form.saveAndClose,
      }}
    />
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
      <View ref={contentRef} collapsable={false}>
        {form.isResumed && <Notice message={t('find.draftRestored')} />}
        <SpeciesField
          identification={draft.identification}
          isMissing={isValidated && !draft.identification}
          onChange={form.setIdentification}
        />
        <PositionField capture={form.capture} />
        <CountField
          text={draft.countText}
          isInvalid={isValidated && parseCount(draft.countText) === undefined}
          onChange={(countText) => updateDraft({ countText })}
        />
        <FindAttributes
          templateAttributes={data.templateAttributes}
          lockedValues={data.lockedValues}
          draft={draft}
          updateDraft={updateDraft}
          context={form.valueContext}
          isValidated={isValidated}
          registerField={registerField}
        />
      </View>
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
