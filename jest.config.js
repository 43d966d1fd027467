const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ])
);

const sharedOptions = { roots: ['<rootDir>/tests', '<rootDir>/src'], moduleNameMapper };

// Only strips types, so that functions passed to `page.evaluate` need no Babel helpers.
const nodeOptions = {
  ...sharedOptions,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@shopify/react-native-skia/lib/module)'],
};

// The preset omits `supportsReactCompiler`, which leaves React Compiler off.
const metroCaller = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  supportsReactCompiler: true,
};
const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 120_000,
  // An end-to-end worker also runs a browser and a server, and spends much of its time waiting.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNode.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/{unit,integration,perf}/**/*.test.tsx'],
      testEnvironment: '<rootDir>/tests/support/jest/NativeEnvironment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNative.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: metroCaller }] },
      transformIgnorePatterns: [
        expoIgnorePattern.replace('(?!(', '(?!(@shopify|@gorhom|@mdi|'),
        ...otherIgnorePatterns,
      ],
    },
    {
      ...nodeOptions,
      displayName: 'e2e',
      testMatch: ['<rootDir>/tests/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/jest/servePreview.ts',
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpE2e.ts'],
    },
    {
      ...nodeOptions,
      displayName: 'release',
      testMatch: ['<rootDir>/tests/release/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpNode.ts'],
    },
  ],
};
