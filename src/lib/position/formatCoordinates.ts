import type { Language } from '~/i18n/languages';
import type { Coordinates } from '../entities';
import type { Settings } from '../settings';

const DECIMAL_PLACES = 5;
const TENTH_SECONDS_PER_MINUTE = 600;
const TENTH_SECONDS_PER_DEGREE = 60 * TENTH_SECONDS_PER_MINUTE;
const EAST_LETTERS: Record<Language, string> = { en: 'E', de: 'O' };

function formatDms(degrees: number): string {
  // Rounding once, before splitting, keeps 59.96 seconds from becoming "60.0".
  const tenthSeconds = Math.round(degrees * TENTH_SECONDS_PER_DEGREE);
  const wholeDegrees = Math.floor(tenthSeconds / TENTH_SECONDS_PER_DEGREE);
  const minutes = Math.floor((tenthSeconds % TENTH_SECONDS_PER_DEGREE) / TENTH_SECONDS_PER_MINUTE);
  const seconds = (tenthSeconds % TENTH_SECONDS_PER_MINUTE) / 10;
  return `${wholeDegrees}°${String(minutes).padStart(2, '0')}′${seconds.toFixed(1).padStart(4, '0')}″`;
}

/** Formats coordinates for display, such as `48.24731° N, 11.67102° E`. */
export function formatCoordinates(
  { lat, lon }: Coordinates,
  coordFormat: Settings['coordFormat'],
  language: Language,
): string {
  function formatAngle(angle: number): string {
    const degrees = Math.abs(angle);
    const text = coordFormat === 'dms' ? formatDms(degrees) : `${degrees.toFixed(DECIMAL_PLACES)}°`;
    return language === 'de' ? text.replace('.', ',') : text;
  }
  const latitudeText = `${formatAngle(lat)}\u00a0${lat < 0 ? 'S' : 'N'}`;
  const longitudeText = `${formatAngle(lon)}\u00a0${lon < 0 ? 'W' : EAST_LETTERS[language]}`;
  return `${latitudeText}, ${longitudeText}`;
}

/** Rounds up, so that the display never claims more than the fix does. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM)}\u00a0m`;
}
