import type { Find } from '~/lib/entities';
import { buildAttribute, buildExcursion, buildFind } from '../../../dev/records/builders';
import { exportRecords } from '../../../dev/testing/exportRecords';
import type { ExportRequest } from './writeExportArchive';

const attributes = [
  buildAttribute({ id: 'cover', key: 'cover', label: 'Cover' }),
  buildAttribute({
    id: 'height',
    key: 'height',
    label: 'Height',
    type: 'number',
    unit: 'm',
    order: 1,
  }),
];

function exportFind(find: Partial<Find>, request: Partial<ExportRequest> = {}) {
  return exportRecords({ attributes, finds: [buildFind(find)] }, request);
}

it('starts finds.csv with a byte order mark, the base columns and the attribute keys', async () => {
  const archive = await exportFind({});

  expect(archive.readText('finds.csv').split('\r\n')[0]).toBe(
    '\ufefffindId,excursionId,excursionName,siteName,templateName,recordedBy,observedAt,' +
      'scientificName,taxonAuthorship,taxonRank,taxonFamily,taxonKingdom,vernacularName,' +
      'enteredName,nameStatus,individualCount,decimalLatitude,decimalLongitude,accuracyM,' +
      'altitudeM,altitudeDatum,positionSource,findNotes,photoFiles,updatedAt,cover,height',
  );
});

it('declares the columns of occurrence.csv in meta.xml', async () => {
  const expectedTerms =
    'occurrenceID,scientificName,eventDate,decimalLatitude,decimalLongitude,' +
    'coordinateUncertaintyInMeters,individualCount,sex,recordedBy,basisOfRecord,' +
    'dynamicProperties,geodeticDatum,occurrenceStatus,scientificNameAuthorship,taxonRank,family,' +
    'kingdom,verbatimIdentification,eventID,locationID,locality,occurrenceRemarks,associatedMedia';

  const archive = await exportFind({});

  const fields = archive.readText('meta.xml').matchAll(/<field index="\d+" term=".+\/(\w+)"/g);
  expect(archive.readText('occurrence.csv').split('\n')[0]).toBe(expectedTerms);
  expect([...fields].map(([, term]) => term).join()).toBe(expectedTerms);
});

it('writes semicolons and decimal commas for German Excel, except in Darwin Core', async () => {
  const archive = await exportFind({ values: { height: 1.5 } }, { csvDialect: 'germanExcel' });

  expect(archive.readTable('finds.csv', ';')).toMatchObject([
    { decimalLatitude: '48,24731', height: '1,5' },
  ]);
  expect(archive.readTable('occurrence.csv')).toMatchObject([
    { decimalLatitude: '48.24731', dynamicProperties: '{"height":1.5}' },
  ]);
});

it.each([
  ['2027-05-01T06:00:00-06:00', -360, '2027-05-01T12:00:00Z'],
  ['2027-06-15T00:30:00+02:00', 120, '2027-06-14T22:30:00Z'],
])('keeps the recorded time %s, and writes UTC in GPX', async (time, utcOffsetMinutes, utcTime) => {
  const archive = await exportRecords({
    excursions: [buildExcursion({ startedAt: Date.parse(time) })],
    finds: [buildFind({ observedAt: Date.parse(time), utcOffsetMinutes })],
  });

  expect(archive.readTable('finds.csv')).toMatchObject([{ observedAt: time }]);
  expect(archive.readTable('excursions.csv')).toMatchObject([{ startedAt: time, endedAt: '' }]);
  expect(archive.readTable('occurrence.csv')).toMatchObject([{ eventDate: time }]);
  expect(archive.readPlacemarks()).toMatchObject([{ TimeStamp: { when: time } }]);
  expect(archive.readWaypoints()).toMatchObject([{ time: utcTime }]);
});

it.each([
  [0, 'en', '0'],
  [-0.0000002, 'en', '-0.0000002'],
  [-0.0000002, 'de', '-0.0000002'],
] as const)('writes longitude %d in language %s as %s', async (lon, language, expectedText) => {
  const archive = await exportFind({ lat: 51.48, lon }, { language });

  expect(archive.readTable('finds.csv')).toMatchObject([{ decimalLongitude: expectedText }]);
  expect(archive.readTable('occurrence.csv')).toMatchObject([{ decimalLongitude: expectedText }]);
  expect(archive.readPlacemarks()[0]?.Point.coordinates).toBe(`${expectedText},51.48`);
  expect(archive.readWaypoints()).toMatchObject([{ lat: '51.48', lon: expectedText }]);
});

