import { buildFix, buildSite } from '../../../dev/records/builders';
import {
  formatDistance,
  getCompassPoint,
  getCourse,
  getSitePosition,
  sortByDistance,
} from './siteDistance';

describe('sortByDistance', () => {
  const sites = [
    buildSite({ name: 'A', lat: null, lon: null }),
    buildSite({ name: 'B', lat: 52, lon: 0 }),
    buildSite({ name: 'C', lat: 51.48, lon: 0 }),
  ];

  it('lists the nearest site first and sites without a position last', () => {
    const sortedSites = sortByDistance(sites, buildFix({ lat: 51.5, lon: 0 }));

    expect(sortedSites.map(({ site }) => site.name)).toEqual(['C', 'B', 'A']);
  });

  it('keeps the order without a fix', () => {
    expect(sortByDistance(sites, null).map(({ site }) => site.name)).toEqual(['A', 'B', 'C']);
  });
});

describe('getCourse', () => {
  it('crosses the antimeridian', () => {
    const course = getCourse(
      buildFix({ lat: 0, lon: 179.999 }),
      buildSite({ lat: 0, lon: -179.999 }),
    );

    expect(course).toEqual({ distanceM: expect.closeTo(222.6, 0), bearingDegrees: 90 });
  });

  it('has no bearing inside the accuracy circle of the fix', () => {
    const fix = buildFix({ lat: 48.26002, lon: 11.69, accuracyM: 4 });

    expect(getCourse(fix, buildSite({ lat: 48.26, lon: 11.69 }))?.bearingDegrees).toBeNull();
  });
});

it.each([
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [337, 'nw'],
  [359, 'n'],
])('names the bearing %d "%s"', (bearingDegrees, compassPoint) => {
  expect(getCompassPoint(bearingDegrees)).toBe(compassPoint);
});

it.each([
  [12.4, '12\u00a0m'],
  [999.6, '1\u00a0km'],
  [4960, '5\u00a0km'],
  [12_340, '12,3\u00a0km'],
  [1_234_500, '1.235\u00a0km'],
])('formats %d m as "%s"', (distanceM, expectedText) => {
  expect(formatDistance(distanceM, 'de')).toBe(expectedText);
});

it.each([
  ['gps', { accuracyM: 4 }],
  ['manual', { accuracyM: null }],
  ['none', { lat: null, lon: null }],
])('derives the position source "%s" of a site', (positionSource, fields) => {
  expect(getSitePosition(buildSite(fields)).positionSource).toBe(positionSource);
});
