const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The default inlineRem of 14 would make every size on the phone differ from the preview.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/ui/theme/global.css',
  inlineRem: 16,
});
