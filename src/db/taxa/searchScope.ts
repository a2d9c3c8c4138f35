import { ORGANISM_GROUPS, type OrganismGroup } from '~/lib/entities';
import { DATABASE_KINDS, type DatabaseKind, WORLD_DATABASE_ID } from '~/lib/taxa/checklist';
import type { SqlReader } from '../connection';
import type { TaxonStorage } from './schema';

export interface Segment {
  id: number;
  databaseId: string;
  /** Equal within a database. The lowest number prevails. */
  precedence: number;
  isSelected: boolean;
}

/** The segments of one file, and the part of them that the user selected. */
export interface SearchScope {
  reader: SqlReader;
  segments: Segment[];
  organismGroup: OrganismGroup | null;
}

interface SegmentRow {
  id: number;
  databaseId: string;
  kind: DatabaseKind;
}

/** Lists the segments in order of precedence: by kind, then the newest import first. */
async function listSegmentRows(reader: SqlReader): Promise<SegmentRow[]> {
  const rows = await reader.getRows<SegmentRow>(
    `SELECT segments.id, databaseId, kind
     FROM segments JOIN taxonDatabases ON taxonDatabases.id = databaseId
     WHERE isComplete ORDER BY taxonDatabases.rowid DESC`,
  );
  return rows.sort(
    (first, second) => DATABASE_KINDS.indexOf(first.kind) - DATABASE_KINDS.indexOf(second.kind),
  );
}

/** Returns the scope of `imported.db`, then of `reference.db`. A null `databaseId` selects all. */
export async function loadSearchScopes(
  storage: TaxonStorage,
  databaseId: string | null,
): Promise<SearchScope[]> {
  const organismGroup = ORGANISM_GROUPS.find((group) => group === databaseId) ?? null;
  const selectedId = organismGroup ? WORLD_DATABASE_ID : databaseId;
  const orderedIds: string[] = [];
  const scopes: SearchScope[] = [];
  for (const reader of [storage.imported, storage.reference]) {
    const rows = await listSegmentRows(reader);
    orderedIds.push(...rows.map((row) => row.databaseId));
    const segments = rows.map((row) => ({
      ...row,
      precedence: orderedIds.indexOf(row.databaseId),
      isSelected: selectedId === null || row.databaseId === selectedId,
    }));
    scopes.push({ reader, segments, organismGroup });
  }
  return scopes;
}

/** Joins the name and the classification to each row of a table or subquery named `terms`. */
export const JOIN_TERM_NAMES = `
  CROSS JOIN names ON names.segmentId = terms.segmentId AND names.id = terms.nameId
  CROSS JOIN classifications
    ON classifications.segmentId = terms.segmentId AND classifications.id = classificationId`;
