const { withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

function withIosQuerySchemes(config, schemes) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.LSApplicationQueriesSchemes = [
      ...new Set([...(infoPlist.LSApplicationQueriesSchemes ?? []), ...schemes]),
    ];
    return modConfig;
  });
}

function withAndroidQuerySchemes(config, schemes) {
  return withAndroidManifest(config, (modConfig) => {
    const queries = (modConfig.modResults.manifest.queries ??= []);
    const declaredSchemes = queries
      .flatMap(({ intent = [] }) => intent)
      .map(({ data }) => data?.[0].$['android:scheme']);
    const missingSchemes = schemes.filter((scheme) => !declaredSchemes.includes(scheme));
    if (missingSchemes.length > 0) queries.push({ intent: missingSchemes.map(createViewIntent) });
    return modConfig;
  });
}

/** Lets the app detect installed map apps, and sets Android's map key from the environment. */
module.exports = function withMaps(config, { iosSchemes, androidSchemes }) {
  const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
  // Android's map view crashes without a key, so the app has to know whether there is one.
  config.extra = { ...config.extra, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) };
  return withPlugins(config, [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [withIosQuerySchemes, iosSchemes],
    [withAndroidQuerySchemes, androidSchemes],
  ]);
};
