import { object, string } from 'yup';
import { parseTemplateDefinition, type TemplateDefinition } from './templateDefinition';
import { TemplateError } from './templateError';

const FORMAT = 'template/1';
const MAX_MEGABYTES = 1;
export const MAX_TEMPLATE_BYTE_COUNT = MAX_MEGABYTES * 1_000_000;

const envelopeSchema = object({
  format: string()
    .required()
    .matches(/^template\/[1-9]\d*$/),
}).strict();

function checkByteCount(bytes: Uint8Array): void {
  if (bytes.length > MAX_TEMPLATE_BYTE_COUNT) {
    throw new TemplateError({ code: 'tooLarge', maxMegabytes: MAX_MEGABYTES });
  }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new TemplateError({ code: 'unreadable' });
  }
}

/** Throws a `TemplateError` if the file would be too large to import. */
export function serializeTemplateFile(definition: TemplateDefinition): Uint8Array {
  const json = JSON.stringify({ format: FORMAT, ...definition }, null, 2);
  const bytes = new TextEncoder().encode(`${json}\n`);
  checkByteCount(bytes);
  return bytes;
}

/** Throws a `TemplateError` unless `bytes` is a valid `template/1` file. */
export function parseTemplateFile(bytes: Uint8Array): TemplateDefinition {
  checkByteCount(bytes);
  const content = parseJson(bytes);
  if (!envelopeSchema.isValidSync(content)) throw new TemplateError({ code: 'foreign' });
  if (content.format !== FORMAT) throw new TemplateError({ code: 'newerFormat' });
  return parseTemplateDefinition(content);
}
