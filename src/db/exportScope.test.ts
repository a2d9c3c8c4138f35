import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildPhoto,
  buildSeries,
  EXCURSION_ID,
} from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { getExportSummary } from './exportScope';

it('counts only the records in the scope', async () => {
  const database = await createTestDatabase({
    excursions: [buildExcursion(), buildExcursion({ id: 'other' })],
    finds: [
      buildFind({ lat: 0, lon: 0 }),
      buildFind({ lat: null, lon: null }),
      buildFind({ excursionId: 'other', lat: null, lon: null }),
    ],
    photos: [buildPhoto({ byteCount: 700 }), buildPhoto({ excursionId: 'other' })],
    series: [buildSeries()],
    measurements: [buildMeasurement()],
  });

  expect(await getExportSummary(database, { excursionIds: [EXCURSION_ID] })).toMatchObject({
    findCount: 2,
    unpositionedFindCount: 1,
    photoCount: 1,
    photoByteCount: 700,
    measurementCount: 1,
    storedExcursionCount: 2,
  });
});
