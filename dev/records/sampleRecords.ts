import type { Excursion, Find, Identification, Photo } from '~/lib/entities';
import { createId } from '~/lib/ids';
import { createUnverifiedIdentification } from '~/lib/taxa/identification';
import { MS_PER_DAY, MS_PER_MINUTE } from '~/lib/time/localTime';
import {
  buildAttribute,
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildPhoto,
  buildSeries,
  buildSite,
  buildTemplate,
} from './builders';
import type { RecordSet } from './recordSet';
import { SAMPLE_TAXA as taxa } from './sampleTaxa';

type FindDetails = Identification & Partial<Find>;

const FIND_INTERVAL_MS = 13 * MS_PER_MINUTE;

/** Spreads finds over a morning's walk along a spiral of `stepDegrees` around a point. */
function buildWalk(
  excursion: Excursion,
  [lat, lon, stepDegrees]: [number, number, number],
  finds: FindDetails[],
): Find[] {
  const startMs = Date.parse(`${excursion.date}T06:40:00+02:00`);
  return finds.map((details, index) => {
    const observedAt = startMs + index * FIND_INTERVAL_MS;
    return buildFind({
      excursionId: excursion.id,
      templateId: excursion.templateId,
      lat: Number((lat + Math.sin(index * 2.4) * Math.sqrt(index + 1) * stepDegrees).toFixed(6)),
      lon: Number((lon + Math.cos(index * 2.4) * Math.sqrt(index + 1) * stepDegrees).toFixed(6)),
      accuracyM: details.lat === null ? null : 3 + (index % 4),
      observedAt,
      createdAt: observedAt,
      updatedAt: observedAt,
      ...details,
    });
  });
}

function buildFindPhoto(finds: Find[], { scientificName }: Identification): Photo {
  const find = finds.find((candidate) => candidate.scientificName === scientificName);
  if (!find) throw new Error(`no sample find has scientificName ${scientificName}`);
  const { id: findId, excursionId, lat, lon, observedAt } = find;
  return buildPhoto({ findId, excursionId, lat, lon, takenAt: observedAt });
}

function buildBirdSurvey(): Required<
  Pick<RecordSet, 'templates' | 'attributes' | 'excursions' | 'finds'>
> {
  const template = buildTemplate({ id: createId() });
  const templateId = template.id;
  const sex = buildAttribute({
    templateId,
    label: 'Sex',
    key: 'sex',
    type: 'choice',
    options: ['male', 'female', 'unknown'],
  });
  const behaviour = buildAttribute({
    templateId,
    label: 'Behaviour',
    key: 'behaviour',
    type: 'choice',
    options: ['singing', 'calling', 'feeding young'],
    order: 1,
  });
  const height = buildAttribute({
    templateId,
    label: 'Perch height',
    key: 'perch_height',
    type: 'number',
    unit: 'm',
    min: 0,
    max: 50,
    order: 2,
  });
  const excursion = buildExcursion({
    id: createId(),
    date: '2026-05-16',
    templateId,
    observers: 'A. Müller, J. Okafor',
    notes: 'Dry, 11 °C, no wind',
  });
  const singingMale = { count: 1, values: { [sex.id]: 'male', [behaviour.id]: 'singing' } };
  const finds = buildWalk(
    excursion,
    [48.2473, 11.671, 0.0006],
    [
      { ...taxa.robin, ...singingMale },
      { ...taxa.chiffchaff, ...singingMale },
      { ...taxa.blackcap, ...singingMale },
      { ...taxa.oriole, count: 1, lat: null, lon: null, notes: 'Heard from across the river' },
      { ...taxa.chiffchaff, ...singingMale },
      { ...taxa.flyAgaric },
      { ...taxa.shrike, count: 2, values: { [behaviour.id]: 'feeding young', [height.id]: 1.5 } },
      { ...taxa.blackcap, count: 1, values: { [sex.id]: 'female' } },
      { ...createUnverifiedIdentification('Small sedge, voucher 4'), count: 1 },
      { ...taxa.brimstone, count: 3, positionSource: 'manual', accuracyM: null },
      { ...taxa.ladysSlipper, count: 12, altitudeM: 472, altitudeDatum: 'seaLevel' },
      { ...taxa.blueTit, count: 2, enteredName: 'Parus caeruleus', nameStatus: 'synonym' },
      { ...taxa.blackcap, ...singingMale },
    ],
  );
  return {
    templates: [template],
    attributes: [sex, behaviour, height],
    excursions: [excursion],
    finds,
  };
}

