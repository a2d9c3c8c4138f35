import type { TFunction } from 'i18next';
import type { Language } from '~/i18n/languages';
import { describeError } from '../errors';
import { formatByteCount } from '../numbers';
import { InsufficientSpaceError, InvalidBackupError } from './backupError';
import type { BackupProgress } from './backupProgress';

export function describeProgress(
  { stage, completedCount, totalCount }: BackupProgress,
  t: TFunction,
): string {
  return t(`backup.progress.${stage}`, { completedCount, totalCount });
}

export function describeRestoreError(error: unknown, language: Language, t: TFunction): string {
  if (error instanceof InvalidBackupError) return t(`restore.refusals.${error.reason}`);
  if (!(error instanceof InsufficientSpaceError)) return describeError(error, t);
  return t('restore.insufficientSpace', {
    requiredSize: formatByteCount(error.requiredByteCount, language),
    missingSize: formatByteCount(error.requiredByteCount - error.freeByteCount, language),
  });
}
