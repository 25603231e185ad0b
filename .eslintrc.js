// A directory may import only from the entries before it.
const LAYERS = [['shared'], ['features'], ['widgets'], ['screens'], ['app']];
const FEATURE_LAYERS = [
  ['entities', 'account', 'medicineNames'],
  ['members', 'medicines', 'records'],
  ['doses', 'pages'],
  ['stock'],
  ['medicineChanges'],
  ['medicineForm', 'reminders', 'insights', 'sync'],
  ['dataExport', 'family', 'session', 'summary'],
].map(names => names.map(name => `features/${name}`));

const listLayerZones = layers =>
  layers.slice(0, -1).map((directories, index) => ({
    target: directories.map(directory => `./src/${directory}`),
    from: layers
      .slice(index + 1)
      .flat()
      .map(directory => `./src/${directory}`),
  }));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const GLOBALS_MISSING_IN_HERMES = [
  'structuredClone',
  'TextDecoder',
  'crypto',
  'FinalizationRegistry',
];
const PROPERTIES_MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'supportedValuesOf'},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'android',
    'ios',
    'out',
    'server',
    'src/shared/api/schema.ts',
  ],
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-assertions': [
          'error',
          {assertionStyle: 'never'},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...listLayerZones(LAYERS),
              ...listLayerZones(FEATURE_LAYERS),
              {target: './src', from: ['./dev', './test', './e2e']},
              {
                target: LAYERS.flat().map(layer => `./src/${layer}`),
                from: './src/native',
              },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
        'react-native/no-color-literals': 'error',
      },
    },
  ],
};
