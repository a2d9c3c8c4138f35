import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { useSetting } from '~/hooks/useSettings';
import { CancelledError, throwIfAborted } from '~/lib/async/cancellation';
import { type Archive, type Delivery, runExportJob } from '~/operations/export/exportJob';
import type { BuildProgress, TransferRequest, TransferState } from './transferState';
import { useDelivery } from './useDelivery';
import { type Destination, MAX_MAIL_BYTE_COUNT, useDestination } from './useDestination';

const PROGRESS_INTERVAL_MS = 100;

export interface Transfer {
  state: TransferState;
  /** Builds a zip and sends it through the selected channel. Ignored while one is in progress. */
  startTransfer(request: TransferRequest): Promise<void>;
  /** Cancels the build, stops the server, or dismisses the result. */
  closeTransfer(): void;
}

/** Runs the channels for a screen, which draws `ChannelSelector` and `TransferStatus`. */
export function useTransfer(): Transfer {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const channel = useSetting('exportChannel');
  const [state, setState] = useState<TransferState>({ phase: 'idle' });
  const { chooseDestination } = useDestination();
  const deliverTo = useDelivery(setState);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function runJob(
    request: TransferRequest,
    destination: Destination,
    signal: AbortSignal,
  ): Promise<void> {
    let warnings: string[] = [];
    let lastReport = { stage: '', timeMs: 0 };

    function onProgress(progress: BuildProgress): void {
      const isRecent = Date.now() - lastReport.timeMs < PROGRESS_INTERVAL_MS;
      if (signal.aborted || (isRecent && progress.stage === lastReport.stage)) return;
      lastReport = { stage: progress.stage, timeMs: Date.now() };
      setState({ phase: 'building', progress });
    }

    async function writeArchive(uri: string): Promise<void> {
      onProgress({ stage: t('transfer.preparing'), completedCount: 0, totalCount: 1 });
      warnings = await request.buildArchive(uri, { signal, onProgress });
      onProgress({ stage: t('transfer.finishing'), completedCount: 1, totalCount: 1 });
    }

    async function deliverArchive(archive: Archive): Promise<Delivery> {
      const needsSizeWarning =
        destination.channel === 'email' &&
        request.estimatedByteCount <= MAX_MAIL_BYTE_COUNT &&
        archive.byteCount > MAX_MAIL_BYTE_COUNT;
      const finalDestination = needsSizeWarning
        ? await chooseDestination('email', archive.byteCount)
        : destination;
      if (!finalDestination) throw new CancelledError();
      throwIfAborted(signal);
      return deliverTo(finalDestination, { request, archive, warnings, signal });
    }

    return runExportJob(storage, request, destination.channel, { writeArchive, deliverArchive });
  }

  async function startTransfer(request: TransferRequest): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ phase: 'idle' });
    try {
      const destination = await chooseDestination(channel, request.estimatedByteCount);
      if (destination) await runJob(request, destination, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      const isCancelled = error instanceof CancelledError;
      setState(isCancelled ? { phase: 'idle' } : { phase: 'failed', error, request });
    }
    if (controllerRef.current === controller) controllerRef.current = null;
  }

  function closeTransfer(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ phase: 'idle' });
  }

  return { state, startTransfer, closeTransfer };
}
