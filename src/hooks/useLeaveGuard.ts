import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/**
 * Asks before the screen closes while `hasChanges`, whether by button, back gesture or Android's
 * back button. `confirmLeave` replaces the default question. Returns the function that switches
 * the guard off; call it after saving, before navigating away.
 */
export function useLeaveGuard(
  hasChanges: boolean,
  confirmLeave?: () => Promise<boolean>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isLeaveAllowedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await (confirmLeave ?? confirmDiscard)())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
