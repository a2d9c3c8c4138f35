import { type LocalTime, toIsoString } from '../time/localTime';
import { transliterateText } from '../transliterate';

const MAX_STEM_LENGTH = 60;

/** Reduces `text` to ASCII letters, digits and hyphens. Returns `fallback` if nothing remains. */
function toFileStem(text: string, fallback: string): string {
  const stem = transliterateText(text.replaceAll('×', ' x '))
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return stem || fallback;
}

export function getArchiveName(title: string, calendarDate: string): string {
  return `${toFileStem(title, 'Fundort')}_${calendarDate}.zip`;
}

/**
 * Returns a function that names a photo in the archive after its subject and local time. No two
 * of its results are equal, even on a file system that ignores case.
 */
export function createPhotoPathGenerator(): (subject: string, time: LocalTime) => string {
  const useCounts = new Map<string, number>();
  return (subject, time) => {
    const timeText = toIsoString(time).slice(0, 19).replace('T', '_').replaceAll(':', '');
    const stem = `${toFileStem(subject, 'Photo')}_${timeText}`;
    const useCount = (useCounts.get(stem.toLowerCase()) ?? 0) + 1;
    useCounts.set(stem.toLowerCase(), useCount);
    return useCount === 1 ? `photos/${stem}.jpg` : `photos/${stem}_${useCount}.jpg`;
  };
}
