import type { Attribute, Find } from '~/lib/entities';
import { loadSiteReport } from '~/operations/sites';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildSite,
  buildTemplate,
  SITE_ID,
  TEMPLATE_ID,
} from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { getOccurrenceKey, getOccurrenceValues } from './visitValues';

const COVER_ATTRIBUTES: Partial<Attribute>[] = [
  { id: 'scale', key: 'cover', label: 'Cover class', type: 'choice', options: ['+', '2', '4'] },
  {
    id: 'percent',
    key: 'cover',
    label: 'Cover',
    type: 'number',
    unit: '%',
    templateId: TEMPLATE_ID,
  },
];

/** The visit `2025` records cover in classes, and the visit `2026` in percent. */
function createPlotDatabase(finds: Partial<Find>[], attributes: Partial<Attribute>[] = []) {
  return createTestDatabase({
    templates: [buildTemplate()],
    attributes: [...COVER_ATTRIBUTES, ...attributes].map((fields) => buildAttribute(fields)),
    sites: [buildSite()],
    excursions: [
      buildExcursion({ id: '2025', date: '2025-05-10', siteId: SITE_ID }),
      buildExcursion({ id: '2026', date: '2026-05-10', siteId: SITE_ID, templateId: TEMPLATE_ID }),
    ],
    finds: finds.map((fields) => buildFind({ excursionId: '2025', ...fields })),
  });
}

describe('the comparable attributes of a site', () => {
  async function listLabels(attributes: Partial<Attribute>[]) {
    const report = await loadSiteReport(await createPlotDatabase([], attributes), SITE_ID);
    return report!.comparableAttributes.map(({ label }) => label);
  }

  it("list each key once, with the newest visit's label", async () => {
    expect(await listLabels([])).toEqual(['Cover']);
  });

  it('omit texts, long options and deleted attributes', async () => {
    const labels = await listLabels([
      { key: 'voucher', label: 'Voucher', type: 'text' },
      { key: 'layer', label: 'Layer', type: 'choice', options: ['shrub layer'] },
      { key: 'height', label: 'Height', type: 'number', deletedAt: 1 },
      { key: 'shoots', label: 'Shoots', type: 'integer' },
    ]);

    expect(labels).toEqual(['Cover', 'Shoots']);
  });
});

describe('getOccurrenceValues', () => {
  async function listCoverValues(finds: Partial<Find>[]) {
    const visitIds = ['2025', '2026'];
    const database = await createPlotDatabase(finds, [
      { id: 'shoots', key: 'shoots', type: 'integer' },
    ]);
    const values = await getOccurrenceValues(database, visitIds, 'cover');
    return visitIds.map((visitId) => values.get(getOccurrenceKey(visitId, buildFind())));
  }

  it('matches the key across templates, and keeps the type and unit of each value', async () => {
    const values = await listCoverValues([
      { values: { scale: '2', shoots: 40 } },
      { excursionId: '2026', values: { percent: 12.5 } },
    ]);

    expect(values).toEqual([[{ value: '2', unit: null }], [{ value: 12.5, unit: '%' }]]);
  });

  it('lists the values of several finds in the order of observation', async () => {
    const [values] = await listCoverValues([
      { values: { scale: '+' }, observedAt: 2 },
      { values: { scale: '4' }, observedAt: 1 },
    ]);

    expect(values).toMatchObject([{ value: '4' }, { value: '+' }]);
  });

  it('omits the value of an absence', async () => {
    const [values] = await listCoverValues([{ values: { scale: '4' }, count: 0 }]);

    expect(values).toBeUndefined();
  });
});
