import type { PreviewApp } from '../../scripts/preview/PreviewApp';

/** Picks a file on the Databases screen. */
export function pickSpeciesList(
  app: PreviewApp,
  content: string | Buffer,
  name = 'Project list.csv',
) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return app.pickFile('Import database', file);
}

/** Starts the import from the preview, and waits for its result on the Databases screen. */
export async function commitImport(app: PreviewApp) {
  await app.pressButton('Import');
  await app.getText(/records? imported/).waitFor();
}
