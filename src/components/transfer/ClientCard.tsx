import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import { formatByteCount } from '~/lib/numbers';
import type { DownloadClient } from '~/operations/downloadServer/downloadServer';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';

const STATUS_ICONS: Record<DownloadClient['status'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'laptop-outline', tone: 'warning' },
  allowed: { icon: 'laptop-outline', tone: 'accent' },
  denied: { icon: 'ban-outline', tone: 'error' },
  expired: { icon: 'time-outline', tone: 'warning' },
  downloading: { icon: 'download-outline', tone: 'accent' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  interrupted: { icon: 'alert-circle-outline', tone: 'error' },
};

interface ClientCardProps {
  client: DownloadClient;
  byteCount: number;
  onAnswer: (isAllowed: boolean) => void;
}

/** The minimum height stops other cards' Allow buttons from moving under a double tap. */
export function ClientCard({ client, byteCount, onAnswer }: ClientCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { address, status, sentByteCount } = client;
  const title = t('transfer.client.title', { address });
  return (
    <View
      testID="client"
      className="min-h-[132px] justify-center gap-3 rounded-2xl border border-border p-3"
    >
      <View
        role={status === 'pending' ? 'alert' : undefined}
        className="flex-row items-center gap-3"
      >
        <IconTile {...STATUS_ICONS[status]} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="metadata" color="secondary">
            {t(`transfer.client.${status}`, {
              sent: formatByteCount(sentByteCount, language),
              total: formatByteCount(byteCount, language),
            })}
          </Text>
        </View>
      </View>
      {status === 'pending' && (
        <View className="flex-row gap-2">
          <Button
            variant="destructive"
            label={t('transfer.client.deny')}
            onPress={() => onAnswer(false)}
            className="flex-1"
          />
          <Button
            label={t('transfer.client.allow')}
            onPress={() => onAnswer(true)}
            className="flex-1"
          />
        </View>
      )}
      {(status === 'downloading' || status === 'completed') && (
        <ProgressBar
          label={title}
          progress={{ completedCount: sentByteCount, totalCount: byteCount }}
        />
      )}
    </View>
  );
}
