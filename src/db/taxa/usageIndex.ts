import type { ChecklistName } from '~/lib/taxa/checklist';
import { getNameKey } from '~/lib/taxa/nameKeys';
import {
  isMisappliedAuthor,
  type NameUsage,
  reconcileUsages,
  type UsageIndex,
} from '~/lib/taxa/nameUsages';
import { getBasePriority, TERM_KINDS } from '~/lib/taxa/searchTerms';
import { JOIN_TERM_NAMES, type SearchScope } from './searchScope';

/** A name, then its accepted name in the world checklist, a German list and an imported list. */
const MAX_LOOKUP_COUNT = 4;

interface UsageRow extends Omit<ChecklistName, 'isMisapplied'> {
  nameKey: string;
  segmentId: number;
  isMisapplied: number;
}

async function listUsages(
  { reader, segments, organismGroup }: SearchScope,
  nameKeys: readonly string[],
): Promise<NameUsage[]> {
  if (segments.length === 0) return [];
  // DISTINCT, because a list of observations can repeat one name thousands of times.
  const rows = await reader.getRows<UsageRow>(
    `SELECT DISTINCT term AS nameKey, terms.segmentId, scientificName, author, acceptedName,
       isMisapplied, vernacularDe, vernacularEn, rank, family, kingdom, organismGroup
     FROM json_each(?) AS lookup
     CROSS JOIN terms ON terms.segmentId IN (${segments.map(({ id }) => id).join()})
       AND kind = ${TERM_KINDS.scientificName}
       AND priority = lookup.value ->> 0 AND term = lookup.value ->> 1
     ${JOIN_TERM_NAMES}`,
    [JSON.stringify(nameKeys.map((nameKey) => [getBasePriority(nameKey), nameKey]))],
  );
  return segments.flatMap(({ id, databaseId, precedence, isSelected }) =>
    rows
      .filter((row) => row.segmentId === id)
      .map((row) => ({
        ...row,
        isMisapplied: row.isMisapplied === 1 || isMisappliedAuthor(row.author),
        databaseId,
        precedence,
        isSelected: isSelected && (!organismGroup || row.organismGroup === organismGroup),
      })),
  );
}

/** Loads what every database states about `nameKeys` and about their accepted names. */
export async function loadUsageIndex(
  scopes: readonly SearchScope[],
  nameKeys: readonly string[],
): Promise<UsageIndex> {
  const index = new Map<string, NameUsage[]>();
  let pendingKeys = nameKeys;
  for (let count = 0; count < MAX_LOOKUP_COUNT && pendingKeys.length > 0; count += 1) {
    const usages = (
      await Promise.all(scopes.map((scope) => listUsages(scope, pendingKeys)))
    ).flat();
    for (const nameKey of pendingKeys) {
      index.set(nameKey, reconcileUsages(usages.filter((usage) => usage.nameKey === nameKey)));
    }
    pendingKeys = usages
      .filter((usage) => usage.acceptedName)
      .map((usage) => getNameKey(usage.acceptedName))
      .filter((nameKey) => !index.has(nameKey));
  }
  return index;
}
