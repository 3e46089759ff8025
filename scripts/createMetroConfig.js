const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

// Otherwise expo-router adds a 1 MB icon font for its native tabs to the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** Builds the Metro config of the entry point in `projectRoot`: the repository root or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
