import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

export const REFERENCE_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets/reference');
export const CHECKLIST_DIRECTORY = path.join(REPOSITORY_ROOT, 'data/checklists');
export const REFERENCE_FILE_NAME = 'reference.db';

/** Returns null if the file does not exist. */
export function readJsonFile<Value>(filePath: string): Value | null {
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}

export function writeJsonFile(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value, null, 2)}\n`);
}
