module.exports = {
  entry: [
    'src/core/index.ts',
    'dev/index.tsx',
    'dev/panel/index.tsx',
    'tests/e2e/*.e2e.ts',
    'tests/conformance/*.conformance.ts',
    'tests/fuzz/fuzzParser.ts',
    'tests/support/jest/*',
    'tools/screenshots/scenes/*.ts',
  ],
  ignoreBinaries: ['keepassxc-cli', 'pdfinfo', 'pdftoppm'],
  ignoreDependencies: [
    // Loaded by path.
    '@tesseract.js-data/eng',
    // Named by jest-expo's module mapper.
    '@expo/vector-icons',
    // Options of the transformer in jest.config.js.
    /^@babel\/plugin-transform-/,
    '@babel/preset-typescript',
  ],
  // Jest resolves an environment from the project root, and knip from the test file.
  ignoreUnresolved: ['./tests/support/jest/TimeZoneEnvironment.js'],
};
