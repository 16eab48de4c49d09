const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Replaces Metro's default list, which lacks NativeWind's JSX runtime. An inlined runtime adds a
// require call to every JSX element.
const nonInlinedRequires = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  'react-native-css-interop/jsx-runtime',
];

const config = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        // Smaller than Babel's import transform, and it inlines default imports too.
        experimentalImportSupport: true,
        inlineRequires: true,
        nonInlinedRequires,
      },
    }),
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // The default inlineRem is 14, which would make h-12 42 dp instead of 48 dp.
  inlineRem: 16,
});
