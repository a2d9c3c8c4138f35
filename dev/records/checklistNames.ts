import type { Database } from '~/db/connection';
import { createTaxonWriter } from '~/db/taxa/taxonWriter';
import type { ChecklistName, TaxonDatabase } from '~/lib/taxa/checklist';

export function buildChecklistName(
  scientificName: string,
  overrides: Partial<ChecklistName> = {},
): ChecklistName {
  return {
    scientificName,
    author: '',
    rank: 'species',
    family: '',
    kingdom: '',
    organismGroup: null,
    acceptedName: '',
    vernacularDe: '',
    vernacularEn: '',
    ...overrides,
  };
}

/** Writes `names` as one complete database whose name is its ID. */
export async function writeChecklist(
  database: Database,
  { id, kind }: Pick<TaxonDatabase, 'id' | 'kind'>,
  names: readonly ChecklistName[],
): Promise<void> {
  const writer = await createTaxonWriter(database, {
    id,
    kind,
    name: id,
    version: '1',
    importedAt: null,
  });
  await writer.addNames(names);
  await writer.completeDatabase();
}
