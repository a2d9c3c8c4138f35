import type { Measurement } from '~/lib/entities';
import {
  buildExcursion,
  buildMeasurement,
  buildSeries,
  SERIES_ID,
} from '../../dev/records/builders';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { getSeriesStatistics, listChartMeasurements, listMeasurements } from './measurements';

function createSeriesDatabase(measurements: Partial<Measurement>[]) {
  return createTestDatabase({
    excursions: [buildExcursion()],
    series: [buildSeries()],
    measurements: measurements.map((fields) => buildMeasurement(fields)),
  });
}

async function listChartValues(measurements: Partial<Measurement>[]) {
  const database = await createSeriesDatabase(measurements);
  const points = await listChartMeasurements(database, SERIES_ID, measurements.length);
  return points.map(({ value }) => value);
}

it('lists values by time, and those with equal times by order of entry', async () => {
  const database = await createSeriesDatabase([
    { at: 2000, value: 9 },
    { at: 2000, value: 3 },
    { at: 1000, value: 5 },
  ]);

  const measurements = await listMeasurements(database, SERIES_ID, 50);

  expect(measurements.map(({ value }) => value)).toEqual([3, 9, 5]);
});

describe('getSeriesStatistics', () => {
  it('includes negative values and zero', async () => {
    const database = await createSeriesDatabase([{ value: -4 }, { value: 0 }, { value: 10 }]);

    const statistics = await getSeriesStatistics(database, SERIES_ID);

    expect(statistics).toEqual({ valueCount: 3, min: -4, mean: 2, max: 10 });
  });

  it('returns null for a series without values', async () => {
    expect(await getSeriesStatistics(await createSeriesDatabase([]), SERIES_ID)).toBeNull();
  });
});

describe('listChartMeasurements', () => {
  it('returns every value of a short series, also those with equal times', async () => {
    expect(await listChartValues([{ value: 7 }, { value: 5 }, { value: 6 }])).toEqual([7, 5, 6]);
  });

  it('reduces a long series, and keeps its ends and local extremes', async () => {
    const outliers: Record<number, number> = {
      0: 1,
      1: 2,
      333: 99,
      334: -99,
      700: 50,
      998: 4,
      999: 3,
    };

    const values = await listChartValues(
      Array.from({ length: 1000 }, (_, index) => ({
        at: index * 1000,
        value: outliers[index] ?? 0,
      })),
    );

    expect(values.length).toBeLessThanOrEqual(202);
    expect(values.filter((value) => value !== 0)).toEqual([1, 2, 99, -99, 50, 4, 3]);
  });

  it('keeps the extremes of a long series whose times are all equal', async () => {
    const measurements = Array.from({ length: 300 }, (_, index) => ({
      value: (index + 100) % 300,
    }));

    expect(await listChartValues(measurements)).toEqual([100, 299, 0, 99]);
  });
});
