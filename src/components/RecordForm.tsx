import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from './ErrorNotice';
import { Button } from './ui/Button';
import { FormScreen, type FormScrollView } from './ui/FormScreen';
import type { ScreenProps } from './ui/Screen';

export interface RecordFormActions {
  /** Why the last save failed, or null. */
  saveError: unknown;
  saveAndClose(): void;
  /** Null while the record is new. */
  confirmDeletion: (() => void) | null;
}

interface RecordFormProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  form: RecordFormActions;
  deleteLabel: string;
}

/** A form with Save in its footer and, for a saved record, Delete after its fields. */
export function RecordForm({
  form,
  deleteLabel,
  children,
  ...headerProps
}: RecordFormProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<FormScrollView>(null);

  function submitForm(): void {
    form.saveAndClose();
    // The required fields come first, so this reveals their errors if the form stays open.
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <FormScreen
      {...headerProps}
      notices={<ErrorNotice error={form.saveError} />}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      scrollRef={scrollRef}
    >
      {children}
      {form.confirmDeletion && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={deleteLabel}
          onPress={form.confirmDeletion}
          className="m-4"
        />
      )}
    </FormScreen>
  );
}
