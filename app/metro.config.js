const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');

// Metro serves from the repository root, which holds the hoisted packages, the
// workspace packages and the entry point of debug builds.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repositoryRoot],
  server: {unstable_serverRoot: repositoryRoot},
});
