const { light } = require('./src/components/ui/colorTokens.json');

// ThemeProvider sets one CSS variable per colour role, so no class needs a `dark:` variant.
const roleColors = Object.fromEntries(Object.keys(light).map((role) => [role, `var(--${role})`]));

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: { colors: { ...roleColors, transparent: 'transparent' } },
};
