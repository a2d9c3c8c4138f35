import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import {
  HOLLOW_COLOR,
  MARKER_OUTLINE_COLOR,
  MARKER_SIZES,
  type MarkerColor,
  MIXED_COLOR,
  TEMPLATE_COLORS,
} from '~/components/map/markerTokens';

type Expression = Exclude<CircleLayerStyle['circleColor'], string | undefined>;

export const SITE_IMAGE_NAME = 'fundort-site';

/** Both base styles use this font stack, so its digits are cached wherever their labels are. */
const COUNT_FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

const AGGREGATE_OPERATORS = {
  findCount: '+',
  presenceCount: '+',
  siteCount: '+',
  minColorIndex: 'min',
  maxColorIndex: 'max',
};

/** The wrapper documents only the long form, a reduce expression and a map expression. */
export const CLUSTER_PROPERTIES = Object.fromEntries(
  Object.entries(AGGREGATE_OPERATORS).map(([name, operator]) => [
    name,
    [
      [operator, ['accumulated'], ['get', name]],
      ['get', name],
    ],
  ]),
);

export const HAS_SITE: Expression = ['>', ['get', 'siteCount'], 0];
export const HAS_NO_SITE: Expression = ['==', ['get', 'siteCount'], 0];
export const IS_ABSENCE: Expression = ['all', HAS_NO_SITE, ['==', ['get', 'presenceCount'], 0]];
const HAS_SEVERAL_FINDS: Expression = ['>', ['get', 'findCount'], 1];
const FIND_COUNT_TEXT: Expression = ['to-string', ['get', 'findCount']];

function getTemplateColor(part: keyof MarkerColor): Expression {
  const paletteIndex: Expression = ['%', ['get', 'minColorIndex'], TEMPLATE_COLORS.length];
  return [
    'case',
    ['==', ['get', 'minColorIndex'], ['get', 'maxColorIndex']],
    [
      'match',
      paletteIndex,
      ...TEMPLATE_COLORS.flatMap((color, index) => [index, color[part]]),
      MIXED_COLOR[part],
    ],
    MIXED_COLOR[part],
  ];
}

const COUNT_STYLE: SymbolLayerStyle = {
  textFont: COUNT_FONTS,
  textSize: 13,
  textAllowOverlap: true,
};

const RADIUS: Expression = [
  'case',
  HAS_SEVERAL_FINDS,
  MARKER_SIZES.cluster / 2,
  MARKER_SIZES.find / 2,
];

export const FIND_CIRCLE_STYLE: CircleLayerStyle = {
  // Mapbox draws the stroke outside the radius.
  circleRadius: ['-', RADIUS, MARKER_SIZES.outline],
  circleColor: getTemplateColor('fill'),
  circleStrokeColor: MARKER_OUTLINE_COLOR,
  circleStrokeWidth: MARKER_SIZES.outline,
};

export const ABSENCE_CENTER_STYLE: CircleLayerStyle = {
  circleRadius: ['-', RADIUS, MARKER_SIZES.outline + MARKER_SIZES.absenceRing],
  circleColor: HOLLOW_COLOR.fill,
};

export const FIND_COUNT_STYLE: SymbolLayerStyle = {
  ...COUNT_STYLE,
  textField: ['case', HAS_SEVERAL_FINDS, FIND_COUNT_TEXT, ''],
  textColor: ['case', IS_ABSENCE, HOLLOW_COLOR.text, getTemplateColor('text')],
};

export const SITE_STYLE: SymbolLayerStyle = {
  ...COUNT_STYLE,
  iconImage: SITE_IMAGE_NAME,
  iconAllowOverlap: true,
  textField: ['case', ['>', ['get', 'findCount'], 0], FIND_COUNT_TEXT, ''],
  textAnchor: 'bottom-left',
  textOffset: [0.8, -0.6],
  textColor: HOLLOW_COLOR.text,
  textHaloColor: HOLLOW_COLOR.fill,
  textHaloWidth: MARKER_SIZES.outline,
};
