const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const blockList = ['build', 'server'].map(name => new RegExp(`^${path.join(__dirname, name)}/`));

module.exports = withNativeWind(
  mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList } }),
  { input: './global.css', inlineRem: 16 },
);
