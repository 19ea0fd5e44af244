/** Adds the developer's Expo project, which push notifications need, to app.json. */
module.exports = function addExpoProject({ config }) {
  const projectId = process.env.EXPO_PROJECT_ID;
  return projectId ? { ...config, extra: { ...config.extra, eas: { projectId } } } : config;
};
