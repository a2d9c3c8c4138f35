import {
  endAtLastFind,
  type RecordMerger,
  storeMergedRecords,
  undeleteAttributes,
} from '~/db/backup';
import type { Transaction } from '~/db/connection';
import { type BackupOptions, startStage } from '~/lib/backup/backupProgress';
import { type BackupRecords, type RecordType, sumRecordCounts } from '~/lib/backup/backupRecords';
import {
  mergeExcursion,
  mergePhoto,
  mergeSeries,
  mergeTemplate,
  selectNewer,
} from '~/lib/backup/mergeRules';
import type { Excursion } from '~/lib/entities';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import {
  type AttributeCopyIds,
  findAttributeConflicts,
  replaceAttributeId,
  replaceValueIds,
} from './attributeConflicts';
import type { BackupArchive } from './backupArchive';
import { assertDateValues, readDateAttributeIds } from './dateValues';
import type { RestorePlan } from './restorePlan';

interface MergeContext {
  transaction: Transaction;
  archive: BackupArchive;
  copyIds: AttributeCopyIds;
  addProgress(recordCount: number): void;
}

function mergeType<Type extends RecordType>(
  { transaction, archive, addProgress }: MergeContext,
  type: Type,
  mergeRecord: RecordMerger<Type>,
  prepareRecord = (record: BackupRecords[Type]): BackupRecords[Type] => record,
): Promise<void> {
  return archive.readRecords(type, async (records) => {
    await storeMergedRecords(transaction, type, records.map(prepareRecord), mergeRecord);
    addProgress(records.length);
  });
}

async function mergeFinds(context: MergeContext): Promise<void> {
  const dateAttributeIds = await readDateAttributeIds(context.archive);
  await mergeType(context, 'finds', selectNewer, (find) => {
    assertDateValues(find, dateAttributeIds);
    return replaceValueIds(find, context.copyIds);
  });
}

/** An excursion that was active during the backup ends with its last find. */
async function mergeExcursionsAndFinds(context: MergeContext): Promise<void> {
  const activeExcursions: Excursion[] = [];
  await mergeType(context, 'excursions', (local, restored) => {
    if (isActiveExcursion(restored)) activeExcursions.push(restored);
    return mergeExcursion(local, restored);
  });
  await mergeFinds(context);
  for (const excursion of activeExcursions) await endAtLastFind(context.transaction, excursion);
}

/**
 * A form shows each key once. Every changed attribute is therefore stored as deleted, and then
 * undeleted where its key is free, the ones that this phone showed first. One that stays deleted
 * keeps its values, and exports them.
 */
async function mergeAttributes(context: MergeContext): Promise<void> {
  const localVisibleIds: string[] = [];
  const restoredVisibleIds: string[] = [];
  const mergeAttribute: RecordMerger<'attributes'> = (local, restored) => {
    if (selectNewer(local, restored) === local) return local;
    if (local?.deletedAt === null) localVisibleIds.push(restored.id);
    else if (restored.deletedAt === null) restoredVisibleIds.push(restored.id);
    return { ...restored, deletedAt: restored.deletedAt ?? restored.updatedAt };
  };
  await mergeType(context, 'attributes', mergeAttribute, (attribute) =>
    replaceAttributeId(attribute, context.copyIds),
  );
  await undeleteAttributes(context.transaction, localVisibleIds);
  await undeleteAttributes(context.transaction, restoredVisibleIds);
}

function mergePhotos(context: MergeContext, { photoFilesById }: RestorePlan): Promise<void> {
  return mergeType(context, 'photos', (local, restored) => {
    const file = photoFilesById.get(restored.id);
    if (!file) throw new Error(`the restore plan has no file for photo ${restored.id}`);
    return mergePhoto(local, restored, file.relativePath);
  });
}

/** Merges every record of `archive` by ID, parents before their children. */
export async function mergeRecords(
  transaction: Transaction,
  archive: BackupArchive,
  plan: RestorePlan,
  onProgress: BackupOptions['onProgress'],
): Promise<void> {
  const context: MergeContext = {
    transaction,
    archive,
    addProgress: startStage('records', sumRecordCounts(archive.manifest.recordCounts), onProgress),
    copyIds: await findAttributeConflicts(transaction, archive),
  };
  await mergeType(context, 'templates', mergeTemplate);
  await mergeType(context, 'sites', selectNewer);
  await mergeExcursionsAndFinds(context);
  await mergeAttributes(context);
  await mergePhotos(context, plan);
  await mergeType(context, 'series', mergeSeries);
  await mergeType(context, 'measurements', selectNewer);
}
