import { CancelledError } from '~/lib/async/cancellation';
import type { Archive, Delivery } from '~/operations/export/exportJob';
import { saveArchive } from '~/operations/export/saveArchive';
import { useServices } from '~/services/context';
import type { TransferRequest, TransferState } from './transferState';
import type { Destination } from './useDestination';
import { useMailDelivery } from './useMailDelivery';

interface DeliveryContext {
  request: TransferRequest;
  archive: Archive;
  warnings: string[];
  /** Ends the local network channel, which serves until then. */
  signal: AbortSignal;
}

type DeliverArchive = (destination: Destination, context: DeliveryContext) => Promise<Delivery>;

/** Returns the function that takes a finished zip through one channel. */
export function useDelivery(setState: (state: TransferState) => void): DeliverArchive {
  const services = useServices();
  const sendMail = useMailDelivery();

  async function deliverByMail(
    usesShareSheet: boolean,
    { request, archive, warnings }: DeliveryContext,
  ): Promise<Delivery> {
    setState({ phase: 'idle' });
    const { subject } = request;
    const result = await sendMail({ subject, uri: archive.uri, warnings, usesShareSheet });
    if (result === 'cancelled') throw new CancelledError();
    request.onDelivered?.();
    return { channel: 'email', status: result === 'sent' ? 'sent' : 'ready' };
  }

  async function deliverByServer({
    request,
    archive,
    warnings,
    signal,
  }: DeliveryContext): Promise<Delivery> {
    const delivery: Delivery = { channel: 'lan', status: 'ready' };
    function onDownloaded(): void {
      delivery.status = 'sent';
      request.onDelivered?.();
    }
    setState({ phase: 'serving', archive, warnings, onDownloaded });
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    return delivery;
  }

  async function deliverToDirectory(
    directoryUri: string,
    { request, archive, warnings }: DeliveryContext,
  ): Promise<Delivery> {
    const fileName = await saveArchive(services, archive, directoryUri);
    request.onDelivered?.();
    setState({ phase: 'saved', fileName, byteCount: archive.byteCount, directoryUri, warnings });
    return { channel: 'files', status: 'sent' };
  }

  return (destination, context) => {
    switch (destination.channel) {
      case 'email':
        return deliverByMail(destination.usesShareSheet, context);
      case 'lan':
        return deliverByServer(context);
      case 'files':
        return deliverToDirectory(destination.directoryUri, context);
    }
  };
}
