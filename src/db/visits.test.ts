import type { Find } from '~/lib/entities';
import {
  countFoundSpecies,
  getOccurrenceStatus,
  getSpeciesTurnover,
} from '~/lib/monitoring/speciesHistory';
import { loadSiteReport } from '~/operations/sites';
import { buildExcursion, buildFind, buildSite, SITE_ID } from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { listExpectedTaxa } from './visits';

type FindRow = [excursionId: string, scientificName: string, fields?: Partial<Find>];

/** The site has the visits `2024`, `2025` and `2026`. The excursion `elsewhere` has no site. */
function createSiteDatabase(findRows: FindRow[]) {
  const visits = ['2024', '2025', '2026'].map((year) =>
    buildExcursion({ id: year, date: `${year}-05-10`, siteId: SITE_ID }),
  );
  return createTestDatabase({
    sites: [buildSite()],
    excursions: [...visits, buildExcursion({ id: 'elsewhere', date: '2020-05-10' })],
    finds: findRows.map(([excursionId, scientificName, fields]) =>
      buildFind({ excursionId, scientificName, ...fields }),
    ),
  });
}

describe('the species table', () => {
  const findRows: FindRow[] = [
    ['2024', 'Adonis'],
    ['2025', 'Adonis', { count: 0 }],
    ['2026', 'Adonis'],
    ['2024', 'Bromus'],
    ['2025', 'Carex'],
    ['2026', 'Carex', { count: 0 }],
    ['2025', 'Daphne', { count: 0 }],
    ['2026', 'Daphne'],
    ['2026', 'Erica', { count: 0 }],
    ['elsewhere', 'Festuca'],
  ];

  async function loadReport(rows: FindRow[]) {
    return (await loadSiteReport(await createSiteDatabase(rows), SITE_ID))!;
  }

  it('marks what is new and what is missing on each visit', async () => {
    const { histories } = await loadReport(findRows);

    const table = histories.map((history) => [
      history.scientificName,
      ...[0, 1, 2].map((visitIndex) => getOccurrenceStatus(history, visitIndex)),
    ]);

    expect(table).toEqual([
      ['Adonis', 'present', 'absent', 'present'],
      ['Bromus', 'present', 'unrecorded', 'unrecorded'],
      ['Carex', 'unknown', 'new', 'absent'],
      ['Daphne', 'unknown', 'absent', 'new'],
      ['Erica', 'unknown', 'unknown', 'absent'],
    ]);
  });

  it('counts as missing only species that were found before', async () => {
    const { histories } = await loadReport(findRows);

    expect(getSpeciesTurnover(histories, 2)).toEqual({ newCount: 1, missingCount: 2 });
  });

  it('never counts an absence as a species found', async () => {
    const { histories, visits } = await loadReport(findRows);

    expect(countFoundSpecies(histories)).toBe(4);
    expect(visits.map(({ speciesCount }) => speciesCount)).toEqual([2, 1, 2]);
  });

  it('sums the individuals of a visit, and skips a visit without finds', async () => {
    const { histories } = await loadReport([
      ['2024', 'Hyla', { count: 3 }],
      ['2024', 'Hyla', { count: 4 }],
      ['2026', 'Hyla', { count: 0 }],
      ['2026', 'Hyla', { count: null }],
    ]);

    expect(histories.map(({ counts }) => counts)).toEqual([{ 0: 7, 1: null }]);
  });
});

describe('listExpectedTaxa', () => {
  async function listNames(rows: FindRow[], excursionId = '2026', filterText = '') {
    const taxa = await listExpectedTaxa(await createSiteDatabase(rows), excursionId, filterText);
    return taxa.map(({ scientificName, lastFoundDate }) => `${scientificName} ${lastFoundDate}`);
  }

  it('lists each earlier species once, the most recently found first', async () => {
    const names = await listNames([
      ['2024', 'Adonis'],
      ['2025', 'Adonis', { count: 0 }],
      ['2024', 'Carex'],
      ['2025', 'Carex'],
    ]);

    expect(names).toEqual(['Carex 2025-05-10', 'Adonis 2024-05-10']);
  });

  it('omits species that the visit has recorded or marked as not found', async () => {
    const names = await listNames([
      ['2025', 'Adonis'],
      ['2025', 'Bromus'],
      ['2025', 'Carex'],
      ['2026', 'Adonis'],
      ['2026', 'Bromus', { count: 0 }],
    ]);

    expect(names).toEqual(['Carex 2025-05-10']);
  });

  it('omits absences, later visits and other excursions', async () => {
    const rows: FindRow[] = [
      ['2024', 'Adonis', { count: 0 }],
      ['2026', 'Bromus'],
      ['elsewhere', 'Carex'],
    ];

    expect(await listNames(rows, '2025')).toEqual([]);
  });

  it('separates homonyms by kingdom', async () => {
    const names = await listNames([
      ['2025', 'Oenanthe', { kingdom: 'Plantae' }],
      ['2026', 'Oenanthe', { kingdom: 'Animalia' }],
    ]);

    expect(names).toEqual(['Oenanthe 2025-05-10']);
  });

  it('filters by vernacular name', async () => {
    const rows: FindRow[] = [
      ['2025', 'Adonis'],
      ['2025', 'Carex', { vernacularDe: 'Erd-Segge' }],
    ];

    expect(await listNames(rows, '2026', 'segge')).toEqual(['Carex 2025-05-10']);
  });
});
