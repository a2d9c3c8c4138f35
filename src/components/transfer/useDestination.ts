import { useTranslation } from 'react-i18next';
import { useFeedback } from '~/hooks/useFeedback';
import { useLanguage } from '~/hooks/useLanguage';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import type { ExportChannel } from '~/lib/entities';
import { formatByteCount } from '~/lib/numbers';
import { useServices } from '~/services/context';

export const MAX_MAIL_BYTE_COUNT = 20_000_000;

export type Destination =
  | { channel: 'email'; usesShareSheet: boolean }
  | { channel: 'lan' }
  | { channel: 'files'; directoryUri: string };

interface DestinationDialogs {
  /** Checks that `channel` can take `byteCount` bytes, and offers alternatives. Null is Cancel. */
  chooseDestination(channel: ExportChannel, byteCount: number): Promise<Destination | null>;
  confirmShareSheet(): Promise<boolean>;
  /** Opens the system's directory picker and remembers the result. */
  pickDirectory(): Promise<string | null>;
}

export function useDestination(): DestinationDialogs {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mail, network, sharedDirectory } = useServices();
  const { showDialog, confirmAction } = useFeedback();
  const pickedUri = useSetting('exportDirectoryUri');
  const updateSettings = useUpdateSettings();

  function confirmPrompt(name: 'noMail' | 'noWifi' | 'pickDirectory'): Promise<boolean> {
    return confirmAction({
      title: t(`transfer.${name}.title`),
      message: t(`transfer.${name}.message`),
      confirmLabel: t(`transfer.${name}.action`),
    });
  }

  async function pickDirectory(): Promise<string | null> {
    const exportDirectoryUri = await sharedDirectory.pickDirectory();
    if (exportDirectoryUri !== null) updateSettings({ exportDirectoryUri });
    return exportDirectoryUri;
  }

  async function getDirectoryUri(): Promise<string | null> {
    const fixedUri = sharedDirectory.getFixedDirectoryUri();
    if (fixedUri !== null) return fixedUri;
    if (pickedUri !== null && (await sharedDirectory.isAccessible(pickedUri))) return pickedUri;
    return (await confirmPrompt('pickDirectory')) ? pickDirectory() : null;
  }

  async function prepareChannel(channel: ExportChannel): Promise<Destination | null> {
    switch (channel) {
      case 'email':
        if (await mail.isAvailable()) return { channel, usesShareSheet: false };
        return (await confirmPrompt('noMail')) ? { channel, usesShareSheet: true } : null;
      case 'lan':
        if ((await network.getWifiAddress()) !== null) return { channel };
        return (await confirmPrompt('noWifi')) ? prepareChannel(channel) : null;
      case 'files': {
        const directoryUri = await getDirectoryUri();
        return directoryUri === null ? null : { channel, directoryUri };
      }
    }
  }

  async function chooseDestination(
    channel: ExportChannel,
    byteCount: number,
  ): Promise<Destination | null> {
    if (channel !== 'email' || byteCount <= MAX_MAIL_BYTE_COUNT) return prepareChannel(channel);
    const chosenChannel = await showDialog({
      title: t('transfer.largeMail.title'),
      message: t('transfer.largeMail.message', {
        size: formatByteCount(byteCount, language),
        limit: formatByteCount(MAX_MAIL_BYTE_COUNT, language),
      }),
      actions: [
        { value: 'lan', label: t('transfer.largeMail.lan') },
        { value: 'files', label: t('transfer.largeMail.files') },
        { value: 'email', label: t('transfer.largeMail.email'), variant: 'tinted' },
      ],
    });
    return chosenChannel && prepareChannel(chosenChannel);
  }

  return { chooseDestination, confirmShareSheet: () => confirmPrompt('noMail'), pickDirectory };
}
