import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import type { PositionCapture } from './usePositionCapture';

/**
 * Returns the function to await before saving. It resolves with true if `capture` has a position,
 * or if the user confirms having none. `message` explains the consequence.
 */
export function usePositionConfirmation(
  capture: PositionCapture,
  message: string,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  return async () => {
    if (capture.position.positionSource !== 'none' || capture.status === 'omitted') return true;
    const choice = await showDialog({
      title: t('find.noPositionTitle'),
      message,
      actions: [
        { value: 'map', label: t('position.placeOnMap') },
        { value: 'save', label: t('find.saveWithoutPosition'), variant: 'tinted' },
      ],
    });
    if (choice === 'map') capture.pickOnMap();
    return choice === 'save';
  };
}
