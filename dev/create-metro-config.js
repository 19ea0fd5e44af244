const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

/** Builds the Metro config of an entry in `projectRoot` that shares the repository's sources. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [rootConfig.projectRoot];
  config.resolver.blockList = rootConfig.resolver.blockList;
  return config;
};
