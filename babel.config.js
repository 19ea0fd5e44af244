module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Keeps the Paper components that the app does not import out of release bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
