import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { TAXA_SCHEMA } from '~/db/taxa/schema';
import { REGIONAL_DATABASE_IDS, WORLD_DATABASE_ID } from '~/lib/taxa/checklist';
import type { ReferenceManifest } from '~/services/referenceDatabase';
import { removeDirectory } from '../../dev/node/temporaryDirectory';
import { readFingerprint } from './coldpArchive';
import { readJsonFile, REFERENCE_FILE_NAME, writeJsonFile } from './referenceFiles';
import { type BuildReporter, type ChecklistSource, writeReference } from './writeReference';

/** Increment it when the same archives yield other rows or search terms. */
const BUILD_VERSION = 1;

/** The archive that replaces the repository's world checklist, in later builds too. */
interface WorldArchive {
  archivePath: string;
  fingerprint: string;
}

export interface UpdateOptions {
  checklistDirectory: string;
  outputDirectory: string;
  /** If undefined, the previous build's choice applies. */
  worldArchivePath?: string;
  reporter: BuildReporter;
}

/** A stored archive that was deleted keeps its fingerprint, so its build stays current. */
async function selectWorldArchive(
  requestedPath: string | undefined,
  storedArchive: WorldArchive | null,
): Promise<WorldArchive | null> {
  const archivePath = requestedPath ?? storedArchive?.archivePath;
  if (!archivePath || (!requestedPath && !existsSync(archivePath))) return storedArchive;
  return { archivePath, fingerprint: await readFingerprint(archivePath) };
}

function listBundledSources(checklistDirectory: string): ChecklistSource[] {
  return [WORLD_DATABASE_ID, ...REGIONAL_DATABASE_IDS].map((id) => ({
    id,
    kind: id === WORLD_DATABASE_ID ? 'world' : 'regional',
    archivePath: path.join(checklistDirectory, `${id}.zip`),
  }));
}

function applyWorldArchive(source: ChecklistSource, world: WorldArchive | null): ChecklistSource {
  if (source.kind !== 'world' || !world || world.archivePath === source.archivePath) return source;
  if (!existsSync(world.archivePath)) {
    throw new Error(
      `the chosen world checklist ${world.archivePath} is missing; pass --world with its new path, or with ${source.archivePath}`,
    );
  }
  return { ...source, archivePath: world.archivePath, vernacularArchivePath: source.archivePath };
}

async function getContentVersion(
  sources: readonly ChecklistSource[],
  world: WorldArchive | null,
): Promise<string> {
  const fingerprints = new Set(
    await Promise.all(sources.map((source) => readFingerprint(source.archivePath))),
  );
  if (world) fingerprints.add(world.fingerprint);
  const inputs = JSON.stringify([BUILD_VERSION, TAXA_SCHEMA, ...fingerprints]);
  return createHash('sha256').update(inputs).digest('hex').slice(0, 16);
}

/** Builds `reference.db` unless it is current. A failed build leaves the previous one in place. */
export async function updateReference(options: UpdateOptions): Promise<'built' | 'current'> {
  const { checklistDirectory, outputDirectory, worldArchivePath, reporter } = options;
  const databasePath = path.join(outputDirectory, REFERENCE_FILE_NAME);
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  const worldPath = path.join(outputDirectory, 'world.json');
  const partialDirectory = path.join(outputDirectory, 'partial');

  const bundledSources = listBundledSources(checklistDirectory);
  const world = await selectWorldArchive(worldArchivePath, readJsonFile(worldPath));
  const version = await getContentVersion(bundledSources, world);
  const manifest = readJsonFile<ReferenceManifest>(manifestPath);
  const byteCount = statSync(databasePath, { throwIfNoEntry: false })?.size;
  const isCurrent = manifest?.version === version && manifest.byteCount === byteCount;

  if (!isCurrent) {
    const sources = bundledSources.map((source) => applyWorldArchive(source, world));
    const partialPath = path.join(partialDirectory, REFERENCE_FILE_NAME);
    removeDirectory(partialDirectory);
    mkdirSync(partialDirectory, { recursive: true });
    try {
      await writeReference(sources, partialPath, reporter);
      rmSync(manifestPath, { force: true });
      renameSync(partialPath, databasePath);
    } finally {
      removeDirectory(partialDirectory);
    }
    writeJsonFile(manifestPath, { version, byteCount: statSync(databasePath).size });
  }
  if (world) writeJsonFile(worldPath, world);
  return isCurrent ? 'current' : 'built';
}
