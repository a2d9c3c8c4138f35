import type { Language } from '~/i18n/languages';
import type { Photo } from '../entities';
import { formatDateTime } from '../time/formatTime';

/** Returns the date and wall-clock time at the place where `photo` was taken. */
export function formatPhotoTime({ takenAt, utcOffsetMinutes }: Photo, language: Language): string {
  return formatDateTime({ timestampMs: takenAt, utcOffsetMinutes }, language);
}