function buildPlotVisits(): Required<
  Pick<RecordSet, 'templates' | 'attributes' | 'sites' | 'excursions' | 'finds'>
> {
  const template = buildTemplate({ id: createId(), name: 'Vegetation plot' });
  const cover = buildAttribute({
    templateId: template.id,
    label: 'Cover',
    key: 'cover',
    type: 'choice',
    options: ['r', '+', '1', '2', '3', '4', '5'],
  });
  const site = buildSite({
    id: createId(),
    name: 'Garchinger Heide, plot 3',
    lat: 48.2903,
    lon: 11.6526,
    notes: '5 × 5 m, magnet at the north corner',
  });
  const buildVisit = (date: string): Excursion =>
    buildExcursion({
      id: createId(),
      name: site.name,
      date,
      siteId: site.id,
      templateId: template.id,
      observers: 'A. Müller',
    });
  const addCover = (taxon: Identification, value: string): FindDetails => ({
    ...taxon,
    values: { [cover.id]: value },
  });
  const firstVisit = buildVisit('2025-05-11');
  const secondVisit = buildVisit('2026-05-10');
  const finds = [
    ...buildWalk(
      firstVisit,
      [48.2903, 11.6526, 0],
      [
        addCover(taxa.brome, '3'),
        addCover(taxa.sedge, '2'),
        addCover(taxa.adonis, '1'),
        addCover(taxa.pasqueflower, 'r'),
      ],
    ),
    ...buildWalk(
      secondVisit,
      [48.2903, 11.6526, 0],
      [
        addCover(taxa.brome, '4'),
        addCover(taxa.sedge, '2'),
        addCover(taxa.adonis, '+'),
        addCover(taxa.flax, '+'),
        { ...taxa.pasqueflower, count: 0 },
      ],
    ),
  ];
  return {
    templates: [template],
    attributes: [cover],
    sites: [site],
    excursions: [firstVisit, secondVisit],
    finds,
  };
}

function buildPondMonitoring(): Required<
  Pick<RecordSet, 'sites' | 'excursions' | 'finds' | 'series' | 'measurements'>
> {
  const site = buildSite({ id: createId() });
  const excursion = buildExcursion({
    id: createId(),
    name: 'Gravel pit ponds',
    date: '2026-05-03',
    siteId: site.id,
  });
  const series = buildSeries({ id: createId(), siteId: site.id });
  const firstReadingMs = Date.parse('2026-03-22T08:10:00+02:00');
  const measurements = [62, 58, 61, 49, 44, 37, 41].map((value, week) =>
    buildMeasurement({
      seriesId: series.id,
      at: firstReadingMs + week * 7 * MS_PER_DAY,
      value,
      note: week === 6 ? 'After rain' : '',
    }),
  );
  const finds = buildWalk(
    excursion,
    [48.26, 11.69, 0.0003],
    [
      { ...taxa.treeFrog, count: 8 },
      { ...taxa.chiffchaff, count: 1 },
    ],
  );
  return { sites: [site], excursions: [excursion], finds, series: [series], measurements };
}

/** Made-up records of a bird survey, a plot visited in two years, and a pond with a gauge. */
export function buildSampleRecords(): Required<RecordSet> {
  const birds = buildBirdSurvey();
  const plot = buildPlotVisits();
  const pond = buildPondMonitoring();
  const finds = [...birds.finds, ...plot.finds, ...pond.finds];
  // In the order of SAMPLE_PICTURE_NAMES.
  const photographedTaxa = [
    taxa.ladysSlipper,
    taxa.brimstone,
    taxa.shrike,
    taxa.flyAgaric,
    taxa.flax,
    taxa.treeFrog,
  ];
  return {
    templates: [...birds.templates, ...plot.templates],
    attributes: [...birds.attributes, ...plot.attributes],
    sites: [...plot.sites, ...pond.sites],
    excursions: [...birds.excursions, ...plot.excursions, ...pond.excursions],
    finds,
    photos: photographedTaxa.map((taxon) => buildFindPhoto(finds, taxon)),
    series: pond.series,
    measurements: pond.measurements,
  };
}
