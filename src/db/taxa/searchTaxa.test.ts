import fc from 'fast-check';
import { CancelledError } from '~/lib/async/cancellation';
import type { ChecklistName } from '~/lib/taxa/checklist';
import { createUnverifiedIdentification } from '~/lib/taxa/identification';
import { buildIdentification } from '../../../dev/records/builders';
import { buildChecklistName, writeChecklist } from '../../../dev/records/checklistNames';
import { createTestTaxonStorage } from '../../../dev/testing/referenceDatabase';
import type { TaxonStorage } from './schema';
import { type SearchRequest, searchTaxa } from './searchTaxa';

let storage: TaxonStorage;

beforeEach(async () => {
  storage = await createTestTaxonStorage();
});

function runSearch(text: string, request: Partial<SearchRequest> = {}) {
  return searchTaxa(storage, { text, databaseId: null, history: [], ...request });
}

async function listIdentifications(text: string, request?: Partial<SearchRequest>) {
  return (await runSearch(text, request)).results.map((result) => result.identification);
}

async function listNames(text: string, request?: Partial<SearchRequest>) {
  return (await listIdentifications(text, request)).map(({ enteredName, scientificName }) =>
    enteredName === scientificName ? enteredName : `${enteredName} = ${scientificName}`,
  );
}

function importNames(...names: ChecklistName[]) {
  return writeChecklist(storage.imported, { id: 'project', kind: 'imported' }, names);
}

function buildRecorded(scientificName: string, kingdom: string) {
  return buildIdentification({ scientificName, kingdom, vernacularDe: '', vernacularEn: '' });
}

describe('matching', () => {
  it.each([
    ['Bellis perennis', ['bel per', 'b perennis', 'BELPER', 'bellpere', 'perennis', 'daisy']],
    [
      'Bellis perennis',
      ['Bellis_perennis', 'bel-per', 'Béllis', 'Bellis perennis L.', 'bellisperennis'],
    ],
    ['Mentha piperita', ['Mentha x piperita', 'Mentha ×piperita', 'men pip', 'Mentha x']],
    ['Xanthium', ['Xanthium', 'Xanthium sp.']],
    ['Thymallus thymallus', ['äsche', 'aesche', 'asche', 'a\u0308sche']],
    ['Ciconia ciconia', ['weiss', 'weiß storch', 'stork']],
    ['Isoetes', ['Isoëtes']],
    ['Aglais urticae', ['fuchs', 'kl fu', 'fuchs kleiner']],
    ['Alnus incana', ['Grau-Erle', 'grauerle', 'grau erle', 'erle']],
    ['Cyanistes caeruleus', ['meise']],
    ['Capsella bursa-pastoris', ['Capsella bursa-p', 'capsella bursa pastoris']],
    ['Achillea millefolium subsp. sudetica', ['ach mil sud', 'ach mil ssp. sud', 'sudetica']],
    ['Achillea millefolium agg.', ['ach mil agg']],
  ])('finds %s first for %j', async (expectedName, texts) => {
    for (const text of texts) {
      const { kind, results } = await runSearch(text);

      expect([text, kind, results[0]?.identification.enteredName]).toEqual([
        text,
        'matches',
        expectedName,
      ]);
    }
  });

  it.each(['Belis perenis', 'Pellis perennis', 'Gänseblümhcen'])(
    'marks the suggestion for %s as a near spelling',
    async (text) => {
      expect(await runSearch(text)).toMatchObject({
        kind: 'nearSpellings',
        results: [{ identification: { scientificName: 'Bellis perennis' } }],
      });
    },
  );

  it('treats wildcards and quotes as separators', async () => {
    expect(await listNames(`zz*' OR 1 --%_[`)).toEqual([]);
  });

  it('answers any text', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary' })),
        async (text) => {
          await expect(runSearch(text)).resolves.toHaveProperty('results');
        },
      ),
      { seed: 1, numRuns: 50 },
    ));

  it('stops when its signal is aborted', async () => {
    const controller = new AbortController();
    const search = runSearch('bel', { signal: controller.signal });

    controller.abort();

    await expect(search).rejects.toBeInstanceOf(CancelledError);
  });
});

describe('synonyms and homonyms', () => {
  it('stores the accepted taxon of a synonym and keeps the entered name', async () => {
    expect(await listIdentifications('par cae')).toMatchObject([
      {
        scientificName: 'Cyanistes caeruleus',
        enteredName: 'Parus caeruleus',
        nameStatus: 'synonym',
        family: 'Paridae',
        vernacularDe: 'Blaumeise',
      },
    ]);
  });

  it('keeps the plant and the bird genus Oenanthe apart', async () => {
    expect(await listIdentifications('Oenanthe')).toMatchObject([
      { kingdom: 'Plantae' },
      { kingdom: 'Animalia' },
    ]);
  });

  it('does not offer the homonym of a taxon that matches by its vernacular name', async () => {
    expect(await listIdentifications('Wasserfenchel')).toMatchObject([{ kingdom: 'Plantae' }]);
  });

  it('lists a misapplied name below the accepted species', async () => {
    expect(await listNames('Allium senescens')).toEqual([
      'Allium senescens',
      'Allium senescens = Allium lusitanicum',
    ]);
  });

  it('offers each accepted name of an ambiguous synonym, also those without a row', async () => {
    await importNames(
      buildChecklistName('Carex dubia', { acceptedName: 'Carex flava' }),
      buildChecklistName('Carex dubia', { acceptedName: 'Carex nigra' }),
    );

    expect(await listNames('car dub')).toEqual([
      'Carex dubia = Carex flava',
      'Carex dubia = Carex nigra',
    ]);
  });

  it('shows a taxon once if its accepted name and a synonym both match', async () => {
    expect(await listNames('pulsatilla')).toEqual(['Pulsatilla vulgaris']);
  });
});

