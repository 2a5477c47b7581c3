const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for what Home shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper would bundle this optional 1.3 MB icon font, and it is given Ionicons to draw with.
config.resolver.blockList = [
  config.resolver.blockList,
  /vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

module.exports = config;
