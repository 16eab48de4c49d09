const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without a version, Babel assumes 7.0 and copies each newer helper into every file.
    ['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }],
    'nativewind/babel',
  ],
  plugins: [['module-resolver', { alias: { '@': './src' } }]],
};
