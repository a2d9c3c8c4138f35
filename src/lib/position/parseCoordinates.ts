import type { Coordinates } from '../entities';

export type CoordinateError = 'unreadable' | 'latitudeRange' | 'longitudeRange';

export type ParsedCoordinates = { coordinates: Coordinates } | { error: CoordinateError };

interface AngleTokens {
  /** Degrees, then optional minutes and seconds. */
  numbers: string[];
  hemisphere: string;
}

const TOKEN_PATTERN = /[NSEWO]|[+-]?\d+(?:\.\d+)?/g;
const SEPARATOR_PATTERN = /^[\s,;/()°º'"′″’‘”“„´`]*$/;

function isHemisphere(token: string | undefined): boolean {
  return /^[NSEWO]$/.test(token ?? '');
}

/** A comma between digits is a decimal separator unless the text also has a decimal point. */
function normalizeText(text: string): string {
  const upperText = text.toUpperCase().replace(/[−–]/g, '-');
  return upperText.includes('.') ? upperText : upperText.replace(/(\d+),(\d+)/g, '$1.$2');
}

function toAngleTokens(tokens: string[]): AngleTokens {
  return {
    numbers: tokens.filter((token) => !isHemisphere(token)),
    hemisphere: tokens.filter(isHemisphere).join(''),
  };
}

/** Returns the index of the second angle's first token, or null if it is ambiguous. */
function findSecondAngleIndex(text: string, tokens: string[]): number | null {
  const letterIndexes = tokens.flatMap((token, index) => (isHemisphere(token) ? [index] : []));
  const [firstLetterIndex, secondLetterIndex] = letterIndexes;
  if (firstLetterIndex !== undefined) {
    if (secondLetterIndex === undefined) return null;
    return firstLetterIndex === 0 ? secondLetterIndex : firstLetterIndex + 1;
  }
  const parts = text.split(/[,;/]/);
  if (parts.length === 2) return parts[0]?.match(TOKEN_PATTERN)?.length ?? null;
  const degreeParts = text.split(/[°º]/);
  if (degreeParts.length === 3) return degreeParts[1]?.match(TOKEN_PATTERN)?.length ?? null;
  const isSingleAngle = degreeParts.length === 2;
  return tokens.length % 2 === 0 && !isSingleAngle ? tokens.length / 2 : null;
}

function toDegrees({ numbers, hemisphere }: AngleTokens): number | null {
  const [degreesText, ...subunitTexts] = numbers;
  if (degreesText === undefined || numbers.length > 3 || hemisphere.length > 1) return null;
  const hasInnerFraction = numbers.slice(0, -1).some((number) => number.includes('.'));
  const hasInvalidSubunit = subunitTexts.some((text) => /^[+-]/.test(text) || Number(text) >= 60);
  const hasMinus = degreesText.startsWith('-');
  if (hasInnerFraction || hasInvalidSubunit || (hasMinus && hemisphere !== '')) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map((text) => Math.abs(Number(text)));
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return hasMinus || /[SW]/.test(hemisphere) ? 0 - magnitude : magnitude;
}

/**
 * Parses a latitude and a longitude in decimal degrees, degrees and minutes, or
 * degrees-minutes-seconds. Latitude comes first unless hemisphere letters (`O` is east) say
 * otherwise.
 */
export function parseCoordinates(input: string): ParsedCoordinates {
  const text = normalizeText(input);
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const splitIndex = findSecondAngleIndex(text, tokens);
  if (splitIndex === null || !SEPARATOR_PATTERN.test(text.replace(TOKEN_PATTERN, ''))) {
    return { error: 'unreadable' };
  }
  const first = toAngleTokens(tokens.slice(0, splitIndex));
  const second = toAngleTokens(tokens.slice(splitIndex));
  const [latitude, longitude] = /[EWO]/.test(first.hemisphere) ? [second, first] : [first, second];
  const lat = /[EWO]/.test(latitude.hemisphere) ? null : toDegrees(latitude);
  const lon = /[NS]/.test(longitude.hemisphere) ? null : toDegrees(longitude);
  if (lat === null || lon === null) return { error: 'unreadable' };
  if (Math.abs(lat) > 90) return { error: 'latitudeRange' };
  if (Math.abs(lon) > 180) return { error: 'longitudeRange' };
  return { coordinates: { lat, lon } };
}
