import type { Identification } from '../entities';

/** What the visits of a site recorded for one species. */
export interface SpeciesHistory extends Identification {
  /**
   * The individuals by chronological visit index. As for a find, null is not counted and 0 is
   * searched for and absent. A visit without a record of the species has no entry.
   */
  counts: Record<number, number | null>;
  /** The index of the first visit that found the species, or null if it has only absences. */
  firstPresenceIndex: number | null;
}

export type OccurrenceStatus =
  | 'present'
  /** Found for the first time, on any visit but the first. */
  | 'new'
  /** Searched for and not found. */
  | 'absent'
  /** Found on an earlier visit, and without a record on this one. */
  | 'unrecorded'
  /** Without a record, and not found on an earlier visit either. */
  | 'unknown';

interface SpeciesTurnover {
  newCount: number;
  missingCount: number;
}

function wasFoundBefore({ firstPresenceIndex }: SpeciesHistory, visitIndex: number): boolean {
  return firstPresenceIndex !== null && firstPresenceIndex < visitIndex;
}

export function getOccurrenceStatus(history: SpeciesHistory, visitIndex: number): OccurrenceStatus {
  const count = history.counts[visitIndex];
  const isKnown = wasFoundBefore(history, visitIndex);
  if (count === undefined) return isKnown ? 'unrecorded' : 'unknown';
  if (count === 0) return 'absent';
  return isKnown || visitIndex === 0 ? 'present' : 'new';
}

function isMissing(history: SpeciesHistory, visitIndex: number): boolean {
  return (
    wasFoundBefore(history, visitIndex) && getOccurrenceStatus(history, visitIndex) !== 'present'
  );
}

/** Compares the visit at `visitIndex` with all visits before it. */
export function getSpeciesTurnover(
  histories: readonly SpeciesHistory[],
  visitIndex: number,
): SpeciesTurnover {
  const isNew = (history: SpeciesHistory): boolean =>
    getOccurrenceStatus(history, visitIndex) === 'new';
  return {
    newCount: histories.filter(isNew).length,
    missingCount: histories.filter((history) => isMissing(history, visitIndex)).length,
  };
}

/** A species that has only absences is not counted. */
export function countFoundSpecies(histories: readonly SpeciesHistory[]): number {
  return histories.filter(({ firstPresenceIndex }) => firstPresenceIndex !== null).length;
}
