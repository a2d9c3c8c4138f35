import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '~/lib/errors';
import { useStores } from '~/stores/context';
import type { DialogState } from '~/stores/dialogStore';
import type { ToastState } from '~/stores/toastStore';

interface Feedback
  extends
    Pick<DialogState, 'showDialog' | 'confirmAction'>,
    Pick<ToastState, 'showToast' | 'dismissToast'> {
  /** Runs `task`. If it fails, a toast names the cause and offers to run it again. */
  runWithRetry(task: () => Promise<unknown>): Promise<void>;
  showUndoToast(message: string, undoChange: () => Promise<unknown>): void;
}

/** Confirms a save without the user having to look. A phone without haptics ignores it. */
export function playSaveHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

/** Toasts and dialogs. */
export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const stores = useStores();
  return useMemo(() => {
    const { showToast, dismissToast } = stores.toast.getState();
    const { showDialog, confirmAction } = stores.dialog.getState();

    async function runWithRetry(task: () => Promise<unknown>): Promise<void> {
      try {
        await task();
      } catch (error) {
        const action = { label: t('common.retry'), onPress: (): unknown => runWithRetry(task) };
        showToast({ message: describeError(error, t), isError: true, action });
      }
    }

    function showUndoToast(message: string, undoChange: () => Promise<unknown>): void {
      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => runWithRetry(undoChange) },
      });
    }

    return { showToast, dismissToast, showDialog, confirmAction, runWithRetry, showUndoToast };
  }, [stores, t]);
}
