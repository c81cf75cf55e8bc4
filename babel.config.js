module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Reanimated requires the worklets plugin to be last.
  plugins: ['react-native-worklets/plugin'],
};
