import { v5 as deriveUuid } from 'uuid';
import { hasAttributeValues } from '~/db/attributes';
import { getLocalRecords } from '~/db/backup';
import type { SqlReader } from '~/db/connection';
import { getValueSignature, selectNewer } from '~/lib/backup/mergeRules';
import type { Attribute, Find } from '~/lib/entities';
import type { BackupArchive } from './backupArchive';

/** Never change it: restoring a backup again must derive the same IDs. */
const COPY_ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-2b7e51d4a0c8';

/** The ID under which a restored attribute is stored, by its ID in the backup. */
export type AttributeCopyIds = Map<string, string>;

/**
 * Finds the attributes whose template, key, type or unit differs between this phone and the backup.
 * Merging those would change what the values mean, such as 30 cm into 30 m, so the restored one is
 * stored as a copy. Within one template, an older version without values needs no copy.
 */
export async function findAttributeConflicts(
  reader: SqlReader,
  archive: BackupArchive,
): Promise<AttributeCopyIds> {
  const conflicts = new Set<Attribute>();
  const olderAttributes: Attribute[] = [];

  await archive.readRecords('attributes', async (attributes) => {
    const localAttributes = await getLocalRecords(reader, 'attributes', attributes);
    for (const restored of attributes) {
      const local = localAttributes.get(restored.id);
      if (!local || getValueSignature(local) === getValueSignature(restored)) continue;
      const isSameTemplate = local.templateId !== null && local.templateId === restored.templateId;
      if (!isSameTemplate) conflicts.add(restored);
      else if (selectNewer(local, restored) === local) olderAttributes.push(restored);
      else if (await hasAttributeValues(reader, local.id)) conflicts.add(restored);
    }
  });

  if (olderAttributes.length > 0) {
    await archive.readRecords('finds', async (finds) => {
      for (const attribute of olderAttributes) {
        if (finds.some(({ values }) => attribute.id in values)) conflicts.add(attribute);
      }
    });
  }

  return new Map(
    [...conflicts].map((attribute) => [
      attribute.id,
      deriveUuid(attribute.id + getValueSignature(attribute), COPY_ID_NAMESPACE),
    ]),
  );
}

export function replaceAttributeId(attribute: Attribute, copyIds: AttributeCopyIds): Attribute {
  return { ...attribute, id: copyIds.get(attribute.id) ?? attribute.id };
}

export function replaceValueIds(find: Find, copyIds: AttributeCopyIds): Find {
  if (copyIds.size === 0) return find;
  const entries = Object.entries(find.values).map(([id, value]) => [copyIds.get(id) ?? id, value]);
  return { ...find, values: Object.fromEntries(entries) };
}
