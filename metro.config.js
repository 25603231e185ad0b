const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('es-toolkit');

// Metro cannot resolve a blocked file, so importing one fails the bundle.
const BLOCKED_DIRECTORIES = [
  'benchmarks',
  'dev',
  'e2e',
  'out',
  'server',
  'test',
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: BLOCKED_DIRECTORIES.map(
      directory =>
        new RegExp(`^${escapeRegExp(__dirname)}[\\\\/]${directory}[\\\\/]`),
    ),
  },
});
