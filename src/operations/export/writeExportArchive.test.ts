import { existsSync, readFileSync } from 'node:fs';
import { CancelledError } from '~/lib/async/cancellation';
import {
  buildExcursion,
  buildFind,
  buildMeasurement,
  buildPhoto,
  buildSeries,
  buildSite,
  DEFAULT_TIME_MS,
  EXCURSION_ID,
  SITE_ID,
} from '../../../dev/records/builders';
import { buildExportRequest } from '../../../dev/records/exportRequest';
import { ExportArchive } from '../../../dev/testing/ExportArchive';
import { createExportStorage, exportRecords } from '../../../dev/testing/exportRecords';
import { MS_PER_DAY } from '~/lib/time/localTime';
import { writeExportArchive } from './writeExportArchive';

describe('entries', () => {
  it.each([
    ['csv', ['finds.csv', 'excursions.csv', 'measurements.csv', 'attributes.csv']],
    ['darwinCore', ['occurrence.csv', 'meta.xml']],
    ['kml', ['finds.kml']],
    ['gpx', ['finds.gpx']],
  ] as const)('writes only the files of the format %s', async (format, expectedNames) => {
    const archive = await exportRecords({ finds: [buildFind()] }, { formats: [format] });

    expect(archive.listEntryNames()).toEqual(expectedNames);
  });

  it('omits a find without a position from KML and GPX only', async () => {
    const archive = await exportRecords({
      finds: [buildFind(), buildFind({ lat: null, lon: null }), buildFind()],
    });

    expect(archive.readTable('finds.csv')).toHaveLength(3);
    expect(archive.readTable('occurrence.csv')).toHaveLength(3);
    expect(archive.readPlacemarks()).toHaveLength(2);
    expect(archive.readWaypoints()).toHaveLength(2);
  });

  it('writes each of several pages of simultaneous finds once', async () => {
    const finds = Array.from({ length: 300 }, () => buildFind());

    const archive = await exportRecords({ finds }, { formats: ['csv'] });

    expect(archive.readTable('finds.csv').map((row) => row.findId)).toEqual(
      finds.map(({ id }) => id).sort(),
    );
  });

  it('writes a series and its excursion although there are no finds', async () => {
    const measurements = [5, 7, 9].map((value, day) =>
      buildMeasurement({ value, at: DEFAULT_TIME_MS + day * MS_PER_DAY }),
    );

    const archive = await exportRecords({ series: [buildSeries()], measurements });

    expect(archive.readTable('measurements.csv')).toMatchObject([
      { measuredAt: '2027-05-15T09:00:00+02:00', value: '5', unit: 'cm' },
      { measuredAt: '2027-05-16T09:00:00+02:00', value: '7', unit: 'cm' },
      { measuredAt: '2027-05-17T09:00:00+02:00', value: '9', unit: 'cm' },
    ]);
    expect(archive.readTable('excursions.csv')).toMatchObject([
      { excursionName: 'Isarauen North', excursionDate: '2027-05-15', findCount: '0' },
    ]);
  });

  it('names the site and the find of a measurement', async () => {
    const archive = await exportRecords({
      sites: [buildSite()],
      excursions: [buildExcursion({ siteId: SITE_ID })],
      finds: [buildFind({ id: 'find-1' })],
      series: [buildSeries({ findId: 'find-1' })],
      measurements: [buildMeasurement({ note: 'After rain' })],
    });

    expect(archive.readTable('measurements.csv')).toMatchObject([
      {
        seriesName: 'Pond 2 gauge',
        parameter: 'Water level',
        siteName: 'Gravel pit',
        findId: 'find-1',
        scientificName: 'Bellis perennis',
        note: 'After rain',
      },
    ]);
  });
});

