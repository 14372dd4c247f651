const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** The folders of src/, highest first. A folder imports only from those after it. */
const LAYERS = [
  'device',
  'components',
  'hooks',
  'theme',
  'core',
  'controllers',
  'actions',
  'session',
  'generation',
  'export',
  'playback',
  'download',
  'model',
  'audio',
  'storage',
  'project',
  'composer',
  'synth',
  'dsp',
  'music',
  'notices',
  'work',
];
const PLAIN_LAYERS = LAYERS.slice(LAYERS.indexOf('core'));

const DEVICE_LIBRARIES = [
  'expo/fetch',
  'expo-battery',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-network',
  'expo-screen-orientation',
  'onnxruntime-react-native',
  'react-native-audio-api',
  'react-native-share',
  '@/modules/*',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higher) => `./src/${higher}`),
  message: 'Imports in src/ run down the layers, never up.',
}));

const shippedCodeZone = {
  target: ['./src', './app', './modules', './index.ts'],
  from: ['./dev', './test', './e2e', './scripts', './training'],
  message: 'The app ships without its tooling.',
};

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**/*.spec.ts'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/', 'out/'] },
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, shippedCodeZone] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'app/**/*.tsx'],
    ignores: ['src/device/**', ...TESTS],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Only src/device touches the device.' }] },
      ],
    },
  },
  {
    files: PLAIN_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react(?!-native-uuid)|expo($|[-/])|zustand$|onnxruntime-(?!common)|@/modules)',
              message: 'This layer runs in plain Node: no React, React Native or device library.',
            },
          ],
        },
      ],
    },
  },
]);
