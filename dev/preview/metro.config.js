const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Bundles the app for a browser. Its one alias is the renderer. */
module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, '../..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would keep checkouts from sharing the transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
