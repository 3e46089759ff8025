const boundaries = require('eslint-plugin-boundaries');

/** From top to bottom. A layer imports only those below it, and a slice only through its index. */
const SLICED_LAYERS = ['view', 'widget', 'feature', 'entity'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];

function allowImports(fromType, slicedTypes, otherTypes = ['shared', 'core']) {
  const targets = [
    ...slicedTypes.map((type) => ({ element: { type, fileInternalPath: 'index.ts' } })),
    ...otherTypes.map((type) => ({ element: { type } })),
  ];
  return { from: { element: { type: fromType } }, allow: { to: targets } };
}

module.exports = {
  files: ['{src,core,server}/**/*.{ts,tsx}'],
  ignores: ['**/__tests__/**'],
  plugins: { boundaries },
  settings: {
    'boundaries/elements': [
      ...SLICED_LAYERS.map((type) => ({ type, pattern: `src/${type}/*` })),
      ...['app', 'shared', 'platform'].map((type) => ({ type, pattern: `src/${type}` })),
      ...['core', 'server', ...TOOLING_DIRECTORIES].map((type) => ({ type, pattern: type })),
    ].map((element) => ({ ...element, partialMatch: false })),
  },
  rules: {
    'boundaries/dependencies': [
      'error',
      {
        default: 'disallow',
        policies: [
          allowImports('app', SLICED_LAYERS),
          allowImports('platform', SLICED_LAYERS),
          ...SLICED_LAYERS.map((type, index) => allowImports(type, SLICED_LAYERS.slice(index + 1))),
          allowImports('shared', [], ['core']),
          allowImports('server', [], ['core']),
        ],
      },
    ],
  },
};
