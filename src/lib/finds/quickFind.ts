import type { Excursion, Find, Identification, Position } from '../entities';
import { createId } from '../ids';
import { getFreshFix, type LocationFix, NO_POSITION, toGpsPosition } from '../position/location';
import { pickIdentification } from '../taxa/identification';
import { getDeviceTime } from '../time/localTime';

interface QuickFindInput {
  excursion: Excursion;
  identification: Identification;
  count: number | null;
  fix: LocationFix | null;
  accuracyWarnM: number;
  fallbackPosition?: Position;
  nowMs: number;
}

export function getDefaultCount({ kingdom }: Identification): number | null {
  return kingdom === 'Animalia' ? 1 : null;
}

/** A repeat is chosen by its accepted name, even if the first find was entered as a synonym. */
export function toRepeatedIdentification(source: Identification): Identification {
  const identification = pickIdentification(source);
  if (identification.nameStatus !== 'synonym') return identification;
  return { ...identification, enteredName: identification.scientificName, nameStatus: 'verified' };
}

/**
 * Places the find at `fix` if that is fresh and within `accuracyWarnM`, or else at
 * `fallbackPosition`. Returns null if neither gives coordinates.
 */
export function createQuickFind({
  excursion,
  identification,
  count,
  fix,
  accuracyWarnM,
  fallbackPosition = NO_POSITION,
  nowMs,
}: QuickFindInput): Find | null {
  const freshFix = getFreshFix(fix, nowMs);
  const position =
    freshFix && freshFix.accuracyM <= accuracyWarnM ? toGpsPosition(freshFix) : fallbackPosition;
  if (position.positionSource === 'none') return null;
  return {
    id: createId(),
    excursionId: excursion.id,
    templateId: excursion.templateId,
    ...pickIdentification(identification),
    ...position,
    observedAt: nowMs,
    utcOffsetMinutes: getDeviceTime(nowMs).utcOffsetMinutes,
    count,
    values: {},
    notes: '',
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
