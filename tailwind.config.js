const { light } = require('./src/components/ui/colorTokens.json');

// ThemeProvider sets one CSS variable per colour role, so no class needs a `dark:` variant.
const roleColors = Object.fromEntries(Object.keys(light).map((role) => [role, `var(--${role})`]));

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // Unused, but with the default of 'media' NativeWind throws when the preview's dev server starts.
  darkMode: 'class',
  theme: { colors: { ...roleColors, transparent: 'transparent' } },
};
