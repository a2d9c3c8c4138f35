import type { TFunction } from 'i18next';
import { describeError } from '../errors';

/** Says that `photoCount` photos are not saved yet, and why. */
export function describePhotoFailure(error: unknown, photoCount: number, t: TFunction): string {
  return `${t('photos.failed', { count: photoCount })} ${describeError(error, t)}`;
}
