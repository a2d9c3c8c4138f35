import { useTranslation } from 'react-i18next';
import type { TransferRequest } from '~/components/transfer/transferState';
import { type Transfer, useTransfer } from '~/components/transfer/useTransfer';
import { useLanguage } from '~/hooks/useLanguage';
import { type Query, useQuery } from '~/hooks/useQuery';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { useUpdateSettings } from '~/hooks/useSettings';
import { describeProgress } from '~/lib/backup/backupMessages';
import { getBackupFileName } from '~/lib/backup/manifest';
import { formatDateTime } from '~/lib/time/formatTime';
import { getDeviceTime } from '~/lib/time/localTime';
import { type BackupOverview, loadBackupOverview } from '~/operations/backup/backupOverview';
import { createBackup } from '~/operations/backup/createBackup';

interface Backup {
  query: Query<BackupOverview>;
  transfer: Transfer;
  startBackup(overview: BackupOverview): Promise<void>;
}

export function useBackup(): Backup {
  const { t } = useTranslation();
  const language = useLanguage();
  const storage = useRecordStorage();
  const updateSettings = useUpdateSettings();
  const query = useQuery(loadBackupOverview);
  const transfer = useTransfer();

  const buildArchive: TransferRequest['buildArchive'] = async (uri, { signal, onProgress }) => {
    const stage = t('backup.creating');
    const { missingPhotoCount } = await createBackup(storage, uri, {
      signal,
      onProgress: (progress) =>
        onProgress?.({ ...progress, stage, detail: describeProgress(progress, t) }),
    });
    return missingPhotoCount > 0 ? [t('backup.missingPhotos', { count: missingPhotoCount })] : [];
  };

  function startBackup({ estimatedByteCount }: BackupOverview): Promise<void> {
    const startTime = getDeviceTime();
    return transfer.startTransfer({
      subject: t('backup.mailSubject', { time: formatDateTime(startTime, language) }),
      fileName: getBackupFileName(startTime),
      estimatedByteCount,
      contents: { excursionId: null, formats: [], includePhotos: true },
      buildArchive,
      onDelivered: () => updateSettings({ lastBackupAt: startTime.timestampMs }),
    });
  }

  return { query, transfer, startBackup };
}
