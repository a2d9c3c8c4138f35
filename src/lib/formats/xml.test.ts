import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { escapeXml, serializeElement } from './xml';

it('replaces forbidden characters and keeps surrogate pairs', () => {
  expect(escapeXml('a\u0000b\ud800c\uffffd🦋')).toBe('a b c d🦋');
});

it('serializes text with markup characters so that it parses back', () => {
  const parser = new XMLParser({ parseTagValue: false });
  const texts = fc.string({ unit: fc.constantFrom('<', '>', '&', '"', ']]>', '&lt;', 'ä') });

  fc.assert(
    fc.property(texts, (text) => {
      expect(parser.parse(serializeElement('name', text), true)).toEqual({ name: text });
    }),
    { seed: 1 },
  );
});