it.each([180, 179.9999999999])('writes longitude %d as -180 in GPX', async (lon) => {
  expect((await exportFind({ lon })).readWaypoints()).toMatchObject([{ lon: '-180' }]);
});

it.each([
  ['seaLevel', '472.3'],
  ['ellipsoid', undefined],
] as const)(
  'writes an altitude above %s as the GPX elevation %s',
  async (altitudeDatum, expectedText) => {
    const archive = await exportFind({ altitudeM: 472.3, altitudeDatum });

    expect(archive.readWaypoints()[0]?.ele).toBe(expectedText);
  },
);

it('keeps a formula as text, and a negative number and a cover value unchanged', async () => {
  const archive = await exportFind({ notes: '=1+1', lon: -3.5, values: { cover: '+' } });

  expect(archive.readTable('finds.csv')).toMatchObject([
    { findNotes: "'=1+1", decimalLongitude: '-3.5', cover: '+' },
  ]);
  expect(archive.readTable('occurrence.csv')).toMatchObject([{ occurrenceRemarks: "'=1+1" }]);
});

it('writes valid XML for markup and control characters', async () => {
  const name = 'Wald & Wiese <Nord>\u000b';

  const archive = await exportFind({ scientificName: name, notes: '<script>' }, { title: name });

  expect(archive.readText('finds.gpx') + archive.readText('finds.kml')).not.toContain('\u000b');
  expect(archive.readWaypoints()).toMatchObject([{ name: 'Wald & Wiese <Nord>' }]);
  expect(archive.readPlacemarks()).toMatchObject([
    { name: 'Wald & Wiese <Nord>', description: expect.stringContaining('Notes: &lt;script&gt;') },
  ]);
});

it.each([
  [null, ''],
  [0, ''],
  [0.001, '0.01'],
  [0.4, '0.4'],
  [3.9000000953674316, '3.9'],
])('writes accuracy %p as the uncertainty %p', async (accuracyM, coordinateUncertaintyInMeters) => {
  const archive = await exportFind({ accuracyM });

  expect(archive.readTable('occurrence.csv')).toMatchObject([{ coordinateUncertaintyInMeters }]);
});

it.each([
  [null, '', 'present'],
  [0, '0', 'absent'],
])('writes count %p as %p with the status %s', async (count, individualCount, occurrenceStatus) => {
  const archive = await exportFind({ count });

  expect(archive.readTable('occurrence.csv')).toMatchObject([
    { individualCount, occurrenceStatus },
  ]);
});

it('describes and styles an absence in KML and GPX', async () => {
  const archive = await exportFind({ count: 0 });

  expect(archive.readPlacemarks()).toMatchObject([
    { styleUrl: '#absent', description: expect.stringMatching(/^Absent/) },
  ]);
  expect(archive.readWaypoints()[0]?.desc).toMatch(/^Absent/);
});

it('gives a placemark its time, count and attributes', async () => {
  const [placemark] = (await exportFind({ count: 3, values: { height: 1.5 } })).readPlacemarks();

  expect(placemark?.description).toBe(
    'Time: 2027-05-15T09:00:00+02:00<br>Count: 3<br>Height: 1.5 m<br>Excursion: Isarauen North',
  );
  expect(placemark?.ExtendedData.Data).toContainEqual({ name: 'height', value: '1.5' });
});

it('gives a placemark its excursion and observers', async () => {
  const archive = await exportRecords({
    excursions: [buildExcursion({ name: 'Zaun Nord', observers: 'J. Okafor' })],
    finds: [buildFind()],
  });

  expect(archive.readPlacemarks()[0]?.ExtendedData.Data.slice(-2)).toEqual([
    { name: 'excursionName', value: 'Zaun Nord' },
    { name: 'recordedBy', value: 'J. Okafor' },
  ]);
});

it('keeps a Darwin Core record on one line, with dynamicProperties that parse back', async () => {
  const archive = await exportFind({
    notes: 'x\r\ny',
    values: { cover: 'a "b",\nc', height: 1e-7 },
  });

  const [row] = archive.readTable('occurrence.csv');
  expect(
    archive
      .readText('occurrence.csv')
      .trimEnd()
      .split(/[\r\n]/),
  ).toHaveLength(2);
  expect(row?.dynamicProperties).toContain('"height":0.0000001');
  expect(JSON.parse(row?.dynamicProperties ?? '')).toEqual({ cover: 'a "b",\nc', height: 1e-7 });
});