describe('several databases', () => {
  it('prefers the status in a German list to that in the world checklist', async () => {
    expect(await listNames('Pulsatilla vulgaris')).toEqual(['Pulsatilla vulgaris']);
  });

  it('follows a world synonym to the name that the German list accepts', async () => {
    expect(await listNames('Anemone punica')).toEqual(['Anemone punica = Pulsatilla vulgaris']);
  });

  it('prefers the status in an imported list', async () => {
    await importNames(buildChecklistName('Anemone pulsatilla'));

    expect(await listNames('Anemone pulsatilla')).toEqual(['Anemone pulsatilla']);
  });

  it('completes an imported name with the details of the bundled databases', async () => {
    await importNames(
      buildChecklistName('Ciconia ciconia', {
        vernacularDe: 'Weißstorch',
        vernacularEn: 'Weißstorch',
      }),
    );

    expect(await listIdentifications('ciccic', { databaseId: 'project' })).toMatchObject([
      {
        taxonDatabaseId: 'project',
        kingdom: 'Animalia',
        organismGroup: 'birds',
        vernacularDe: 'Weißstorch',
        vernacularEn: 'White Stork',
      },
    ]);
  });

  it('uses the synonymy of the selected database', async () => {
    expect(await listNames('pul vul', { databaseId: 'world' })).toEqual([
      'Pulsatilla vulgaris = Anemone pulsatilla',
    ]);
  });

  it('limits a section to its organism group', async () => {
    expect(await listIdentifications('Oenanthe', { databaseId: 'birds' })).toMatchObject([
      { kingdom: 'Animalia' },
    ]);
  });
});

describe('ranking', () => {
  it('orders exact, recorded, imported, vernacular and other names', async () => {
    await importNames(...['Belonia alba', 'Belus', 'Bel'].map((name) => buildChecklistName(name)));
    const history = [buildRecorded('Belus', '')];

    expect(await listNames('bel', { history })).toEqual([
      'Bel',
      'Belus',
      'Belonia alba',
      'Bellis perennis',
      'Belba perplexa',
    ]);
  });

  it('ranks before it applies the limit', async () => {
    await importNames(
      ...Array.from({ length: 200 }, (_value, index) => buildChecklistName(`Carex a${index}`)),
      buildChecklistName('Carex vulpina', { vernacularDe: 'Fuchs-Segge' }),
      buildChecklistName('Carex zonata'),
    );

    const names = await listNames('car', { history: [buildRecorded('Carex zonata', '')] });

    expect(names.slice(0, 3)).toEqual(['Carex zonata', 'Carex vulpina', 'Carex a0']);
  });

  it('lists a species before its subspecies even if only that has a vernacular name', async () => {
    expect(await listNames('ach mil')).toEqual([
      'Achillea millefolium',
      'Achillea millefolium subsp. sudetica',
      'Achillea millefolium agg.',
    ]);
  });

  it.each(['ran f', 'r fri', 'ranfri'])(
    'lists a matching species epithet before a matching subspecies epithet for %s',
    async (text) => {
      await importNames(
        buildChecklistName('Ranunculus acris subsp. friesianus', { vernacularDe: 'Hahnenfuß' }),
        buildChecklistName('Ranunculus frigidus'),
      );

      expect(await listNames(text)).toEqual([
        'Ranunculus frigidus',
        'Ranunculus acris subsp. friesianus',
      ]);
    },
  );

  it('ranks the name of a section like a species epithet', async () => {
    await importNames(
      buildChecklistName('Taraxacum rubicundum'),
      buildChecklistName('Taraxacum sect. Ruderalia', { vernacularDe: 'Wiesen-Löwenzähne' }),
    );

    expect(await listNames('tar ru')).toEqual([
      'Taraxacum sect. Ruderalia',
      'Taraxacum rubicundum',
    ]);
  });

  it('lists a compound that ends with the text before one that starts with it', async () => {
    await writeChecklist(storage.reference, { id: 'regional', kind: 'regional' }, [
      buildChecklistName('Lappula', { vernacularDe: 'Igelsame' }),
      buildChecklistName('Erinaceus europaeus', { vernacularDe: 'Braunbrustigel' }),
    ]);

    expect(await listNames('igel')).toEqual(['Erinaceus europaeus', 'Lappula']);
  });

  it('lists the recent names for an empty text', async () => {
    const history = [
      buildRecorded('Pica pica', 'Animalia'),
      buildRecorded('Abies alba', 'Plantae'),
    ];

    expect(await listNames('', { history })).toEqual(['Pica pica', 'Abies alba']);
  });

  it('offers recorded free text again as unverified', async () => {
    const sedge = createUnverifiedIdentification('Small sedge, voucher 4');

    expect(await listIdentifications('sedge', { history: [sedge] })).toEqual([sedge]);
  });
});
