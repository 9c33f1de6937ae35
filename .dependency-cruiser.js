const TEST_FILES = '\\.test\\.tsx?$|/testing/';

/** Forbids imports from `src/<layer>` into any part of `src` outside `allowedLayers`. */
function restrictLayer(layer, allowedLayers) {
  return {
    name: `${layer}-imports`,
    severity: 'error',
    from: { path: `^src/${layer}/` },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
  };
}

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    restrictLayer('core', []),
    restrictLayer('theme', []),
    restrictLayer('adapters', ['core']),
    restrictLayer('components', ['core', 'theme']),
    restrictLayer('state', ['core', 'theme']),
    restrictLayer('features', ['state', 'components', 'core', 'theme']),
    restrictLayer('app', ['features', 'state', 'components', 'core', 'theme']),
    {
      name: 'features-are-independent',
      severity: 'error',
      from: { path: '^src/features/([^/]+)/' },
      to: { path: '^src/features/', pathNot: '^src/features/$1/' },
    },
    {
      name: 'core-is-plain-typescript',
      severity: 'error',
      from: { path: '^src/core/' },
      to: { path: 'node_modules/(@?react|@?expo)' },
    },
    {
      name: 'node-modules-only-in-node-adapters',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/adapters/node/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'release-is-independent-of-dev',
      severity: 'error',
      from: { path: '^(index\\.ts|src/|tools/recover/)' },
      to: { path: '^(dev|tests|bench)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: TEST_FILES },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
