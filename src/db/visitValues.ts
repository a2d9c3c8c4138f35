import type { Attribute, Identification } from '~/lib/entities';
import { getSpeciesKey } from '~/lib/taxa/identification';
import type { SqlReader } from './connection';
import { selectEntities } from './table';
import { ATTRIBUTES } from './tables';

type Species = Pick<Identification, 'scientificName' | 'kingdom'>;

/** Two templates may use one key with different units, so each value carries its own. */
interface OccurrenceValue {
  value: string | number;
  unit: string | null;
}

/** Lists the current attributes of the templates of a site's visits, the newest visit's first. */
export function listVisitAttributes(reader: SqlReader, siteId: string): Promise<Attribute[]> {
  return selectEntities(
    reader,
    ATTRIBUTES,
    `SELECT attributes.* FROM excursions CROSS JOIN attributes USING (templateId)
     WHERE siteId = ? AND deletedAt IS NULL
     GROUP BY attributes.id ORDER BY max(date) DESC, "order"`,
    [siteId],
  );
}

export function getOccurrenceKey(visitId: string, species: Species): string {
  return `${visitId}:${getSpeciesKey(species)}`;
}

/**
 * Maps each `getOccurrenceKey` of `visitIds` to the values of `attributeKey` in its finds, oldest
 * first. Absences are left out. A null `attributeKey` gives an empty map.
 */
export async function getOccurrenceValues(
  reader: SqlReader,
  visitIds: readonly string[],
  attributeKey: string | null,
): Promise<Map<string, OccurrenceValue[]>> {
  if (attributeKey === null) return new Map();
  const rows = await reader.getRows<Species & { excursionId: string; valuesJson: string }>(
    `SELECT excursionId, scientificName, kingdom,
       json_group_array(json_object('value', entry.value, 'unit', unit) ORDER BY observedAt)
         AS valuesJson
     FROM json_each(?1) AS visit
     CROSS JOIN finds ON excursionId = visit.value AND count IS NOT 0
     CROSS JOIN json_each(finds."values") AS entry
     CROSS JOIN attributes ON attributes.id = entry.key
     WHERE attributes.key = ?2 AND attributes.type IN ('choice', 'number', 'integer')
     GROUP BY excursionId, scientificName, kingdom`,
    [JSON.stringify(visitIds), attributeKey],
  );
  return new Map(
    rows.map((row) => [getOccurrenceKey(row.excursionId, row), JSON.parse(row.valuesJson)]),
  );
}
