const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // The default inlineRem is 14, which would make h-12 42 dp instead of 48 dp.
  inlineRem: 16,
});
