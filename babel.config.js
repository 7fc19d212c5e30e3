module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites react-native-paper imports so that only the components in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
