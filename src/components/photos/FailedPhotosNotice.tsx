import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '~/hooks/useFeedback';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { describePhotoFailure } from '~/lib/photos/describePhotoFailure';
import { useStores } from '~/stores/context';
import type { PhotoJob } from '~/stores/photoJobStore';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';

/** Says why some of `jobs` failed, and offers to retry or discard those. */
export function FailedPhotosNotice({ jobs }: { jobs: PhotoJob[] }): ReactElement | null {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const { retryJob, discardJob } = useStores().photoJobs.getState();
  const { runWithRetry, confirmAction, dismissToast } = useFeedback();
  const failedJobs = jobs.filter((job) => job.error !== null);
  const count = failedJobs.length;
  if (count === 0) return null;

  function retryJobs(): Promise<void> {
    dismissToast();
    return runWithRetry(() =>
      Promise.all(failedJobs.map((job) => retryJob(storage, job.photo.id))),
    );
  }

  async function discardJobs(): Promise<void> {
    dismissToast();
    const isConfirmed = await confirmAction({
      title: t('photos.discardTitle', { count }),
      message: t('common.irreversible'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithRetry(() => Promise.all(failedJobs.map((job) => discardJob(storage, job))));
  }

  return (
    <Notice tone="error" message={describePhotoFailure(failedJobs[0]?.error, count, t)}>
      <Chip icon="refresh" label={t('common.retry')} onPress={retryJobs} />
      <Chip icon="trash-outline" label={t('common.discard')} onPress={discardJobs} />
    </Notice>
  );
}
