const ESM_PACKAGES = ['@noble', '@scure', 'uuid', 'modern-tar', 'mrz', 'otpauth'];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/src/adapters/native/', '/tests/(e2e|conformance)/'],
  transform: {
    '\\.(ts|js|mjs)$': [
      'babel-jest',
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
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = { projects: [nodeProject], testTimeout: 120_000 };
