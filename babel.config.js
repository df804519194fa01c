module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
