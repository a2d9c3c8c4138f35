import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Badge } from '~/components/ui/Badge';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Footer } from '~/components/ui/Screen';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import type { RecordType } from '~/lib/backup/backupRecords';
import { formatCount } from '~/lib/numbers';
import { formatDateTime } from '~/lib/time/formatTime';
import { getDeviceTime } from '~/lib/time/localTime';
import type { RecordChanges } from '~/operations/backup/previewRestore';
import type { RestoreConfirmation } from './useRestore';

const DISPLAY_ORDER: RecordType[] = [
  'excursions',
  'finds',
  'photos',
  'sites',
  'series',
  'measurements',
  'templates',
  'attributes',
];

function ChangesRow({ type, changes }: { type: RecordType; changes: RecordChanges }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { totalCount, newCount, updatedCount } = changes;
  return (
    <View
      accessible
      testID={`restore-${type}`}
      className="min-h-10 flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t border-inset px-4 py-2"
    >
      <Text>{t(`backup.recordTypes.${type}`)}</Text>
      <Text weight="semibold" className="grow">
        {formatCount(totalCount, language)}
      </Text>
      {newCount > 0 && <Badge tone="success" label={t('restore.new', { newCount })} />}
      {updatedCount > 0 && <Badge tone="info" label={t('restore.updated', { updatedCount })} />}
      {newCount + updatedCount === 0 && <Badge tone="secondary" label={t('restore.unchanged')} />}
    </View>
  );
}

/** Shows what a backup contains, and how much of it this phone lacks. */
export function RestorePreviewSheet({
  fileName,
  preview: { createdAt, changes, missingPhotoCount },
  onConfirm,
  onClose,
}: RestoreConfirmation & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={t('restore.confirmTitle')} onClose={onClose}>
      <ScrollView>
        <View className="px-4 pb-3">
          <Text weight="semibold" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="metadata" color="secondary">
            {t('restore.createdAt', { time: formatDateTime(getDeviceTime(createdAt), language) })}
          </Text>
        </View>
        {DISPLAY_ORDER.filter((type) => changes[type].totalCount > 0).map((type) => (
          <ChangesRow key={type} type={type} changes={changes[type]} />
        ))}
        {missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            message={t('backup.missingPhotos', { count: missingPhotoCount })}
          />
        )}
        <Notice message={t('restore.mergeRule')} />
      </ScrollView>
      <Footer>
        <Button icon="download-outline" label={t('restore.confirm')} onPress={onConfirm} />
      </Footer>
    </Sheet>
  );
}
