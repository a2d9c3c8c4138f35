import type { ChecklistName } from '~/lib/taxa/checklist';
import { SENSE_QUALIFIER_PATTERN } from '~/lib/taxa/nameKeys';
import { getOrganismGroup } from './organismGroups';
import {
  getClassification,
  listLineage,
  readParentRows,
  readUsageRows,
  type UsageRow,
} from './usageRows';
import { getTaxonKey, readVernacularsById, type VernacularNames } from './vernacularNames';

const ACCEPTED_STATUSES = new Set(['accepted', 'provisionally accepted']);
const SYNONYM_STATUSES = new Set(['synonym', 'ambiguous synonym', 'misapplied']);

export interface ChecklistOptions {
  /** Replace the archive's own vernacular names. The keys come from `getTaxonKey`. */
  vernacularOverrides?: Map<string, VernacularNames>;
  onRowSkipped(reason: string): void;
}

/**
 * GermanSL lists some species only as `Carex flava s. str.`. The qualifier moves to the author,
 * so that finds count as one species whichever database named them.
 */
function getCitation(row: UsageRow): Pick<ChecklistName, 'scientificName' | 'author'> {
  const { scientificName, authorship, status, rank } = row;
  const qualifier =
    ACCEPTED_STATUSES.has(status) &&
    rank !== 'aggregate' &&
    SENSE_QUALIFIER_PATTERN.exec(scientificName);
  if (!qualifier) return { scientificName, author: authorship };
  return {
    scientificName: scientificName.slice(0, qualifier.index),
    author: (authorship + qualifier[0]).trim(),
  };
}

function getSkipReason(row: UsageRow, acceptedRow: UsageRow | undefined): string | null {
  if (!row.scientificName) return 'empty scientificName';
  if (ACCEPTED_STATUSES.has(row.status)) return null;
  if (!SYNONYM_STATUSES.has(row.status)) return `status "${row.status}"`;
  return acceptedRow?.scientificName ? null : 'synonym without an accepted taxon';
}

/** Streams the names of a ColDP archive in batches. */
export async function* readChecklist(
  archivePath: string,
  { vernacularOverrides, onRowSkipped }: ChecklistOptions,
): AsyncGenerator<ChecklistName[]> {
  const vernacularsById = await readVernacularsById(archivePath);
  const parentRows = await readParentRows(archivePath);

  function getVernaculars(row: UsageRow, kingdom: string): Required<VernacularNames> {
    const { ID, scientificName, status } = row;
    const overrides = status === 'misapplied' ? undefined : vernacularOverrides;
    return {
      vernacularDe: '',
      vernacularEn: '',
      ...vernacularsById.get(ID),
      ...overrides?.get(getTaxonKey({ scientificName, kingdom })),
    };
  }

  function convertRow(row: UsageRow): ChecklistName[] {
    const lineage = listLineage(row, parentRows);
    const taxonRows = lineage.filter(({ status }) => !SYNONYM_STATUSES.has(status));
    const acceptedRow = taxonRows[0] === row ? undefined : taxonRows[0];
    const skipReason = getSkipReason(row, acceptedRow);
    if (skipReason) {
      onRowSkipped(skipReason);
      return [];
    }
    const classification = getClassification(taxonRows);
    const { family, kingdom } = classification;
    const { scientificName, author } = getCitation(row);
    const { vernacularDe, vernacularEn } = getVernaculars(row, kingdom);
    return [
      {
        scientificName,
        author,
        rank: row.rank === 'aggregate' ? 'species aggregate' : row.rank,
        family,
        kingdom,
        organismGroup: getOrganismGroup(classification),
        acceptedName: acceptedRow ? getCitation(acceptedRow).scientificName : '',
        vernacularDe,
        vernacularEn,
        isMisapplied: row.status === 'misapplied',
        hasAcceptedVernacular:
          acceptedRow && Object.values(getVernaculars(acceptedRow, kingdom)).some(Boolean),
      },
    ];
  }

  for await (const rows of readUsageRows(archivePath)) yield rows.flatMap(convertRow);
}
