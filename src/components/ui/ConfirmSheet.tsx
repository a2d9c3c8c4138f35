import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet with a centred picker and a "Done" button. */
export function ConfirmSheet({
  onConfirm,
  children,
  ...sheetProps
}: SheetProps & { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <ScrollView contentContainerClassName="items-center">{children}</ScrollView>
      <Button label={t('common.done')} onPress={onConfirm} className="m-4" />
    </Sheet>
  );
}
