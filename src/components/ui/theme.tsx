import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { View, type ViewStyle } from 'react-native';
import colorTokens from './colorTokens.json';

export type ColorScheme = keyof typeof colorTokens;
export type ColorRole = keyof typeof colorTokens.light;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorRole, string>;
}

/** A status colour; each has a tint to stand on. */
export type Tone = 'accent' | 'success' | 'warning' | 'info' | 'error' | 'secondary';

export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accentTint',
  success: 'bg-successTint',
  warning: 'bg-warningTint',
  info: 'bg-infoTint',
  error: 'bg-errorTint',
  secondary: 'bg-inset',
};

/** Only floating controls have a shadow; borders separate everything else. */
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' };

/** For library components that ignore `className`. */
export const FILL_STYLE: ViewStyle = { flex: 1 };

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorTokens.light },
  dark: { scheme: 'dark', colors: colorTokens.dark },
};

const CSS_VARIABLES = { light: vars(colorTokens.light), dark: vars(colorTokens.dark) };

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className="flex-1 bg-background" style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
