import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '~/stores/context';
import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

/** Shows the current dialog as a sheet. Android's native alert drops a fourth button. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { dialog, closeDialog } = useStore(useStores().dialog);
  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={() => closeDialog(null)}>
      <ScrollView contentContainerClassName="gap-2 px-4 pb-3">
        <Text color="secondary" className="pb-2">
          {dialog.message}
        </Text>
        {dialog.actions.map(({ value, label, variant }) => (
          <Button key={value} label={label} variant={variant} onPress={() => closeDialog(value)} />
        ))}
        <Button
          variant="neutral"
          label={dialog.cancelLabel ?? t('common.cancel')}
          onPress={() => closeDialog(null)}
        />
      </ScrollView>
    </Sheet>
  );
}
