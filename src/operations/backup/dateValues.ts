import { assertIntact } from '~/lib/backup/backupError';
import { isDateText } from '~/lib/backup/fieldRules';
import type { Find } from '~/lib/entities';
import type { BackupArchive } from './backupArchive';

export async function readDateAttributeIds(archive: BackupArchive): Promise<Set<string>> {
  const ids = new Set<string>();
  await archive.readRecords('attributes', async (attributes) => {
    for (const { id, type } of attributes) if (type === 'date') ids.add(id);
  });
  return ids;
}

/** Refuses a date value that no screen could format. A find alone does not tell its value types. */
export function assertDateValues(find: Find, dateAttributeIds: ReadonlySet<string>): void {
  for (const [id, value] of Object.entries(find.values)) {
    if (!dateAttributeIds.has(id)) continue;
    assertIntact(isDateText(value), `find ${find.id} has date value ${value}, expected YYYY-MM-DD`);
  }
}
