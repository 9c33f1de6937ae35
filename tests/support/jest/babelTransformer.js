const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const babelJest = require('babel-jest');

const TOOLCHAIN_VERSIONS = ['@babel/core', 'babel-preset-expo', 'react-native-worklets'].map(
  (name) => require(`${name}/package.json`).version,
);
const BABEL_CONFIG = readFileSync(require.resolve('../../../babel.config.js'), 'utf8');

/**
 * babel-jest with a cheaper cache key. Its own key resolves the Babel configuration for every
 * file and includes absolute paths, so each checkout would transform React Native again.
 */
function createTransformer(babelOptions) {
  const configuration = JSON.stringify([babelOptions, TOOLCHAIN_VERSIONS, BABEL_CONFIG]);
  return {
    ...babelJest.createTransformer(babelOptions),
    getCacheKey: (sourceText, sourcePath, { config, instrument }) =>
      createHash('sha1')
        .update([configuration, instrument, relative(config.rootDir, sourcePath)].join('\0'))
        .update(sourceText)
        .digest('hex'),
  };
}

module.exports = { createTransformer };
