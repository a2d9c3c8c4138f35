import type { ChecklistName } from '~/lib/taxa/checklist';
import { getNameKey } from '~/lib/taxa/nameKeys';
import { readTable } from './coldpArchive';
import { readUsageRows } from './usageRows';

export type VernacularNames = Partial<Pick<ChecklistName, 'vernacularDe' | 'vernacularEn'>>;

const VERNACULAR_COLUMNS = ['taxonID', 'name', 'language', 'preferred'] as const;

const LANGUAGE_FIELDS = new Map<string, keyof VernacularNames>([
  ['deu', 'vernacularDe'],
  ['eng', 'vernacularEn'],
]);

export function getTaxonKey({
  scientificName,
  kingdom,
}: Pick<ChecklistName, 'scientificName' | 'kingdom'>): string {
  return `${kingdom}:${getNameKey(scientificName)}`;
}

/** Reads each taxon's preferred, or else first, name per language, by taxon ID. */
export async function readVernacularsById(
  archivePath: string,
): Promise<Map<string, VernacularNames>> {
  const namesById = new Map<string, VernacularNames>();
  for await (const rows of readTable(archivePath, 'VernacularName.tsv', VERNACULAR_COLUMNS)) {
    for (const { taxonID, name, language, preferred } of rows) {
      const field = LANGUAGE_FIELDS.get(language);
      const names = namesById.get(taxonID);
      if (field && name && (preferred === 'true' || !names?.[field])) {
        namesById.set(taxonID, { ...names, [field]: name });
      }
    }
  }
  return namesById;
}

/** Reads the same names by `getTaxonKey`, to carry them over to an archive with other IDs. */
export async function readVernacularsByTaxon(
  archivePath: string,
): Promise<Map<string, VernacularNames>> {
  const namesById = await readVernacularsById(archivePath);
  const namesByTaxon = new Map<string, VernacularNames>();
  for await (const rows of readUsageRows(archivePath)) {
    for (const row of rows) {
      const names = namesById.get(row.ID);
      if (names) namesByTaxon.set(getTaxonKey(row), names);
    }
  }
  return namesByTaxon;
}
