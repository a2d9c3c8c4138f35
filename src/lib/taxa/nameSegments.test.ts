import { splitNameSegments } from './nameSegments';

it.each([
  ['Bellis perennis', 'species', ['Bellis perennis']],
  ['Oenanthe', 'genus', ['Oenanthe']],
  ['Daucus carota subsp. sativus', 'subspecies', ['Daucus carota ', 'sativus']],
  ['Mentha ×piperita', 'species', ['Mentha ', 'piperita']],
  ['Rubus fruticosus agg.', 'species aggregate', ['Rubus fruticosus ']],
  ['Asteraceae', 'family', []],
])('sets the genus and epithets of %s in italics', (name, rank, expected) => {
  const italicSegments = splitNameSegments(name, rank).filter((segment) => segment.isItalic);

  expect(italicSegments.map((segment) => segment.text)).toEqual(expected);
});
