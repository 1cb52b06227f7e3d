import reactNative from '@react-native/eslint-config/flat';

const NATIVE_ONLY = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  'expo',
  'react-native-blob-util',
  'react-native-calendar-events',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-share',
].map(name => ({name, message: 'Import it in app/services/device only.'}));

const NOT_IN_HERMES = [
  ...[
    'toSorted',
    'toReversed',
    'toSpliced',
    'isWellFormed',
    'toWellFormed',
  ].map(property => ({property})),
  ...Object.entries({
    Intl: [
      'Segmenter',
      'RelativeTimeFormat',
      'ListFormat',
      'PluralRules',
      'DisplayNames',
      'supportedValuesOf',
    ],
    Object: ['groupBy'],
    Map: ['groupBy'],
    Array: ['fromAsync'],
    Promise: ['withResolvers'],
    AbortSignal: ['timeout', 'any'],
    URL: ['canParse', 'parse'],
  }).flatMap(([object, properties]) =>
    properties.map(property => ({object, property})),
  ),
].map(member => ({...member, message: 'The iPhone’s engine lacks it.'}));

const TOOLING = ['dev', 'test', 'bench', 'scripts'];

function forbidImports(folders, paths = []) {
  const regex = `^(\\.\\.?/)+(${folders.join('|')})(/|$)`;
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    'no-restricted-imports': ['error', {paths, patterns: [{regex, message}]}],
  };
}

export default [
  {
    ignores: ['.cache', '.expo', 'build', 'dist', 'ios', 'test-results'],
  },
  ...reactNative,
  {rules: {'no-void': ['error', {allowAsStatement: true}]}},
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['contract/**'],
    rules: forbidImports([...TOOLING, 'app', 'server']),
  },
  {
    files: ['server/**'],
    rules: forbidImports([...TOOLING, 'app', 'adapters']),
  },
  {files: ['server/main.ts'], rules: forbidImports([...TOOLING, 'app'])},
  {
    files: ['app/**'],
    rules: forbidImports(
      [...TOOLING, 'server', 'modules', '(services/)?device'],
      [
        ...NATIVE_ONLY,
        {
          name: 'react-native',
          importNames: ['Alert', 'Linking', 'Platform', 'Share'],
          message: 'Use the UI kit or a service that the entry point hands in.',
        },
      ],
    ),
  },
  {
    files: ['app/services/device/**', 'modules/**', 'App.tsx', 'index.js'],
    rules: forbidImports([...TOOLING, 'server']),
  },
  {
    files: ['{app,contract,modules,dev/native,dev/standIns}/**', 'App.tsx'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'navigator',
        'structuredClone',
        'window',
      ],
      'react-native/no-color-literals': 'error',
    },
  },
];
