import type { Coordinates, Identification, Template } from '~/lib/entities';
import type { FindMarker, MapMarker, SiteMarker } from '~/lib/map/markers';
import type { SqlReader } from './connection';

/** A null field does not restrict the finds. */
export interface MapFilter {
  excursionId: string | null;
  species: Pick<Identification, 'scientificName' | 'kingdom'> | null;
}

export interface LegendEntry extends Pick<Template, 'id' | 'name'> {
  colorIndex: number;
  markerCount: number;
}

export interface MapContent {
  filter: MapFilter;
  /** Sites come first, so that a cluster with a site is drawn at that site. */
  markers: MapMarker[];
  /** The templates of the finds among `markers`. */
  legendEntries: LegendEntry[];
  /** Finds that match `filter` but have no position. */
  omittedFindCount: number;
}

interface TemplateRow extends LegendEntry {
  omittedFindCount: number;
  findsJson: string;
}

type FindTuple = [id: string, latUnits: number, lonUnits: number, isAbsence: 0 | 1];

/** A unit is about 1 cm. SQLite formats an integer several times faster than a real number. */
const UNITS_PER_DEGREE = 10_000_000;

const FIND_TUPLE_SQL = `json_array(finds.id, CAST(round(lat * ${UNITS_PER_DEGREE}) AS INTEGER),
  CAST(round(lon * ${UNITS_PER_DEGREE}) AS INTEGER), count IS 0)`;

/** Returns one JSON text per template, since a row per find is several times slower to transfer. */
function listTemplateRows(
  reader: SqlReader,
  { excursionId, species }: MapFilter,
): Promise<TemplateRow[]> {
  const requiredValues = {
    ...(excursionId !== null && { excursionId }),
    ...(species && { scientificName: species.scientificName, kingdom: species.kingdom }),
  };
  const conditions = Object.keys(requiredValues).map((column) => `${column} = ?`);
  // The colour ignores the filter, so that a template looks the same on every map.
  // CROSS JOIN makes `templates` the outer loop, so that grouping needs no sort.
  return reader.getRows(
    `SELECT templates.id, name, count(lat) AS markerCount, count(*) - count(lat) AS omittedFindCount,
       json_group_array(${FIND_TUPLE_SQL}) FILTER (WHERE lat IS NOT NULL) AS findsJson,
       (SELECT count(*) FROM templates AS earlier WHERE earlier.rowid < templates.rowid
          AND EXISTS (SELECT 1 FROM finds WHERE templateId = earlier.id)) AS colorIndex
     FROM templates CROSS JOIN finds ON templateId = templates.id
     WHERE ${conditions.join(' AND ') || 'TRUE'}
     GROUP BY templates.rowid ORDER BY templates.rowid`,
    Object.values(requiredValues),
  );
}

function parseFindMarkers({ findsJson, colorIndex }: TemplateRow): FindMarker[] {
  const tuples: FindTuple[] = JSON.parse(findsJson);
  return tuples.map(([id, latUnits, lonUnits, isAbsence]) => ({
    id,
    kind: isAbsence ? 'absence' : 'presence',
    lat: latUnits / UNITS_PER_DEGREE,
    lon: lonUnits / UNITS_PER_DEGREE,
    colorIndex,
  }));
}

function listSiteMarkers(reader: SqlReader, excursionId: string | null): Promise<SiteMarker[]> {
  return reader.getRows(
    `SELECT id, 'site' AS kind, lat, lon FROM sites
     WHERE lat IS NOT NULL AND (?1 IS NULL OR id = (SELECT siteId FROM excursions WHERE id = ?1))`,
    [excursionId],
  );
}

/** An excursion's map has only its own site, and a species' map has none. */
export async function loadMapContent(reader: SqlReader, filter: MapFilter): Promise<MapContent> {
  const rows = await listTemplateRows(reader, filter);
  const siteMarkers: MapMarker[] = filter.species
    ? []
    : await listSiteMarkers(reader, filter.excursionId);
  return {
    filter,
    markers: siteMarkers.concat(...rows.map(parseFindMarkers)),
    legendEntries: rows
      .filter(({ markerCount }) => markerCount > 0)
      .map(({ id, name, colorIndex, markerCount }) => ({ id, name, colorIndex, markerCount })),
    omittedFindCount: rows.reduce((sum, row) => sum + row.omittedFindCount, 0),
  };
}

/** Returns the position of the most recently stored find that has one. */
export function getLatestFindCoordinates(reader: SqlReader): Promise<Coordinates | null> {
  return reader.getFirstRow(
    'SELECT lat, lon FROM finds WHERE lat IS NOT NULL ORDER BY rowid DESC LIMIT 1',
  );
}
