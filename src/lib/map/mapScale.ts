import { type MapCamera, type MapSize, panCamera } from './camera';
import { getParallelLengthM, getWorldSizePx, toWorldPoint } from './projection';

const MAX_SCALE_BAR_WIDTH_PX = 130;
const MAX_LINE_SPACING_PX = 140;

export interface ScaleBarSize {
  lengthM: number;
  widthPx: number;
}

/** The `WorldPoint` positions of meridians and parallels at round degree values. */
export interface GraticuleLines {
  xValues: number[];
  yValues: number[];
}

/** Rounds the positive `value` down to 1, 2 or 5 times a power of ten. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

function listRoundValues(min: number, max: number, maxStep: number): number[] {
  const step = floorToRoundNumber(maxStep);
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

export function getScaleBarSize({ lat, zoom }: MapCamera): ScaleBarSize {
  const metersPerPixel = getParallelLengthM(lat) / getWorldSizePx(zoom);
  const lengthM = floorToRoundNumber(MAX_SCALE_BAR_WIDTH_PX * metersPerPixel);
  return { lengthM, widthPx: Math.round(lengthM / metersPerPixel) };
}

export function getGraticuleLines(camera: MapCamera, { width, height }: MapSize): GraticuleLines {
  const lonPerPixel = 360 / getWorldSizePx(camera.zoom);
  const latPerPixel = (lonPerPixel * getParallelLengthM(camera.lat)) / getParallelLengthM(0);
  const longitudes = listRoundValues(
    camera.lon - (lonPerPixel * width) / 2,
    camera.lon + (lonPerPixel * width) / 2,
    lonPerPixel * MAX_LINE_SPACING_PX,
  );
  const latitudes = listRoundValues(
    panCamera(camera, 0, height / 2).lat,
    panCamera(camera, 0, -height / 2).lat,
    latPerPixel * MAX_LINE_SPACING_PX,
  );
  return {
    xValues: longitudes.map((lon) => toWorldPoint({ lat: 0, lon }).x),
    yValues: latitudes.map((lat) => toWorldPoint({ lat, lon: 0 }).y),
  };
}
