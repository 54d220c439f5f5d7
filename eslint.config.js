const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Top to bottom: a layer may import those after it, never those before. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services'];
const SERVER_LAYERS = ['commands', 'handlers', 'middleware', 'services', 'db', 'rules'];

const downwardsOnly = (root, layers) =>
  layers.slice(1).map((layer, place) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, place + 1).map((above) => `${root}/${above}`),
  }));

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'test-results/', 'playwright-report/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...downwardsOnly('src', APP_LAYERS),
            ...downwardsOnly('backend/src', SERVER_LAYERS),
            { target: ['src/i18n', 'src/theme'], from: APP_LAYERS.map((layer) => `src/${layer}`) },
            { target: 'contract', from: ['src', 'backend', 'content'] },
            { target: 'content', from: ['src', 'backend'] },
            { target: 'src', from: ['backend', 'content'] },
            { target: 'backend/src', from: ['src', 'content'] },
          ],
        },
      ],
    },
  },
]);
