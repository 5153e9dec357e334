const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not provide this global.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/*.gen.ts', 'screenshots', 'test-results', 'dev/public'] },
  expoConfig,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // Both rules report the documented default imports of axios, i18next and fast-check.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e'] },
            { target: './src/shared', from: ['./src/features', './src/app'] },
            { target: './src/features', from: './src/app' },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'navigator', 'window'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        { name: 'Intl', message: 'Locale data differs between phones. Use shared/i18n/use-date-format.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...['zod', 'zod/mini', '@hookform/resolvers/zod'].map((name) => ({
              name,
              message: 'Metro bundles all of Zod 4 with its locales. Use zod/v3 and standardSchemaResolver.',
            })),
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel adds 2.7 MB. Import lucide-react-native/icons/<name>.',
            },
            {
              name: 'react-native',
              importNames: ['Alert', 'Text', 'TextInput'],
              allowTypeImports: true,
              message: 'Use Sheet, Text or Input from shared/components.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use DeviceServices.crypto.getRandomBytes.' },
        ...['toSorted', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes does not provide this method on every supported version.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'NativeWind drops a style function on native. Use className with active:.',
        },
        {
          selector: 'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
          message: 'Animated components ignore className. Use style.',
        },
        {
          selector: 'JSXOpeningElement[name.name="LinearGradient"] > JSXAttribute[name.name="className"]',
          message: 'LinearGradient ignores className. Use style.',
        },
        {
          selector:
            ':matches(Literal[value=/(^|\\s)(text-(start|end)|border-[se](-|\\s|$)|[mp][lr]-|space-[xy]-|divide-|dark:)/], TemplateElement[value.raw=/(^|\\s)(text-(start|end)|border-[se](-|\\s|$)|[mp][lr]-|space-[xy]-|divide-|dark:)/])',
          message:
            'This class is dropped or not mirrored on native. Use ms-, me-, ps-, pe-, gap- and tokens.',
        },
        {
          selector:
            ':matches(Literal[value=/(^|\\s)font-(medium|semibold|bold)/], Property[key.name="fontWeight"])',
          message: 'Android needs one font family per weight. Use the weight prop of Text.',
        },
        {
          selector: ':matches(JSXText[value=/\\S/], JSXElement > JSXExpressionContainer > Literal)',
          message: 'Literal text is untranslated, and outside Text it crashes on native.',
        },
        {
          selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
          message: 'TextDecoder reads UTF-8 only on Hermes.',
        },
      ],
    },
  },
]);
