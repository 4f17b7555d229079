const nativeOnlyPackages = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  '@sentry/*',
  'react-native-biometrics',
  'react-native-camera-kit',
  'react-native-config',
  'react-native-device-info',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
];

const barrelImports = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles the whole barrel.',
}));

const devImports = {
  group: ['**/dev', '**/dev/**', '**/e2e/**'],
  message: 'The app never imports development code.',
};

const nativeImports = {
  group: [...nativeOnlyPackages, '**/services/native/**'],
  message: 'Get device capabilities from useServices().',
};

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: barrelImports, patterns },
    ],
  };
}

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';

const restrictedSyntax = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)$/]",
    message: HERMES_MESSAGE,
  },
  {
    selector: "MemberExpression[property.name='formatToParts']",
    message: HERMES_MESSAGE,
  },
  { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'The app has no browser branch. Put the difference in dev/.',
  },
];

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a colour of src/theme.ts.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/build/', '/playwright-report/', '*.gen.ts'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: {
        ...restrictImports(devImports, nativeImports),
        'no-console': 'error',
        'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteral],
      },
    },
    {
      files: ['src/services/native/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: restrictImports(devImports),
    },
    {
      files: ['index.js'],
      rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
    },
    {
      files: ['src/theme.ts'],
      rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
    },
    {
      files: ['src/**/*.web.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: 'The app has no browser variants.' },
        ],
      },
    },
    {
      files: ['dev/panel/**', 'dev/preview/**'],
      env: { browser: true },
    },
    {
      files: ['e2e/**'],
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      rules: { 'no-empty-pattern': 'off' },
    },
  ],
};
