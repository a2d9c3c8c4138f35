/**
 * Each rule returns the record to store, given the `local` one (undefined if this phone lacks it)
 * and the `restored` one. It returns `local` itself if nothing changes.
 */
import {
  type Attribute,
  BASIC_TEMPLATE_ID,
  type Excursion,
  type Photo,
  type Series,
  type Template,
} from '../entities';
import { isActiveExcursion } from '../finds/findDraft';
import type { PhotoRecord } from './backupRecords';

export function selectNewer<Entity extends { updatedAt: number }>(
  local: Entity | undefined,
  restored: Entity,
): Entity {
  return local && local.updatedAt >= restored.updatedAt ? local : restored;
}

/**
 * Like `selectNewer`, but also restores a link that was cleared when its target was deleted, which
 * leaves `updatedAt` unchanged.
 */
function selectNewerOrLinked<Entity extends { updatedAt: number }>(
  local: Entity | undefined,
  restored: Entity,
  linkField: keyof Entity,
): Entity {
  const hasLostLink =
    local?.updatedAt === restored.updatedAt &&
    local[linkField] === null &&
    restored[linkField] !== null;
  return hasLostLink ? restored : selectNewer(local, restored);
}

/** A deletion on another phone deletes nothing here, and the version never decreases. */
export function mergeTemplate(local: Template | undefined, restored: Template): Template {
  if (selectNewer(local, restored) === local) return local;
  return {
    ...restored,
    builtIn: restored.id === BASIC_TEMPLATE_ID,
    version: Math.max(restored.version, local?.version ?? 0),
    deletedAt: local?.deletedAt === null ? null : restored.deletedAt,
  };
}

/** An excursion that is active here stays active. Any other active one ends at `startedAt`. */
export function mergeExcursion(local: Excursion | undefined, restored: Excursion): Excursion {
  if (selectNewerOrLinked(local, restored, 'siteId') === local) return local;
  if (local && isActiveExcursion(local)) {
    return { ...restored, startedAt: local.startedAt, endedAt: null };
  }
  return { ...restored, endedAt: restored.endedAt ?? restored.startedAt };
}

export function mergeSeries(local: Series | undefined, restored: Series): Series {
  return selectNewerOrLinked(local, restored, 'findId');
}

/** `fileUri` is where this phone keeps the photo's file. It applies to the older record too. */
export function mergePhoto(local: Photo | undefined, record: PhotoRecord, fileUri: string): Photo {
  const draftFindId = record.findId === null ? (local?.draftFindId ?? null) : null;
  const photo = selectNewerOrLinked(local, { ...record, fileUri, draftFindId }, 'findId');
  return photo.fileUri === fileUri ? photo : { ...photo, fileUri };
}

/** Returns the parts of `attribute` that give its recorded values their meaning, as one string. */
export function getValueSignature({ templateId, key, type, unit }: Attribute): string {
  return JSON.stringify([templateId, key, type, unit]);
}
