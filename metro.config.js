const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// TypeBox's ES module build declares a top-level `Object`, which shadows the global that Metro's
// generated export code calls, so it throws on load. Its CommonJS build needs no such code.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName.startsWith('@sinclair/typebox') ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );

module.exports = config;
