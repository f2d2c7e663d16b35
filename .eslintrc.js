const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-device-info',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-view-shot',
];

const devImports = { group: ['@dev/*', '**/dev/*'], message: 'src/ must not import dev/.' };
const deviceImports = {
  group: [...DEVICE_LIBRARIES, '**/services/device/*'],
  message: 'Only src/services/device/ imports device libraries; use AppServices.',
};
const dataImports = {
  group: ['@/db/*', '@/api/*', '../**/db/*', '../**/api/*'],
  message: 'Screens and components read and write through hooks/queries.',
};
const impureImports = {
  group: ['react', 'react-*', '@react-*/*', '@tanstack/*', 'axios', '@/*', '!@/domain', 'uuid'],
  message: 'domain/ imports only domain/ and pure libraries.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'src/api/schema.d.ts'],
  rules: {
    'no-void': 'off',
    'react-native/no-inline-styles': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      plugins: ['i18next'],
      rules: {
        ...restrictImports(devImports, deviceImports),
        'i18next/no-literal-string': 'error',
      },
    },
    {
      files: ['src/services/device/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(devImports),
    },
    {
      files: ['src/screens/**', 'src/components/**', 'src/navigation/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(devImports, deviceImports, dataImports),
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(devImports, deviceImports, impureImports),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'domain/ takes the current instant as a parameter.',
          },
        ],
      },
    },
  ],
};
