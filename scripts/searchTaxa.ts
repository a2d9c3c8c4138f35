/** Usage: npm run -s taxa:search -- QUERY... Prints one JSON array of results per query. */
import { searchTaxa } from '~/db/taxa/searchTaxa';
import { getErrorMessage } from '~/lib/errors';
import type { TaxonResult } from '~/lib/taxa/taxonResults';
import { withReferenceStorage } from './reference/referenceStorage';
import { runReferenceBuild } from './reference/runReferenceBuild';

function describeResult({ identification, author, rank }: TaxonResult): object {
  const { enteredName, scientificName, nameStatus, kingdom, vernacularDe, vernacularEn } =
    identification;
  const acceptedName = nameStatus === 'synonym' ? scientificName : null;
  return {
    scientificName: enteredName,
    acceptedName,
    kingdom,
    author,
    rank,
    vernacularDe,
    vernacularEn,
  };
}

async function printResults(queries: readonly string[]): Promise<void> {
  if (queries.length === 0) throw new Error('expected at least one QUERY argument');
  await runReferenceBuild();
  await withReferenceStorage(async (storage) => {
    for (const text of queries) {
      const { results } = await searchTaxa(storage, { text, databaseId: null, history: [] });
      console.log(JSON.stringify(results.map(describeResult)));
    }
  });
}

printResults(process.argv.slice(2)).catch((error: unknown) => {
  console.error(`taxa:search failed: ${getErrorMessage(error)}`);
  process.exitCode = 1;
});
