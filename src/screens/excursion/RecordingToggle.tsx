import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/ui/IconButton';
import { activateExcursion, endActiveExcursion } from '~/db/activeExcursion';
import { useActiveExcursion } from '~/hooks/useActiveExcursion';
import { useFeedback } from '~/hooks/useFeedback';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { Excursion } from '~/lib/entities';

/** Ends the active excursion, or makes another the active one. */
export function RecordingToggle({ excursion }: { excursion: Excursion }): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const activeExcursion = useActiveExcursion();
  const { confirmAction, runWithRetry } = useFeedback();

  async function endRecording(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recording.endTitle'),
      message: t('recording.endMessage'),
      confirmLabel: t('recording.end'),
    });
    if (!isConfirmed) return;
    await runWithRetry(() =>
      database.write((transaction) => endActiveExcursion(transaction, Date.now())),
    );
  }

  async function resumeRecording(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recording.resumeTitle'),
      message: activeExcursion
        ? t('recording.switchMessage', { name: activeExcursion.name })
        : t('recording.resumeMessage'),
      confirmLabel: t('recording.resume'),
    });
    if (!isConfirmed) return;
    await runWithRetry(() =>
      database.write((transaction) => activateExcursion(transaction, excursion.id, Date.now())),
    );
  }

  return activeExcursion?.id === excursion.id ? (
    <IconButton
      variant="outlined"
      size={16}
      color="error"
      icon="stop"
      label={t('recording.end')}
      onPress={endRecording}
    />
  ) : (
    <IconButton
      variant="outlined"
      size={18}
      color="success"
      icon="play"
      label={t('recording.resume')}
      onPress={resumeRecording}
    />
  );
}
