const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module is evaluated when it is first used, and not at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
