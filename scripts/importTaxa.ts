/** Imports a species list into a temporary database, and prints what was stored as JSON. */
import { i18n } from '~/i18n';
import { getErrorMessage } from '~/lib/errors';
import { describeImportError, SpeciesListError } from '~/lib/speciesList/speciesListError';
import {
  importWithSuggestedFormat,
  listStoredRecords,
  withTemporaryImportStorage,
} from '../dev/node/speciesImport';

async function printImport([filePath, ...otherArguments]: string[]): Promise<void> {
  if (filePath === undefined || otherArguments.length > 0) {
    throw new Error('Usage: npm run -s taxa:import -- FILE');
  }
  const output = await withTemporaryImportStorage(async (storage) => ({
    ...(await importWithSuggestedFormat(storage, filePath)),
    records: (await listStoredRecords(storage.database)).map(({ kingdom, ...record }) => record),
  }));
  console.log(JSON.stringify(output, null, 2));
}

printImport(process.argv.slice(2)).catch((error: unknown) => {
  const isRefusal = error instanceof SpeciesListError;
  console.error(isRefusal ? describeImportError(error, i18n.t) : getErrorMessage(error));
  process.exitCode = 1;
});
