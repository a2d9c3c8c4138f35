import { useStore } from 'zustand';
import type { Photo } from '~/lib/entities';
import type { PhotoScope } from '~/lib/photos/pendingPhoto';
import { useStores } from '~/stores/context';
import type { PhotoJob } from '~/stores/photoJobStore';

/** Lists the jobs in `scope`, oldest first, except those whose row is already in `savedPhotos`. */
export function usePhotoJobs(
  { excursionId, findId }: PhotoScope,
  savedPhotos: readonly Photo[] = [],
): PhotoJob[] {
  return useStore(useStores().photoJobs, (state) => state.jobs)
    .filter(({ photo }) => (findId ? photo.findId === findId : photo.excursionId === excursionId))
    .filter(({ photo }) => !savedPhotos.some(({ id }) => id === photo.id));
}
