module.exports = {
  entry: [
    'src/core/index.ts',
    'dev/index.tsx',
    'dev/panel/index.tsx',
    'tests/e2e/*.e2e.ts',
    'tests/conformance/*.conformance.ts',
    'tests/support/jest/*',
    'tools/screenshots/scenes/*.ts',
  ],
  ignoreBinaries: ['keepassxc-cli'],
  // The OCR model is loaded by path, and jest-expo's module mapper names the icon package.
  ignoreDependencies: ['@tesseract.js-data/eng', '@expo/vector-icons'],
};
