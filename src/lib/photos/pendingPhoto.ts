import type { Photo } from '../entities';
import { createId } from '../ids';
import { getFreshFix, type LocationFix } from '../position/location';
import { getDeviceTime } from '../time/localTime';

/** A photo stores no accuracy, so the position of a coarser fix would look precise. */
const MAX_ACCURACY_M = 100;

/** One saved or unsaved find, or the whole excursion if `findId` is null. */
export interface PhotoScope {
  excursionId: string;
  findId: string | null;
}

/** A photo that is not resized yet. `fileUri` is the relative path of the full-size original. */
export type PendingPhoto = PhotoScope &
  Pick<Photo, 'id' | 'fileUri' | 'takenAt' | 'utcOffsetMinutes' | 'lat' | 'lon'>;

/** Describes a photo taken at `nowMs`. It has a position only if `fix` is fresh and accurate. */
export function createPendingPhoto(
  { excursionId, findId }: PhotoScope,
  fix: LocationFix | null,
  nowMs: number,
): PendingPhoto {
  const id = createId();
  const freshFix = getFreshFix(fix, nowMs);
  const accurateFix = freshFix && freshFix.accuracyM <= MAX_ACCURACY_M ? freshFix : null;
  return {
    id,
    excursionId,
    findId,
    fileUri: `photos/${id}.original.jpg`,
    takenAt: nowMs,
    utcOffsetMinutes: getDeviceTime(nowMs).utcOffsetMinutes,
    lat: accurateFix?.lat ?? null,
    lon: accurateFix?.lon ?? null,
  };
}
