export interface MarkerColor {
  fill: string;
  /** Has a contrast of at least 4.5 on `fill`. */
  text: string;
}

/** Markers stand on tiles and on the grey map alike, so their colours ignore the theme. */
export const MARKER_OUTLINE_COLOR = '#FFFFFF';
const LIGHT_TEXT_COLOR = '#FFFFFF';
const DARK_TEXT_COLOR = '#030712';

/** Six Okabe-Ito colours and two further ones. The blues come last, as the user's location is blue. */
export const TEMPLATE_COLORS: readonly MarkerColor[] = [
  { fill: '#D55E00', text: DARK_TEXT_COLOR },
  { fill: '#7B4FC9', text: LIGHT_TEXT_COLOR },
  { fill: '#009E73', text: DARK_TEXT_COLOR },
  { fill: '#E69F00', text: DARK_TEXT_COLOR },
  { fill: '#CC79A7', text: DARK_TEXT_COLOR },
  { fill: '#882255', text: LIGHT_TEXT_COLOR },
  { fill: '#56B4E9', text: DARK_TEXT_COLOR },
  { fill: '#0072B2', text: LIGHT_TEXT_COLOR },
];

/** For a cluster of finds with different templates. */
export const MIXED_COLOR: MarkerColor = { fill: '#4B5563', text: LIGHT_TEXT_COLOR };

/** For the inside of an absence, and for the count beside a site. */
export const HOLLOW_COLOR: MarkerColor = { fill: '#FFFFFF', text: DARK_TEXT_COLOR };

export const MARKER_SIZES = {
  find: 20,
  cluster: 34,
  site: 32,
  outline: 2,
  absenceRing: 3,
} as const;

/** The palette repeats. A null `colorIndex` stands for several templates. */
export function getMarkerColor(colorIndex: number | null): MarkerColor {
  if (colorIndex === null) return MIXED_COLOR;
  return TEMPLATE_COLORS[colorIndex % TEMPLATE_COLORS.length] ?? MIXED_COLOR;
}
