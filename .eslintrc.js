// Directories of src/, top layer first. A layer imports only from itself and
// from the layers after it.
const LAYERS = [
  ['routes'],
  ['screens'],
  ['containers'],
  ['components'],
  ['hooks'],
  ['context', 'providers'],
  ['redux'],
  ['services'],
  ['table'],
  ['config'],
  ['estimate'],
  ['cutting'],
  ['utils'],
  ['theme', 'assets'],
];
const PURE_DIRECTORIES = ['table', 'config', 'estimate', 'cutting', 'utils'];
const STORE_DIRECTORIES = ['hooks', 'redux'];

const listForbiddenImports = (directory, layerIndex) => [
  '**/dev/**',
  '**/test/**',
  ...LAYERS.slice(0, layerIndex)
    .flat()
    .map(name => `~${name}`),
  ...(STORE_DIRECTORIES.includes(directory) ? [] : ['~redux', 'react-redux']),
  ...(PURE_DIRECTORIES.includes(directory)
    ? ['react*', '@react*', 'redux*', '@reduxjs']
    : []),
];

const layerOverrides = LAYERS.flatMap((directories, layerIndex) =>
  directories.map(directory => ({
    files: [`src/${directory}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...new Set(listForbiddenImports(directory, layerIndex))]},
      ],
    },
  })),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  globals: {performance: 'readonly'},
  ignorePatterns: ['build/', 'coverage/'],
  settings: {
    'import/resolver': {'babel-module': {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    ...layerOverrides,
    {
      files: ['./*.js', 'bench/**', 'dev/**', 'scripts/**', 'test/**'],
      env: {node: true, browser: true},
    },
  ],
};
