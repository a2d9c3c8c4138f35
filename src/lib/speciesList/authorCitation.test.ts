import { splitAuthorCitation } from './authorCitation';

describe('splitAuthorCitation', () => {
  it.each([
    ['Bellis perennis L.', 'Bellis perennis', 'L.'],
    ['Aeshna Fabricius, 1775', 'Aeshna', 'Fabricius, 1775'],
    ['Carex rostrata Stokes', 'Carex rostrata', 'Stokes'],
    ['Aeshna cyanea (O. F. Müller, 1764)', 'Aeshna cyanea', '(O. F. Müller, 1764)'],
    ['Orthodontium lineare Schwägr.', 'Orthodontium lineare', 'Schwägr.'],
    ['Mentha × piperita L.', 'Mentha × piperita', 'L.'],
    ['Allium senescens auct. non L.', 'Allium senescens', 'auct. non L.'],
    ['Tettigonia caudata de Charpentier', 'Tettigonia caudata', 'de Charpentier'],
    ['Poa annua L. var. annua', 'Poa annua var. annua', 'L.'],
    ['Beta vulgaris L. ssp. maritima (L.) Arcang.', 'Beta vulgaris ssp. maritima', '(L.) Arcang.'],
  ])('splits %s', (text, name, author) => {
    expect(splitAuthorCitation(text)).toEqual({ name, author });
  });

  it.each([
    'Bellis Perennis',
    'Rubus sect. Corylifolii',
    'Taraxacum subgen Ruderalia',
    'Carabus (Procrustes) coriaceus',
    'Orchis militaris × Aceras anthropophorum',
    'Salix alba L. x S. fragilis L.',
    'Alchemilla vulgaris L. s. l.',
    'Pieris napi Komplex',
    'Anser anser (Hausgans)',
    "Populus nigra L. 'Italica'",
    'Carex sp. A',
  ])('leaves %s whole', (name) => {
    expect(splitAuthorCitation(name)).toEqual({ name, author: '' });
  });

  it('removes the known author from a genus', () => {
    expect(splitAuthorCitation('Coronopus Zinn', 'Zinn')).toEqual({
      name: 'Coronopus',
      author: 'Zinn',
    });
  });
});
