const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '..');

/** Other tools create and delete files here while Metro is watching. */
const outputDirectories = ['.data', 'build', 'screenshots', 'test-results'];

function createDirectoryPattern(name) {
  const directory = path.join(repositoryRoot, name);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}(/|$)`);
}

// Metro serves from the repository root, which holds the hoisted packages, the
// workspace packages and the entry point of debug builds.
module.exports = mergeConfig(defaultConfig, {
  watchFolders: [repositoryRoot],
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...outputDirectories.map(createDirectoryPattern),
    ],
  },
  server: {unstable_serverRoot: repositoryRoot},
});
