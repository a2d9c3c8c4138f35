import { createDatabase } from '~/db/connection';
import { openImportedDatabase, TAXA_SCHEMA, type TaxonStorage } from '~/db/taxa/schema';
import { type ChecklistName, WORLD_DATABASE_ID } from '~/lib/taxa/checklist';
import type { ReferenceDatabaseService } from '~/services/referenceDatabase';
import type { SqliteConnection } from '~/services/sqlite';
import { openNodeConnection } from '../node/sqlite';
import { buildChecklistName, writeChecklist } from '../records/checklistNames';
import { registerCleanup } from './cleanupAfterEach';

type NameBuilder = (scientificName: string, overrides?: Partial<ChecklistName>) => ChecklistName;

const buildPlant: NameBuilder = (name, overrides) =>
  buildChecklistName(name, { kingdom: 'Plantae', ...overrides });
const buildAnimal: NameBuilder = (name, overrides) =>
  buildChecklistName(name, { kingdom: 'Animalia', ...overrides });
const buildBird: NameBuilder = (name, overrides) =>
  buildAnimal(name, { organismGroup: 'birds', ...overrides });

const WORLD_NAMES = [
  buildPlant('Allium senescens', { author: 'L.' }),
  buildPlant('Anemone pulsatilla', { vernacularEn: 'pasqueflower' }),
  buildPlant('Anemone punica', { acceptedName: 'Anemone pulsatilla' }),
  buildPlant('Bellis perennis', { author: 'L.', family: 'Asteraceae', vernacularEn: 'daisy' }),
  buildPlant('Capsella bursa-pastoris'),
  buildPlant('Isoetes', { rank: 'genus' }),
  buildPlant('Mentha × piperita'),
  buildPlant('Oenanthe', { rank: 'genus', family: 'Apiaceae', vernacularDe: 'Wasserfenchel' }),
  buildPlant('Pulsatilla vulgaris', { acceptedName: 'Anemone pulsatilla' }),
  buildPlant('Xanthium', { rank: 'genus' }),
  buildAnimal('Aglais urticae', { organismGroup: 'butterflies', vernacularDe: 'Kleiner Fuchs' }),
  buildAnimal('Belba perplexa'),
  buildAnimal('Thymallus thymallus', { organismGroup: 'fishes', vernacularDe: 'Äsche' }),
  buildBird('Ciconia ciconia', { vernacularDe: 'Weißstorch', vernacularEn: 'White Stork' }),
  buildBird('Cyanistes caeruleus', { family: 'Paridae', vernacularDe: 'Blaumeise' }),
  buildBird('Oenanthe', { rank: 'genus', family: 'Muscicapidae' }),
  buildBird('Parus caeruleus', { acceptedName: 'Cyanistes caeruleus' }),
];

const GERMAN_NAMES = [
  buildPlant('Achillea millefolium'),
  buildPlant('Achillea millefolium agg.', { rank: 'species aggregate' }),
  buildPlant('Achillea millefolium subsp. sudetica', {
    rank: 'subspecies',
    vernacularDe: 'Sudeten-Schafgarbe',
  }),
  buildPlant('Allium lusitanicum'),
  buildPlant('Allium senescens', { author: 'auct.', acceptedName: 'Allium lusitanicum' }),
  buildPlant('Alnus incana', { vernacularDe: 'Grau-Erle' }),
  buildPlant('Anemone pulsatilla', { acceptedName: 'Pulsatilla vulgaris' }),
  buildPlant('Bellis perennis', { author: 'L.', vernacularDe: 'Gänseblümchen' }),
  buildPlant('Mentha piperita'),
  buildPlant('Pulsatilla vulgaris'),
];

async function openMemoryConnection(): Promise<SqliteConnection> {
  const connection = openNodeConnection(':memory:');
  registerCleanup(() => connection.close());
  return connection;
}

/** A few names in memory, so that no unit test depends on the built `reference.db`. */
export const referenceDatabase: ReferenceDatabaseService = {
  async openConnection() {
    const connection = await openMemoryConnection();
    await connection.executeScript(TAXA_SCHEMA);
    const database = createDatabase(connection);
    await writeChecklist(database, { id: WORLD_DATABASE_ID, kind: 'world' }, WORLD_NAMES);
    await writeChecklist(
      database,
      { id: 'germansl-vascular-plants', kind: 'regional' },
      GERMAN_NAMES,
    );
    return connection;
  },
};

export async function createTestTaxonStorage(): Promise<TaxonStorage> {
  return {
    reference: createDatabase(await referenceDatabase.openConnection(() => undefined)),
    imported: await openImportedDatabase({ openConnection: openMemoryConnection }),
  };
}
