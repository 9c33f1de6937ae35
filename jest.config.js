const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const TRANSFORMER = '<rootDir>/tests/support/jest/babelTransformer.js';
const SOURCE_FILES = '\\.(m?js|jsx|tsx?)$';
const ESM_PACKAGES = ['@noble/', '@scure/', 'uuid/', 'modern-tar/', 'mrz/', 'otpauth/'];
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gluestack-ui/',
  '@gorhom/',
  '@react-navigation/',
  '@reduxjs/',
  'immer/',
  'jail-monkey/',
  'lucide-react-native/',
  'react-redux/',
  'standard-navigation/',
];

/** A fixed `id` lets every checkout on a computer share one transform cache. */
function createBaseProject(name, transformedPackages) {
  return {
    id: `kinfolio-${name}`,
    displayName: name,
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  };
}

const nodeProject = {
  ...createBaseProject('node', ESM_PACKAGES),
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/adapters/native/', '/tests/(e2e|conformance)/'],
  transform: {
    [SOURCE_FILES]: [
      TRANSFORMER,
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
};

function createPlatformProject(platform, preset) {
  const { '\\.[jt]sx?$': presetTransform, ...assetTransforms } = preset.transform;
  const [, babelOptions] = presetTransform;
  return {
    ...createBaseProject(platform, [...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs', 'node'],
    moduleNameMapper: preset.moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpScreenTests.ts'],
    testEnvironment: preset.testEnvironment,
    testMatch: ['**/*.test.tsx', '**/src/adapters/native/**/*.test.ts'],
    transform: { [SOURCE_FILES]: [TRANSFORMER, babelOptions], ...assetTransforms },
  };
}

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', getIOSPreset()),
    createPlatformProject('android', getAndroidPreset()),
  ],
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1GB',
};
