import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ChannelSelector } from '~/components/transfer/ChannelSelector';
import { TransferStatus } from '~/components/transfer/TransferStatus';
import { Button } from '~/components/ui/Button';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Spinner } from '~/components/ui/Spinner';
import { BackupSummary } from './BackupSummary';
import { RestoreStatus } from './RestoreStatus';
import { useBackup } from './useBackup';
import { useRestore } from './useRestore';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, transfer, startBackup } = useBackup();
  const restore = useRestore();
  const footer = query.data && (
    <Button
      icon="archive-outline"
      label={t('backup.create')}
      onPress={() => startBackup(query.data)}
    />
  );

  return (
    <Screen title={t('menu.backup')} footer={footer}>
      <QueryView query={query}>
        {(overview) => (
          <ScrollView contentContainerClassName="pb-6">
            <BackupSummary overview={overview} />
            <ChannelSelector />
            <SectionCaption title={t('restore.section')} />
            <ListRow
              title={t('restore.start')}
              description={t('restore.startHint')}
              leading={<IconTile icon="download-outline" />}
              trailing={restore.state.phase === 'picking' && <Spinner />}
              hasChevron
              onPress={restore.startRestore}
            />
          </ScrollView>
        )}
      </QueryView>
      <TransferStatus transfer={transfer} />
      <RestoreStatus restore={restore} />
    </Screen>
  );
}
