import type { AttributeDefinition } from '../attributes/attributeDefinition';
import {
  findInvalidAttributeId,
  toAttributeValues,
  validateInput,
  type ValueContext,
} from '../attributes/attributeValues';
import type {
  Attribute,
  Coordinates,
  Excursion,
  Find,
  Identification,
  Position,
} from '../entities';
import { NO_POSITION, toManualPosition } from '../position/location';
import { pickIdentification } from '../taxa/identification';
import {
  getDeviceTime,
  type LocalTime,
  setWallClock,
  toCalendarDate,
  toWallClock,
} from '../time/localTime';
import { type FindAttributeState, listFormAttributes } from './findAttributes';

export const MAX_COUNT = 9_999_999;

/** The state of the find form. It is stored as JSON, so that it survives a termination. */
export interface FindDraft extends FindAttributeState {
  findId: string;
  excursionId: string;
  templateId: string;
  identification: Identification | null;
  position: Position;
  observedTime: LocalTime;
  countText: string;
  notes: string;
}

/** What the caller of the find form already knows about a new find. */
export interface FindPrefill {
  identification?: Identification;
  /** Gives the find a manual position. */
  coordinates?: Coordinates;
  /** Also replaces the count of a saved find. */
  count?: number | null;
}

export interface FindDraftErrors {
  /** The first invalid attribute. Undefined if the species is missing or the count is invalid. */
  attributeId?: string;
}

export function getObservedTime(find: Pick<Find, 'observedAt' | 'utcOffsetMinutes'>): LocalTime {
  return { timestampMs: find.observedAt, utcOffsetMinutes: find.utcOffsetMinutes };
}

export function isActiveExcursion({ startedAt, endedAt }: Excursion): boolean {
  return startedAt !== null && endedAt === null;
}

/** A find for an earlier day is being entered afterwards, and so somewhere else. */
export function isRetrospectiveEntry(excursion: Excursion, nowMs: number): boolean {
  return !isActiveExcursion(excursion) && excursion.date < toCalendarDate(getDeviceTime(nowMs));
}

export function createFindDraft(
  findId: string,
  excursion: Excursion,
  prefill: FindPrefill,
  nowMs: number,
): FindDraft {
  const now = getDeviceTime(nowMs);
  return {
    findId,
    excursionId: excursion.id,
    templateId: excursion.templateId,
    identification: prefill.identification ?? null,
    position: prefill.coordinates ? toManualPosition(prefill.coordinates) : NO_POSITION,
    observedTime: isRetrospectiveEntry(excursion, nowMs)
      ? setWallClock(now, excursion.date + toWallClock(now).slice(excursion.date.length))
      : now,
    countText: String(prefill.count ?? ''),
    values: {},
    ownAttributes: [],
    lockStates: {},
    notes: '',
  };
}

export function toFindDraft(find: Find, ownAttributes: AttributeDefinition[]): FindDraft {
  const { lat, lon, accuracyM, altitudeM, altitudeDatum, positionSource } = find;
  return {
    findId: find.id,
    excursionId: find.excursionId,
    templateId: find.templateId,
    identification: pickIdentification(find),
    position: { lat, lon, accuracyM, altitudeM, altitudeDatum, positionSource },
    observedTime: getObservedTime(find),
    countText: String(find.count ?? ''),
    values: find.values,
    ownAttributes,
    lockStates: {},
    notes: find.notes,
  };
}

/** Returns null for empty text, and undefined if `text` is no integer from 0 to `MAX_COUNT`. */
export function parseCount(text: string): number | null | undefined {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^\d+$/.test(trimmedText) && Number(trimmedText) <= MAX_COUNT
    ? Number(trimmedText)
    : undefined;
}

export function getValueContext(savedFind: Find | null, isAbsence: boolean): ValueContext {
  return { savedValues: savedFind?.values ?? null, isAbsence, wasAbsence: savedFind?.count === 0 };
}

/** Validates `draft` and converts it. `savedFind` is the find that it edits, if any. */
export function toFind(
  draft: FindDraft,
  savedFind: Find | null,
  nowMs: number,
  templateAttributes: readonly Attribute[],
): { find: Find } | { errors: FindDraftErrors } {
  const { identification } = draft;
  const count = parseCount(draft.countText);
  if (!identification || count === undefined) return { errors: {} };
  const attributes = listFormAttributes(templateAttributes, draft.ownAttributes);
  const context = getValueContext(savedFind, count === 0);
  const attributeId = findInvalidAttributeId(attributes, draft.values, context);
  if (attributeId) return { errors: { attributeId } };
  // A stored draft can hold an input for an attribute that has been deleted since.
  const hiddenAttributes = templateAttributes.filter(
    (attribute) =>
      !attributes.includes(attribute) &&
      !validateInput(attribute, draft.values[attribute.id], context),
  );
  return {
    find: {
      id: draft.findId,
      excursionId: draft.excursionId,
      templateId: draft.templateId,
      ...pickIdentification(identification),
      ...draft.position,
      observedAt: draft.observedTime.timestampMs,
      utcOffsetMinutes: draft.observedTime.utcOffsetMinutes,
      count,
      values: toAttributeValues(
        [...attributes, ...hiddenAttributes],
        draft.values,
        context.savedValues,
      ),
      notes: draft.notes.trim(),
      createdAt: savedFind?.createdAt ?? nowMs,
      updatedAt: nowMs,
    },
  };
}
