const { version: runtimeVersion } = require('@babel/runtime/package.json');

function createReactNativePreset({ keepsImports }) {
  const options = {
    // Without a version, Babel assumes 7.0 and copies each newer helper into every file.
    enableBabelRuntime: runtimeVersion,
    // Keeps class syntax, which Hermes supports.
    unstable_transformProfile: 'hermes-stable',
    disableImportExportTransform: keepsImports,
  };
  return ['module:@react-native/babel-preset', options];
}

module.exports = api => {
  // Metro transforms imports itself: see experimentalImportSupport in metro.config.js.
  const isMetro = api.caller(caller => caller?.name === 'metro');
  return {
    presets: [createReactNativePreset({ keepsImports: isMetro }), 'nativewind/babel'],
    plugins: [['module-resolver', { alias: { '@': './src' } }]],
    overrides: [
      {
        // Only Babel's re-exports are lazy. With Metro's, importing GestureHandlerRootView would
        // load the whole library and start Reanimated during launch.
        test: /react-native-gesture-handler.*index\.ts$/,
        presets: [createReactNativePreset({ keepsImports: false })],
      },
    ],
  };
};
