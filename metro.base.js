const { getDefaultConfig } = require('expo/metro-config');

/** The bundler's settings for the app, or for a project in a folder inside it. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [module.path];
  // A module then runs at its first use, and launch skips those that Record does not need.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
