import { usePreventRemove } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSaveHaptic, useFeedback } from '~/hooks/useFeedback';
import { useLocationWatch } from '~/hooks/useLocation';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { useSubmit } from '~/hooks/useSubmit';
import { describePhotoFailure } from '~/lib/photos/describePhotoFailure';
import { createPendingPhoto, type PhotoScope } from '~/lib/photos/pendingPhoto';
import type { ViewfinderHandle } from '~/services/camera';
import { useStores } from '~/stores/context';

interface Capture {
  /** Takes a photo and hands it to a background job. Does nothing while `isCapturing`. */
  takePhoto(): void;
  isCapturing: boolean;
  /** The number of photos taken since the camera opened. */
  captureCount: number;
  /** Why the camera delivered no image the last time, or null. */
  captureError: unknown;
}

export function useCapture(
  scope: PhotoScope,
  viewfinderRef: RefObject<ViewfinderHandle | null>,
): Capture {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const { location, photoJobs } = useStores();
  const { showToast } = useFeedback();
  const { submitTask, isSubmitting, error } = useSubmit();
  const [captureCount, setCaptureCount] = useState(0);
  useLocationWatch(true);
  // Unmounting the viewfinder would abort the capture.
  usePreventRemove(isSubmitting, () => undefined);

  // A toast, because the job can fail after the camera and the form have closed.
  function reportJobFailure(jobError: unknown): void {
    showToast({ message: describePhotoFailure(jobError, 1, t), isError: true });
  }

  async function capturePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    const photo = createPendingPhoto(scope, location.getState().fix, Date.now());
    const captureUri = await viewfinderRef.current.captureImage();
    playSaveHaptic();
    setCaptureCount((count) => count + 1);
    photoJobs.getState().addJob(storage, photo, captureUri).catch(reportJobFailure);
  }

  return {
    takePhoto: () => void submitTask(capturePhoto),
    isCapturing: isSubmitting,
    captureCount,
    captureError: error,
  };
}
