const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module that uses them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  // Reanimated requires the worklets plugin to be last.
  plugins: ['react-native-worklets/plugin'],
};
