import type { TFunction } from 'i18next';
import { suggestKey } from '~/lib/attributes/attributeKey';
import type { TemplateDefinition } from '~/lib/templates/templateDefinition';
import {
  MAX_TEMPLATE_BYTE_COUNT,
  parseTemplateFile,
  serializeTemplateFile,
} from '~/lib/templates/templateFile';
import { getTemplateName } from '~/lib/templates/templateName';
import type { FileService } from '~/services/files';
import { readFileStart, writeFileBytes } from './fileStreams';
import type { RecordStorage } from './recordStorage';
import { loadTemplateDefinition } from './templates';

/**
 * Writes a template's file to the cache directory and returns its URI. The file stays there,
 * because on Android the receiving app reads it after the share sheet has closed.
 */
export async function writeTemplateFile(
  { database, files }: RecordStorage,
  templateId: string,
  t: TFunction,
): Promise<string> {
  const definition = await loadTemplateDefinition(database, templateId);
  const name = getTemplateName(definition, t);
  const uri = files.getCacheUri(
    `templates/${suggestKey(name) || 'template'}_v${definition.version}.json`,
  );
  await writeFileBytes(files, uri, serializeTemplateFile({ ...definition, name }));
  return uri;
}

/** Parses the document picker's copy at `uri`, and deletes it. */
export async function readPickedTemplate(
  files: FileService,
  uri: string,
): Promise<TemplateDefinition> {
  try {
    // One byte past the limit shows that the file is too large.
    return parseTemplateFile(await readFileStart(files, uri, MAX_TEMPLATE_BYTE_COUNT + 1));
  } finally {
    await files.deleteFile(uri);
  }
}