describe('scope', () => {
  const siteRecords = {
    sites: [buildSite()],
    series: [buildSeries({ siteId: SITE_ID })],
    measurements: [buildMeasurement()],
  };
  const records = {
    ...siteRecords,
    excursions: [
      buildExcursion(),
      buildExcursion({ id: 'visit-2', siteId: SITE_ID, date: '2027-06-01' }),
      buildExcursion({ id: 'visit-1', siteId: SITE_ID, date: '2026-06-01' }),
    ],
    finds: [EXCURSION_ID, 'visit-1', 'visit-2'].map((excursionId) => buildFind({ excursionId })),
  };

  it('covers all visits of a site, oldest first', async () => {
    const archive = await exportRecords(records, { scope: { excursionIds: [], siteId: SITE_ID } });

    expect(archive.readTable('occurrence.csv')).toMatchObject([
      { eventID: 'visit-1', locationID: SITE_ID, locality: 'Gravel pit' },
      { eventID: 'visit-2', locationID: SITE_ID, locality: 'Gravel pit' },
    ]);
  });

  it('covers the series of a site without visits', async () => {
    const archive = await exportRecords(siteRecords, {
      scope: { excursionIds: [], siteId: SITE_ID },
    });

    expect(archive.readTable('measurements.csv')).toMatchObject([{ value: '41' }]);
    expect(archive.readTable('excursions.csv')).toEqual([]);
  });

  it('covers the series of a site once for two of its visits', async () => {
    const archive = await exportRecords(records, {
      scope: { excursionIds: ['visit-1', 'visit-2'] },
    });

    expect(archive.readTable('measurements.csv')).toHaveLength(1);
  });

  it('contains nothing of other excursions and sites', async () => {
    const archive = await exportRecords({
      ...records,
      photos: [buildPhoto({ excursionId: 'visit-1' })],
    });

    expect(archive.readTable('finds.csv')).toMatchObject([{ excursionId: EXCURSION_ID }]);
    expect(archive.readTable('measurements.csv')).toEqual([]);
    expect(archive.listEntryNames().filter((name) => name.startsWith('photos'))).toEqual([]);
  });
});

describe('photos', () => {
  const PHOTO_PATH = 'photos/Bellis-perennis_2027-05-15_090000.jpg';
  const records = {
    finds: [buildFind({ id: 'find-1' })],
    photos: [buildPhoto({ id: 'photo-1', findId: 'find-1', lat: 48.1, lon: 0 })],
  };

  it('links a photo from every table and from its placemark', async () => {
    const archive = await exportRecords(records);

    expect(archive.readText(PHOTO_PATH)).toBe('photo-1');
    expect(archive.readTable('photos.csv')).toMatchObject([
      {
        photoFile: PHOTO_PATH,
        findId: 'find-1',
        takenAt: '2027-05-15T09:00:00+02:00',
        decimalLatitude: '48.1',
        decimalLongitude: '0',
      },
    ]);
    expect(archive.readTable('finds.csv')).toMatchObject([{ photoFiles: PHOTO_PATH }]);
    expect(archive.readTable('occurrence.csv')).toMatchObject([{ associatedMedia: PHOTO_PATH }]);
    expect(archive.readPlacemarks()[0]?.description).toContain(`<img src="${PHOTO_PATH}"`);
  });

  it('mentions no photo if photos are excluded', async () => {
    const archive = await exportRecords(records, { includePhotos: false });

    const allText = archive.listEntryNames().map((name) => name + archive.readText(name));
    expect(allText.join()).not.toContain('.jpg');
  });

  it('reports a missing photo file and exports the rest', async () => {
    const storage = await createExportStorage(records);
    await storage.files.deleteFile(storage.files.getStorageUri('photos/photo-1.jpg'));
    const uri = storage.files.getCacheUri('export.zip');

    const result = await writeExportArchive(storage, buildExportRequest(), uri);

    const archive = new ExportArchive(readFileSync(uri));
    expect(result).toEqual({ missingPhotoCount: 1 });
    expect(archive.readTable('photos.csv')).toMatchObject([{ photoId: 'photo-1', photoFile: '' }]);
    expect(archive.readTable('finds.csv')).toMatchObject([{ photoFiles: '' }]);
  });

  it('reports progress, and leaves no file when cancelled halfway', async () => {
    const storage = await createExportStorage({
      photos: Array.from({ length: 6 }, () => buildPhoto()),
    });
    const uri = storage.files.getCacheUri('export.zip');
    const controller = new AbortController();
    const completedCounts: number[] = [];

    const result = writeExportArchive(storage, buildExportRequest(), uri, {
      signal: controller.signal,
      onProgress({ stage, completedCount }) {
        if (stage === 'photos') completedCounts.push(completedCount);
        if (completedCount === 3) controller.abort();
      },
    });

    await expect(result).rejects.toThrow(CancelledError);
    expect(completedCounts).toEqual([0, 1, 2, 3]);
    expect(existsSync(uri)).toBe(false);
  });
});
