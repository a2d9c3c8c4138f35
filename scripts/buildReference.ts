/** Usage: npm run reference:build [-- --world FILE.zip] */
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '~/lib/errors';
import { runReferenceBuild } from './reference/runReferenceBuild';

async function buildReference(): Promise<void> {
  const { world } = parseArgs({ options: { world: { type: 'string' } } }).values;
  // npm runs scripts in the package root, and passes the caller's directory as INIT_CWD.
  const outcome = await runReferenceBuild(world && path.resolve(process.env.INIT_CWD ?? '', world));
  console.log(outcome === 'built' ? 'reference.db was built' : 'reference.db is up to date');
}

buildReference().catch((error: unknown) => {
  console.error(`reference:build failed: ${getErrorMessage(error)}`);
  process.exitCode = 1;
});
