const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import each icon from lucide-react-native/icons/<name>.',
  },
  {name: 'lodash-es', message: 'Import each function from lodash-es/<name>.'},
  {name: 'lodash', message: 'Import each function from lodash-es/<name>.'},
];
const NATIVE_IMPORTS = {
  group: ['~native', '~native/**', '**/native/**', '../**/native', './native'],
  message: 'Only index.js imports src/native. Use the injected device.',
};
const SCREEN_IMPORTS = {
  group: ['~screens/**'],
  message: 'Only src/routes imports screens. Move shared code to ~components.',
};
const DEV_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', 'react-dom', 'react-native-web'],
  message: 'Release code imports nothing from dev/, e2e/ or the web platform.',
};
const DOM_GLOBALS = [
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
].map(name => ({name, message: 'Use the injected device, not the DOM.'}));
const WEB_BRANCHES = [
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
].map(selector => ({selector, message: 'The app has no web branch.'}));
// These work in Node and Chromium, so no test would fail on them.
const PHONE_INCOMPATIBILITIES = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!='NumberFormat']",
    message:
      'Hermes lacks most of Intl. Use ~utils/dateFormat or ~utils/textFormat.',
  },
  {
    selector: "NewExpression[callee.name='URL']",
    message: "React Native's URL does not parse custom schemes.",
  },
  {
    selector: "Property[key.name='fontWeight']",
    message: "Each weight is its own font family. Use Text's weight prop.",
  },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Take colours from src/theme.',
};
const TEST_FILES = ['*.test.js'];

const restrictImports = (...patterns) => [
  'error',
  {paths: BARREL_IMPORTS, patterns},
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['/out/', '/coverage/', '/vendor/', '*.d.ts'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': {'babel-module': {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', {ignore: ['^[^.~]']}],
    'max-lines': ['error', 300],
    'no-restricted-imports': restrictImports(),
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': ['error', ...DOM_GLOBALS],
        'no-restricted-imports': restrictImports(DEV_IMPORTS),
        'no-restricted-syntax': [
          'error',
          ...WEB_BRANCHES,
          ...PHONE_INCOMPATIBILITIES,
          COLOR_LITERAL,
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**', ...TEST_FILES],
      rules: {
        'no-restricted-imports': restrictImports(DEV_IMPORTS, NATIVE_IMPORTS),
      },
    },
    {
      files: ['src/components/**', 'src/hooks/**', 'src/screens/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': restrictImports(
          DEV_IMPORTS,
          NATIVE_IMPORTS,
          SCREEN_IMPORTS,
        ),
      },
    },
    {
      files: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...WEB_BRANCHES,
          ...PHONE_INCOMPATIBILITIES,
        ],
      },
    },
    {
      files: TEST_FILES,
      rules: {'jest/no-disabled-tests': 'error'},
    },
    {files: ['dev/**', 'e2e/**', '*.config.js'], env: {node: true}},
    {files: ['dev/**', 'jest.*.js'], env: {jest: true}},
    // Playwright runs some of these files' callbacks in the page.
    {
      files: [
        'dev/preview/**',
        'dev/screenshots/**',
        'dev/browser/**',
        'e2e/**',
      ],
      env: {browser: true},
    },
    {
      files: ['dev/preview/**'],
      rules: {'react-native/no-inline-styles': 'off'},
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
