const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'e2e',
  'scripts',
  'dev',
  'index.ts',
  'src/adapters',
  'src/App.tsx',
  'src/navigation',
  'src/screens',
  'src/components',
  'src/hooks',
  'src/stores',
  'src/operations',
  'src/db',
  'src/services',
  'src/lib',
  'src/i18n',
];

/** Libraries that only `src/adapters` may import. */
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@rnmapbox/maps',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-location',
  'expo-mail-composer',
  'expo-network',
  'expo-sharing',
  'expo-sqlite',
  'react-native-tcp-socket',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./${layer}`,
    from: `./${higherLayer}`,
    except: layer === 'src/screens' && higherLayer === 'src/navigation' ? ['./types.ts'] : [],
    message: `${layer} must not import from ${higherLayer}.`,
  })),
);

const deviceImports = {
  group: [...DEVICE_LIBRARIES, 'node:*'],
  message: 'Use a service from src/services.',
};
const userInterfaceImports = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'This layer also runs in Node.',
};

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // The type checker covers these rules, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', '__DEV__', 'document', 'window', 'process'],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceImports] }] },
  },
  {
    files: ['src/{lib,db,operations}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [deviceImports, userInterfaceImports] }],
    },
  },
]);
