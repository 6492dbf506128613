module.exports = {
  // nativewind/babel also adds the react-native-worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
