import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSaveHaptic, useFeedback } from '~/hooks/useFeedback';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { CancelledError, throwIfAborted } from '~/lib/async/cancellation';
import type { BackupOptions, BackupProgress } from '~/lib/backup/backupProgress';
import { previewRestore, type RestorePreview } from '~/operations/backup/previewRestore';
import { restoreBackup } from '~/operations/backup/restoreBackup';
import { useServices } from '~/services/context';
import type { PickedDocument } from '~/services/documentPicker';

type WorkPhase = 'checking' | 'restoring';

export interface RestoreConfirmation {
  fileName: string;
  preview: RestorePreview;
  onConfirm(): void;
}

type RestoreState =
  | { phase: 'idle' | 'picking' }
  | { phase: WorkPhase; progress: BackupProgress | null }
  | { phase: 'confirming'; confirmation: RestoreConfirmation }
  | { phase: 'failed'; error: unknown };

export interface Restore {
  state: RestoreState;
  /** Asks for a file, previews it, and restores it once confirmed. Ignored while in progress. */
  startRestore(): Promise<void>;
  /** Cancels the restore, or dismisses its failure. */
  closeRestore(): void;
}

export function useRestore(): Restore {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const { documentPicker, files } = useServices();
  const { showToast, dismissToast } = useFeedback();
  const [state, setState] = useState<RestoreState>({ phase: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startPhase(phase: WorkPhase, signal: AbortSignal): BackupOptions {
    setState({ phase, progress: null });
    return { signal, onProgress: (progress) => setState({ phase, progress }) };
  }

  async function restoreFile({ uri, name }: PickedDocument, signal: AbortSignal): Promise<void> {
    const preview = await previewRestore(storage, uri, startPhase('checking', signal));
    throwIfAborted(signal);
    await new Promise<void>((onConfirm, reject) => {
      signal.addEventListener('abort', () => reject(new CancelledError()));
      setState({ phase: 'confirming', confirmation: { fileName: name, preview, onConfirm } });
    });
    await restoreBackup(storage, uri, startPhase('restoring', signal));
    playSaveHaptic();
    showToast({ message: t('restore.done') });
  }

  async function startRestore(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    dismissToast();
    setState({ phase: 'picking' });
    let file: PickedDocument | null = null;
    let finalState: RestoreState = { phase: 'idle' };
    try {
      file = await documentPicker.pickDocument();
      if (file) await restoreFile(file, signal);
    } catch (error) {
      if (!(error instanceof CancelledError)) finalState = { phase: 'failed', error };
    }
    // If this fails, the picked copy stays until the system purges the cache.
    if (file) await files.deleteFile(file.uri).catch(() => undefined);
    controllerRef.current = null;
    setState(finalState);
  }

  function closeRestore(): void {
    if (controllerRef.current) controllerRef.current.abort();
    else setState({ phase: 'idle' });
  }

  return { state, startRestore, closeRestore };
}
