import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { InvalidBackupError } from '~/lib/backup/backupError';
import { describeRestoreError } from '~/lib/backup/backupMessages';

interface RestoreFailureSheetProps {
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

export function RestoreFailureSheet({
  error,
  onRetry,
  onClose,
}: RestoreFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={t('restore.failedTitle')} onClose={onClose}>
      <ScrollView>
        <Notice tone="error" message={describeRestoreError(error, language, t)} />
        <View className="gap-2 px-4 pt-3">
          <Text color="secondary">{t('restore.failedMessage')}</Text>
          {error instanceof InvalidBackupError && error.reason === 'damaged' && (
            <Text selectable variant="small" color="secondary" numberOfLines={4}>
              {t('restore.failedDetail', { detail: error.message })}
            </Text>
          )}
        </View>
      </ScrollView>
      <Button
        icon="folder-open-outline"
        label={t('restore.chooseFile')}
        onPress={onRetry}
        className="m-4"
      />
    </Sheet>
  );
}
