const FEATURES = [
  'library',
  'duplicates',
  'import',
  'lightbox',
  'editor',
  'board',
  'capture',
  'practice',
  'settings',
  'indexing',
];

// Top to bottom. A folder imports only from the rows below its own.
const LAYERS = [
  ['app'],
  FEATURES,
  ['ui'],
  ['picture'],
  ['intake'],
  ['state'],
  ['db'],
  ['media'],
  ['platform'],
  ['basics'],
];

const zones = LAYERS.flatMap((row, depth) =>
  row.map((folder) => ({
    target: `./lib/${folder}`,
    from: LAYERS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `./lib/${other}`),
    message: 'Imports point down the layers in docs/architecture.md.',
  })),
).filter(({from}) => from.length > 0);

const COLOUR = String.raw`/^(#[0-9a-fA-F]{3,8}|white|black|gr[ae]y|red|(rgb|hsl)a?\(.*)$/`;
const colourLiterals = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
].map((selector) => ({
  selector,
  message: 'Take colours from the theme, so that the dark scope holds.',
}));

const missingInHermes = [
  'MemberExpression[property.name=/^(toSorted|groupBy|throwIfAborted)$/]',
  "MemberExpression[object.name='AbortSignal']",
  "MemberExpression[object.name='signal'][property.name='reason']",
  "MemberExpression[object.name='Intl']:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])",
  'Identifier[name=/^(WebAssembly|TextDecoder|structuredClone|crypto)$/]',
].map((selector) => ({
  selector,
  message: "The phone's JavaScript engine does not have this.",
}));

// Code that only ever runs in a browser, a Worker or a WebView.
const WEB_ENGINE = [
  '**/*.web.js',
  '**/*.worker.js',
  'lib/media/engine/**',
  'lib/media/pages/**',
];

module.exports = {
  root: true,
  extends: [
    'airbnb',
    'airbnb/hooks',
    'plugin:react/jsx-runtime',
    'plugin:prettier/recommended',
  ],
  parser: '@babel/eslint-parser',
  parserOptions: {
    requireConfigFile: false,
    babelOptions: {configFile: false, parserOpts: {plugins: ['jsx']}},
  },
  env: {es2022: true, 'shared-node-browser': true},
  globals: {
    __DEV__: 'readonly',
    cancelAnimationFrame: 'readonly',
    requestAnimationFrame: 'readonly',
  },
  ignorePatterns: [
    '/out/',
    '/build/',
    '/public/',
    '/android/',
    '/ios/',
    '/bench/dist/',
    '!.*.js',
  ],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones}],
    'import/prefer-default-export': 'off',
    // Ordered I/O and pixel loops are most of this app.
    'no-await-in-loop': 'off',
    'no-bitwise': 'off',
    'no-plusplus': 'off',
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement'],
    'no-console': 'error',
    'no-param-reassign': ['error', {props: false}],
    'no-restricted-imports': [
      'error',
      {
        name: 'react-native',
        importNames: ['Alert', 'Modal'],
        message: 'These ignore the dark scope. Use the dialogs in lib/ui.',
      },
    ],
    'react/jsx-filename-extension': ['error', {extensions: ['.js']}],
    'react/jsx-props-no-spreading': 'off',
    'react/prop-types': 'off',
    'react/require-default-props': 'off',
  },
  overrides: [
    {
      // three.js exports its loaders only under their full file names.
      files: ['lib/media/engine/model/**'],
      rules: {'import/extensions': 'off'},
    },
    {
      files: ['lib/**'],
      excludedFiles: WEB_ENGINE,
      rules: {'no-restricted-syntax': ['error', ...missingInHermes]},
    },
    {
      files: ['app', ...FEATURES, 'ui'].map((folder) => `lib/${folder}/**`),
      excludedFiles: ['lib/ui/theme.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...missingInHermes,
          ...colourLiterals,
        ],
        'react/jsx-no-literals': ['error', {ignoreProps: true}],
      },
    },
    {files: [...WEB_ENGINE, 'pages/**'], env: {browser: true, worker: true}},
    {
      files: ['*.config.js', '.*.js', 'scripts/**', 'bench/**', '__tests__/**'],
      env: {node: true},
      rules: {
        'import/no-extraneous-dependencies': ['error', {devDependencies: true}],
        'no-console': 'off',
      },
    },
    {
      // Functions given to page.evaluate run in the browser.
      files: ['bench/**', '__tests__/browser/**'],
      env: {browser: true},
    },
    {
      files: ['__tests__/**'],
      extends: ['plugin:jest/recommended'],
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
  ],
};
