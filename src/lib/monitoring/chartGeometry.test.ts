import { findNearestPoint, formatPolyline, projectSamples } from './chartGeometry';

it('spaces points by their time, not by their index', () => {
  const viewport = {
    width: 120,
    height: 70,
    padding: 10,
    timeRange: { min: 0, max: 1000 },
    valueRange: { min: -5, max: 5 },
  };
  const samples = [
    { at: 0, value: -5, utcOffsetMinutes: 0 },
    { at: 100, value: 0, utcOffsetMinutes: 0 },
    { at: 1000, value: 5, utcOffsetMinutes: 0 },
  ];

  expect(formatPolyline(projectSamples(viewport, samples))).toBe('10.0,60.0 20.0,35.0 110.0,10.0');
});

it('tells points with equal times apart by their height', () => {
  const points = [
    { x: 50, y: 10 },
    { x: 50, y: 60 },
  ];

  expect(findNearestPoint(points, { x: 40, y: 52 })).toEqual({ x: 50, y: 60 });
});
