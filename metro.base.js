const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/**
 * Returns the Metro configuration that the phone app and the browser preview share.
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    // NativeWind's default of 14 would make every size 12.5% smaller on a phone than in the preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
