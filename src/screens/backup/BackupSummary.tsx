import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '~/components/ui/IconTile';
import { Notice } from '~/components/ui/Notice';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { useSetting } from '~/hooks/useSettings';
import { formatByteCount, formatCount } from '~/lib/numbers';
import { formatDateTime } from '~/lib/time/formatTime';
import { getDeviceTime } from '~/lib/time/localTime';
import type { BackupOverview } from '~/operations/backup/backupOverview';

const COUNT_COLUMNS = [
  ['excursions', 'sites'],
  ['finds', 'series'],
  ['photos', 'templates'],
] as const;

function LastBackup(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastBackupAt = useSetting('lastBackupAt');
  const hasBackup = lastBackupAt !== null;
  return (
    <View accessible className="flex-row items-center gap-3 border-b border-inset p-4">
      <IconTile
        icon={hasBackup ? 'shield-checkmark-outline' : 'shield-outline'}
        tone={hasBackup ? 'success' : 'warning'}
      />
      <View className="flex-1">
        <Text variant="metadata" color="secondary">
          {t('backup.lastBackup')}
        </Text>
        <Text testID="lastBackup" variant="header">
          {hasBackup ? formatDateTime(getDeviceTime(lastBackupAt), language) : t('backup.never')}
        </Text>
      </View>
    </View>
  );
}

function RecordCountGrid({ recordCounts }: Pick<BackupOverview, 'recordCounts'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {COUNT_COLUMNS.map((types) => (
        <View key={types[0]} className="grow gap-2">
          {types.map((type) => (
            <View key={type} accessible>
              <Text variant="metadata" color="secondary">
                {t(`backup.recordTypes.${type}`)}
              </Text>
              <Text variant="header">{formatCount(recordCounts[type], language)}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The date of the last backup, and what the next one contains. */
export function BackupSummary({ overview }: { overview: BackupOverview }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="mx-3 mt-3 overflow-hidden rounded-2xl border border-border bg-surface">
      <LastBackup />
      <View className="gap-2 px-4 py-3">
        <Text variant="label" weight="semibold">
          {t('backup.contents', { size: formatByteCount(overview.estimatedByteCount, language) })}
        </Text>
        <RecordCountGrid recordCounts={overview.recordCounts} />
      </View>
      <Notice message={t('backup.listsExcluded')} />
    </View>
  );
}
