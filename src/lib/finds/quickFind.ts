import type { Excursion, Find, Identification } from '../entities';
import { createId } from '../ids';
import { getFreshFix, type LocationFix, toGpsPosition } from '../position/location';
import { pickIdentification } from '../taxa/identification';
import { getDeviceTime } from '../time/localTime';

interface QuickFindInput {
  excursion: Excursion;
  identification: Identification;
  count: number | null;
  fix: LocationFix | null;
  accuracyWarnM: number;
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

/** Returns null unless `fix` is fresh and within `accuracyWarnM`. */
export function createQuickFind({
  excursion,
  identification,
  count,
  fix,
  accuracyWarnM,
  nowMs,
}: QuickFindInput): Find | null {
  const freshFix = getFreshFix(fix, nowMs);
  if (!freshFix || freshFix.accuracyM > accuracyWarnM) return null;
  return {
    id: createId(),
    excursionId: excursion.id,
    templateId: excursion.templateId,
    ...pickIdentification(identification),
    ...toGpsPosition(freshFix),
    observedAt: nowMs,
    utcOffsetMinutes: getDeviceTime(nowMs).utcOffsetMinutes,
    count,
    values: {},
    notes: '',
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
