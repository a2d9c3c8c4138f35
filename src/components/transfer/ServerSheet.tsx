import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFeedback } from '~/hooks/useFeedback';
import { getErrorMessage } from '~/lib/errors';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';
import { BAR_MAX_FONT_SCALE, Text } from '../ui/Text';
import { ArchiveSummary } from './ArchiveSummary';
import { ClientCard } from './ClientCard';
import type { ServingState } from './transferState';
import { type ServerState, useDownloadServer } from './useDownloadServer';

function ServerAddress({ url }: { url: string }): ReactElement {
  const textProps = { variant: 'header', maxFontSizeMultiplier: BAR_MAX_FONT_SCALE } as const;
  return (
    <View className="mx-4 mt-3 rounded-2xl bg-accentTint px-2 py-4">
      <Text selectable {...textProps} weight="regular" className="text-center">
        <Trans
          i18nKey="transfer.server.address"
          values={{ url }}
          components={{ address: <Text {...textProps} weight="bold" color="accent" /> }}
        />
      </Text>
    </View>
  );
}

function ServerStatus({ state }: { state: ServerState }): ReactElement {
  const { t } = useTranslation();
  switch (state.status) {
    case 'starting':
      return (
        <View className="p-10">
          <Spinner size="large" />
        </View>
      );
    case 'running':
      return <ServerAddress url={state.server.url} />;
    case 'stopped':
      return (
        <Notice
          tone={state.reason === 'aborted' ? 'info' : 'warning'}
          message={t(`transfer.server.stopped.${state.reason}`)}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          message={t('transfer.server.failed', { cause: getErrorMessage(state.error) })}
        />
      );
  }
}

interface ServerSheetProps {
  serving: ServingState;
  onClose: () => void;
}

/** The local network channel. The server runs only while this sheet is mounted. */
export function ServerSheet({ serving, onClose }: ServerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const { archive, warnings, onDownloaded } = serving;
  const { state, clients, startServer, stopServer } = useDownloadServer(archive, onDownloaded);
  const server = state.status === 'running' ? state.server : null;

  async function closeSheet(): Promise<void> {
    const canClose =
      clients.every(({ status }) => status !== 'downloading') ||
      (await confirmAction({
        title: t('transfer.server.interruptTitle'),
        message: t('transfer.server.interruptMessage'),
        confirmLabel: t('transfer.server.stop'),
        cancelLabel: t('transfer.server.keepRunning'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet title={t('transfer.channels.lan.label')} onClose={closeSheet}>
      <ScrollView>
        {clients.length === 0 && <ArchiveSummary {...archive} warnings={warnings} />}
        <ServerStatus state={state} />
        <View className="gap-2 px-4 pt-3">
          {server && clients.length === 0 && (
            <Text variant="label" color="secondary" className="text-center">
              {t('transfer.server.hint')}
            </Text>
          )}
          {clients.map((client) => (
            <ClientCard
              key={client.address}
              client={client}
              byteCount={archive.byteCount}
              onAnswer={(isAllowed) => server?.answerRequest(client.address, isAllowed)}
            />
          ))}
        </View>
      </ScrollView>
      <View className="gap-2 px-4 pb-4 pt-3">
        {state.status === 'starting' || state.status === 'running' ? (
          <Button
            variant="neutral"
            icon="stop-circle-outline"
            label={t('transfer.server.stop')}
            onPress={stopServer}
          />
        ) : (
          <>
            <Button
              variant="tinted"
              icon="refresh"
              label={t('transfer.server.restart')}
              onPress={startServer}
            />
            <Button label={t('common.done')} onPress={onClose} />
          </>
        )}
      </View>
    </Sheet>
  );
}
