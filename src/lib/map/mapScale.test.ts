import { getGraticuleLines, getScaleBarSize } from './mapScale';
import { normalizeCoordinates, toCoordinates } from './projection';

it.each([
  [0, { lengthM: 100, widthPx: 84 }],
  [60, { lengthM: 50, widthPx: 84 }],
])('measures the scale bar at latitude %d', (lat, expected) => {
  expect(getScaleBarSize({ lat, lon: 0, zoom: 16 })).toEqual(expected);
});

it('draws the graticule at round degree values', () => {
  const { xValues, yValues } = getGraticuleLines(
    { lat: 51.48, lon: 0, zoom: 16 },
    { width: 200, height: 200 },
  );

  const getCoordinates = (x: number, y: number) => normalizeCoordinates(toCoordinates({ x, y }));
  expect(xValues.map((x) => getCoordinates(x, 0).lon)).toEqual([-0.001, 0, 0.001]);
  expect(yValues.map((y) => getCoordinates(0, y).lat)).toEqual([51.4795, 51.48, 51.4805]);
});
