const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without a version, Babel assumes 7.0 and copies each newer helper into every file.
        enableBabelRuntime: runtimeVersion,
        // Keeps class syntax, which Hermes V1 runs natively. The default profile compiles it to ES5.
        unstable_transformProfile: 'hermes-stable',
      },
    ],
    'nativewind/babel',
  ],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
};
