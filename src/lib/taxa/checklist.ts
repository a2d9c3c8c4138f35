import type { TFunction } from 'i18next';
import { ORGANISM_GROUPS, type OrganismGroup } from '../entities';

/** In order of precedence where databases disagree. A section is part of the world checklist. */
export const DATABASE_KINDS = ['imported', 'regional', 'world', 'section'] as const;

export type DatabaseKind = (typeof DATABASE_KINDS)[number];

export const WORLD_DATABASE_ID = 'world';

export const REGIONAL_DATABASE_IDS = [
  'germansl-vascular-plants',
  'germansl-bryophytes',
  'germansl-lichens',
  'germansl-algae',
] as const;

/** The ID of a section is its organism group. */
const BUNDLED_DATABASE_IDS = [
  WORLD_DATABASE_ID,
  ...REGIONAL_DATABASE_IDS,
  ...ORGANISM_GROUPS,
] as const;

export interface TaxonDatabase {
  id: string;
  name: string;
  kind: DatabaseKind;
  builtIn: boolean;
  version: string;
  recordCount: number;
  importedAt: number | null;
}

/** One row of a checklist: an accepted name or a synonym. Unknown text is the empty string. */
export interface ChecklistName {
  /** Without the author. */
  scientificName: string;
  author: string;
  /** Lowercase English, such as `species`. */
  rank: string;
  family: string;
  /** Scientific name of the kingdom, such as `Animalia`. */
  kingdom: string;
  organismGroup: OrganismGroup | null;
  /** Empty unless this name is a synonym. The accepted name need not have a row of its own. */
  acceptedName: string;
  vernacularDe: string;
  vernacularEn: string;
  /** The source's status is `misapplied`. An author such as `auct.` has the same effect. */
  isMisapplied?: boolean;
  /** Ranks a synonym higher because its accepted taxon has a vernacular name. */
  hasAcceptedVernacular?: boolean;
}

/** Returns the translated name of a bundled database, or the user's name of an imported one. */
export function getDatabaseName(
  database: Pick<TaxonDatabase, 'id' | 'name'>,
  t: TFunction,
): string {
  const bundledId = BUNDLED_DATABASE_IDS.find((id) => id === database.id);
  return bundledId ? t(`databaseNames.${bundledId}`) : database.name;
}
