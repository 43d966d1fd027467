const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const INFRASTRUCTURE_LAYERS = ['database', 'api', 'rendering', 'adapters'];
const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores'];
const DATA_LAYERS = ['services', ...INFRASTRUCTURE_LAYERS];

/**
 * Imports point one way: screens → components → hooks → services → infrastructure → domain.
 * `forbidden` layers cannot be imported at all; `typeOnly` layers only with `import type`.
 */
const LAYER_RULES = {
  navigation: { forbidden: [], typeOnly: DATA_LAYERS },
  screens: { forbidden: [], typeOnly: ['navigation', ...DATA_LAYERS] },
  components: { forbidden: ['screens'], typeOnly: ['navigation', ...DATA_LAYERS] },
  hooks: { forbidden: ['screens', 'components'], typeOnly: ['navigation', 'database'] },
  stores: { forbidden: ['navigation', 'screens', 'components', 'hooks'], typeOnly: DATA_LAYERS },
  services: { forbidden: UI_LAYERS, typeOnly: [] },
  ...Object.fromEntries(
    INFRASTRUCTURE_LAYERS.map(layer => [
      layer,
      {
        forbidden: [...UI_LAYERS, 'services'],
        typeOnly: INFRASTRUCTURE_LAYERS.filter(other => other !== layer),
      },
    ])
  ),
  domain: { forbidden: [...UI_LAYERS, ...DATA_LAYERS, 'styles', 'translations'], typeOnly: [] },
};

const MANUAL_MEMOIZATION = {
  name: 'react',
  importNames: ['useMemo', 'useCallback'],
  message: 'React Compiler memoizes.',
};
const ZOD_4 = {
  name: 'zod',
  message: 'Import "zod/v3": Metro would bundle all of Zod 4, with every locale.',
};
const DEV_CODE = { regex: '^(\\.\\.?/)+(dev|tests)/', message: 'Release code ships without it.' };
const DEVICE_ADAPTERS = {
  regex: 'adapters/device/',
  message: 'Use the adapters that the entry point hands in.',
};
const FRAMEWORKS = { regex: '^(@?react|@?expo)', message: 'domain/ holds pure rules.' };

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [MANUAL_MEMOIZATION, ZOD_4], patterns },
    ],
  };
}

function createLayerPattern(layer, allowTypeImports) {
  return {
    regex: `^(@|(\\.\\./)+)${layer}/`,
    allowTypeImports,
    message: `This layer may import ${allowTypeImports ? 'only types' : 'nothing'} from ${layer}/.`,
  };
}

const layerConfigs = Object.entries(LAYER_RULES).map(([layer, { forbidden, typeOnly }]) => ({
  files: [`src/${layer}/**/*.{ts,tsx}`],
  rules: restrictImports([
    DEV_CODE,
    layer === 'domain' ? FRAMEWORKS : DEVICE_ADAPTERS,
    ...forbidden.map(other => createLayerPattern(other, false)),
    ...typeOnly.map(other => createLayerPattern(other, true)),
  ]),
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'artifacts/',
    'ios/',
    'server/',
    'src/api/generated/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks imports; these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['*.ts', '{dev,modules,scripts,src}/**/*.{ts,tsx}'],
    // Only the rules: Expo's configuration has registered the plugin and its parser.
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map(c => c.rules)),
      ...restrictImports([]),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // `async` without `await` turns a synchronous throw into the rejection that callers expect.
      '@typescript-eslint/require-await': 'off',
      // Interfaces declare callbacks as methods, and no implementation uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
  },
  { files: ['index.ts', '{modules,src}/**/*.{ts,tsx}'], rules: restrictImports([DEV_CODE]) },
  layerConfigs,
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
