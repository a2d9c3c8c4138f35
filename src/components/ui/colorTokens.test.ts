import colorTokens from './colorTokens.json';
import type { ColorRole } from './theme';

const NEUTRAL_BACKGROUNDS: ColorRole[] = ['background', 'surface', 'inset'];

const BACKGROUNDS_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['foreground', [...NEUTRAL_BACKGROUNDS, 'accentTint', 'map']],
  ['secondary', [...NEUTRAL_BACKGROUNDS, 'accentTint', 'map']],
  ['accent', [...NEUTRAL_BACKGROUNDS, 'accentTint']],
  ['success', [...NEUTRAL_BACKGROUNDS, 'successTint']],
  ['warning', [...NEUTRAL_BACKGROUNDS, 'warningTint']],
  ['info', [...NEUTRAL_BACKGROUNDS, 'infoTint']],
  ['error', [...NEUTRAL_BACKGROUNDS, 'errorTint']],
  ['synonym', NEUTRAL_BACKGROUNDS],
  ['onFill', ['primary', 'recording', 'destructive', 'toast', 'media']],
  ['toastAction', ['toast']],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('%s theme', (scheme) => {
  const colors = colorTokens[scheme];

  it.each(BACKGROUNDS_BY_TEXT_ROLE)(
    'gives %s text a contrast of at least 4.5',
    (textRole, backgroundRoles) => {
      const failingRoles = backgroundRoles.filter(
        (role) => getContrastRatio(colors[textRole], colors[role]) < 4.5,
      );

      expect(failingRoles).toEqual([]);
    },
  );
});
