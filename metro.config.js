const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module on first use, which keeps other screens off the start-up path.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The app draws only Ionicons. Paper's optional dependency on this icon font would add 1.5 MB.
config.resolver.blockList = [
  config.resolver.blockList,
  /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/,
].flat();

module.exports = config;
