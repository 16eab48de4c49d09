const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

const config = mergeConfig(defaultConfig, {
  transformer: {
    // A Cyrillic letter takes 6 bytes as an ASCII escape and 2 bytes as UTF-8.
    minifierConfig: { ...minifierConfig, output: { ...minifierConfig.output, ascii_only: false } },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The default inlineRem is 14, which would make h-12 42 dp instead of 48 dp.
  inlineRem: 16,
});
