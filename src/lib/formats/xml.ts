export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Markup, and what XML 1.0 forbids even as a reference: most controls and unpaired surrogates. */
const UNSAFE_PATTERN = /[&<>"]|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Escapes `text` for XML or HTML content or attributes. A forbidden character becomes a space. */
export function escapeXml(text: string): string {
  return text.replace(UNSAFE_PATTERN, (character) => ENTITIES[character] ?? ' ');
}

export function serializeElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeXml(text)}</${tagName}>`;
}
