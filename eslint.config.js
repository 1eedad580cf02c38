const fs = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

const FEATURE_NAMES = fs.readdirSync(`${__dirname}/src/features`);
const TEST_FILES = ['**/tests/**', '**/*.test.{ts,tsx}', 'dev/testing/**', 'jest.setup.js'];

const IMPORT_ZONES = [
  {
    target: './src',
    from: ['./dev', './e2e', './benchmarks'],
    message: 'Production code does not import tooling.',
  },
  {
    target: ['./src/features', './src/shared'],
    from: './src/app',
    message: 'Imports run app → features → shared.',
  },
  {
    target: './src/shared',
    from: './src/features',
    message: 'Imports run app → features → shared.',
  },
  ...FEATURE_NAMES.map(name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: FEATURE_NAMES.map(other => (other === name ? `./${name}` : `./${other}/index.ts`)),
    message: 'Import another feature through its index.ts.',
  })),
];

const RESTRICTED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB.',
  },
  { name: 'react-native-web', message: 'Source is written for the phone.' },
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'server', 'src/shared/api/generated'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'react-native/no-raw-text': ['error', { skip: ['SvgText', 'TSpan', 'Trans'] }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'User text goes through react-i18next.' },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Source is written for the phone.',
        },
        {
          selector:
            "TSPropertySignature[typeAnnotation.typeAnnotation.type='TSBooleanKeyword'] > Identifier.key:not([name=/^(is|has|should|can|was|value$)/])",
          message: 'A boolean name starts with is, has, should, can or was.',
        },
      ],
    },
  },
  {
    files: ['src/**/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(react|react-native|react-i18next|axios|@/shared/(ports|sync|ui|infrastructure))$',
              allowTypeImports: true,
              message: 'domain/ has no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
  // The preview's frame and panel are React DOM.
  { files: ['dev/preview/**'], rules: { 'react-native/no-raw-text': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { jest: 'readonly' } } },
];
