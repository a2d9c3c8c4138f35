import type { Measurement } from '~/lib/entities';
import { MS_PER_HOUR } from '~/lib/time/localTime';
import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildSite,
  DEFAULT_TIME_MS,
} from './builders';
import type { RecordSet } from './recordSet';
import { SAMPLE_TAXA } from './sampleTaxa';

/** Spaces `values` by `intervalMs`, so that the last is at `DEFAULT_TIME_MS`. */
export function buildMeasurements(
  seriesId: string,
  values: readonly number[],
  intervalMs: number = MS_PER_HOUR,
): Measurement[] {
  const startMs = DEFAULT_TIME_MS - (values.length - 1) * intervalMs;
  return values.map((value, index) =>
    buildMeasurement({ seriesId, value, at: startMs + index * intervalMs }),
  );
}

/** Returns a wave between 25 and 75 with two outliers, the maximum 98 and the minimum 3. */
export function buildLoggerValues(valueCount: number): number[] {
  const values = Array.from({ length: valueCount }, (_, index) =>
    Math.round(50 + 20 * Math.sin((index / valueCount) * 9) + 5 * Math.sin(index)),
  );
  values[Math.floor(valueCount * 0.313)] = 98;
  values[Math.floor(valueCount * 0.777)] = 3;
  return values;
}

/** A site with a long name and eight yearly visits, between which species appear and vanish. */
export function buildLongTermSite(): RecordSet {
  const site = buildSite({
    name: 'Naturschutzgebiet Isarauen zwischen Hangenham und Moosburg, Dauerfläche 12',
    lat: 48.2475,
    lon: 11.6713,
    accuracyM: 3,
    notes: 'Park at the weir and follow the dyke for 300 m. Oak posts mark the corners.',
  });
  const excursions = Array.from({ length: 8 }, (_, index) =>
    buildExcursion({
      id: `visit-${index}`,
      name: site.name,
      siteId: site.id,
      date: `${2019 + index}-09-${20 + index}`,
      observers: 'A. Müller, J. Okafor',
    }),
  );
  const counts = [null, 3, 12, 0, 140, 1];
  const finds = excursions.flatMap(({ id: excursionId }, visitIndex) =>
    Object.values(SAMPLE_TAXA)
      .slice(visitIndex % 3, 8 + visitIndex)
      .map((taxon, index) =>
        buildFind({ ...taxon, excursionId, count: counts[index % counts.length] }),
      ),
  );
  return { sites: [site], excursions, finds };
}
