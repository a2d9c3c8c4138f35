import { createStore, type StoreApi } from 'zustand';
import { listPendingPhotos } from '~/db/pendingPhotos';
import { createTaskQueue } from '~/lib/async/taskQueue';
import type { PendingPhoto } from '~/lib/photos/pendingPhoto';
import { deletePhoto, savePhoto, stagePhoto } from '~/operations/photos';
import type { RecordStorage } from '~/operations/recordStorage';
import type { Services } from '~/services/services';

export interface PhotoJob {
  photo: PendingPhoto;
  /** The camera's temporary file, or null once the photo is staged. */
  captureUri: string | null;
  /** Why the last attempt failed, or null while the job waits or runs. */
  error: unknown;
}

export interface PhotoJobState {
  /** The photos that are not saved yet, oldest first. A failed job stays in the list. */
  jobs: PhotoJob[];
  /** Resolves once the photo is saved, and rejects if the job fails. */
  addJob(storage: RecordStorage, photo: PendingPhoto, captureUri: string): Promise<void>;
  /** Like `addJob`, for a failed job. It ignores any other. */
  retryJob(storage: RecordStorage, photoId: string): Promise<void>;
  discardJob(storage: RecordStorage, job: PhotoJob): Promise<void>;
  /** Saves the photos that a termination left staged. Never rejects. */
  resumeJobs(storage: RecordStorage): Promise<void>;
}

export function createPhotoJobStore({
  imageResizer,
}: Pick<Services, 'imageResizer'>): StoreApi<PhotoJobState> {
  // Resizing decodes the full-size image, so only one photo may be in memory at a time.
  const enqueueTask = createTaskQueue();

  return createStore<PhotoJobState>((set, get) => {
    function updateJob(photo: PendingPhoto, changes: Partial<PhotoJob>): void {
      set({ jobs: get().jobs.map((job) => (job.photo === photo ? { ...job, ...changes } : job)) });
    }

    function removeJob(photo: PendingPhoto): void {
      set({ jobs: get().jobs.filter((job) => job.photo !== photo) });
    }

    async function runJob(storage: RecordStorage, { photo, captureUri }: PhotoJob): Promise<void> {
      try {
        if (captureUri !== null) await stagePhoto(storage, photo, captureUri);
        updateJob(photo, { captureUri: null });
        await enqueueTask(() => savePhoto(storage, imageResizer, photo));
        removeJob(photo);
      } catch (error) {
        updateJob(photo, { error });
        throw error;
      }
    }

    function addJob(
      storage: RecordStorage,
      photo: PendingPhoto,
      captureUri: string | null,
    ): Promise<void> {
      const job = { photo, captureUri, error: null };
      set({ jobs: [...get().jobs, job] });
      return runJob(storage, job);
    }

    return {
      jobs: [],
      addJob,

      async retryJob(storage, photoId) {
        const job = get().jobs.find(({ photo }) => photo.id === photoId);
        if (!job || job.error === null) return;
        updateJob(job.photo, { error: null });
        await runJob(storage, job);
      },

      async discardJob(storage, { photo, captureUri }) {
        await storage.files.deleteFile(captureUri ?? storage.files.getStorageUri(photo.fileUri));
        removeJob(photo);
        // This write can fail on a full disk. The next start then drops the row, which has no file.
        await deletePhoto(storage, photo.id).catch(() => undefined);
      },

      async resumeJobs(storage) {
        // The next start repeats a read that failed.
        const photos = await listPendingPhotos(storage.database).catch(() => []);
        await Promise.allSettled(photos.map((photo) => addJob(storage, photo, null)));
      },
    };
  });
}
