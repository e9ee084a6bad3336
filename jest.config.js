const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'gifted-charts-core',
];

/** @param {'ios' | 'android'} platform */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{components,services}/**/*.test.{ts,tsx}',
      '<rootDir>/test/**/*.test.tsx',
    ],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/react-native-(reanimated|worklets)/plugin/',
    ],
    // Metro resolves this package to its source; its CommonJS build has callbacks that are not worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
  };
}

/**
 * @param {string} displayName
 * @param {string} directoryPattern
 */
function createNodeProject(displayName, directoryPattern) {
  return {
    displayName,
    testMatch: [`<rootDir>/${directoryPattern}/*.test.ts`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: ['/node_modules/(?!d3-|internmap)'],
  };
}

module.exports = {
  // The first render in a worker transforms the whole app.
  testTimeout: 180_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('logic', '{lib,storage,stores}/**'),
    createNodeProject('native', 'test/native'),
  ],
};
