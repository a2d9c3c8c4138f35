import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useServices } from '~/services/context';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ArchiveSummary } from './ArchiveSummary';
import type { SavedState } from './transferState';

const STEPS = ['connect', 'open', 'copy'] as const;

interface SavedSheetProps {
  saved: SavedState;
  onClose: () => void;
}

/** Says where the Computer channel put the zip, and how to fetch it by cable. */
export function SavedSheet({ saved, onClose }: SavedSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharedDirectory } = useServices();
  const kind = sharedDirectory.getFixedDirectoryUri() === null ? 'picked' : 'fixed';
  const name = sharedDirectory.getDirectoryName(saved.directoryUri);
  return (
    <Sheet title={t('transfer.saved.title')} onClose={onClose}>
      <ScrollView>
        <ArchiveSummary {...saved} />
        <View className="gap-3 px-4 pt-3">
          <Text color="secondary">{t(`transfer.saved.${kind}.location`, { name })}</Text>
          {STEPS.map((step, index) => (
            <View key={step} className="flex-row items-start gap-3">
              <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accentTint">
                <Text variant="metadata" weight="bold" color="accent">
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{t(`transfer.saved.${kind}.${step}`, { name })}</Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <Button label={t('common.done')} onPress={onClose} className="m-4" />
    </Sheet>
  );
}
