import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { FONT_FAMILIES, type FontWeight } from './fonts';
import { type ColorRole, useTheme } from './theme';

/** Limits text growth in bars that share the screen with its scrolling content. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Limits the growth of all text inside it, for bars, notices and controls that do not scroll. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

const VARIANTS = {
  title: { weight: 'bold', style: { fontSize: 28, lineHeight: 36 } },
  header: { weight: 'semibold', style: { fontSize: 19, lineHeight: 24 } },
  body: { weight: 'regular', style: { fontSize: 17, lineHeight: 22 } },
  label: { weight: 'regular', style: { fontSize: 15, lineHeight: 20 } },
  metadata: { weight: 'regular', style: { fontSize: 14, lineHeight: 19 } },
  small: { weight: 'regular', style: { fontSize: 13, lineHeight: 17 } },
  caption: {
    weight: 'semibold',
    style: { fontSize: 13, lineHeight: 17, letterSpacing: 0.8, textTransform: 'uppercase' },
  },
} satisfies Record<string, { weight: FontWeight; style: TextStyle }>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  weight?: FontWeight;
  isItalic?: boolean;
}

/** A nested `Text` inherits nothing, so it repeats its parent's variant and colour. */
export function Text({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  isItalic = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const fontFamily = FONT_FAMILIES[weight][isItalic ? 'italic' : 'upright'];
  return (
    <NativeText
      style={[VARIANTS[variant].style, { fontFamily, color: colors[color] }, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
}
