module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify/flash-list|@notifee|@exodus/bytes|@reduxjs/toolkit|react-redux|react-error-boundary|immer|uuid|fontkit|restructure|unicode-|dfa))',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './dev/testing/setupJest.js',
  ],
  // With a cold cache, the first test of a screen also compiles the modules that it loads.
  testTimeout: 240000,
};
