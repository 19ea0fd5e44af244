import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { listMapApps } from '@/utils/map-links';

const PURPOSE_PATTERNS = {
  NSCameraUsageDescription: /attach/,
  NSMicrophoneUsageDescription: /dictate/,
  NSPhotoLibraryAddUsageDescription: /save/,
  NSPhotoLibraryUsageDescription: /attach/,
  NSSpeechRecognitionUsageDescription: /dictate/,
};
// expo-dev-client adds this key and strips it from release builds.
const DEVELOPMENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

/** Runs every config plugin, as a native build does. */
function readNativeConfig(mapsKey: string) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ANDROID_GOOGLE_MAPS_API_KEY: mapsKey,
      EXPO_PROJECT_ID: 'test-project',
    },
    encoding: 'utf8',
  });
  const { _internal, extra, locales } = JSON.parse(output);
  const infoPlist: InfoPlist = _internal.modResults.ios.infoPlist;
  const { manifest }: AndroidConfig.Manifest.AndroidManifest =
    _internal.modResults.android.manifest;
  return { infoPlist, manifest, extra, locales };
}

const { infoPlist, manifest, extra, locales } = readNativeConfig('');
const listProbedSchemes = (platform: string) =>
  listMapApps(platform).map(({ probeUrl }) => probeUrl.split(':')[0]);

test('iOS has a specific purpose string for each permission that the app uses, and no other', () => {
  const purposes = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PURPOSE_KEY,
  );
  const expectedPurposes = Object.entries(PURPOSE_PATTERNS).map(([key, pattern]) => [
    key,
    expect.stringMatching(pattern),
  ]);

  expect(Object.fromEntries(purposes)).toEqual(Object.fromEntries(expectedPurposes));
});

test.each(['es', 'zh-Hans'])('every purpose string is translated to %s', (language) => {
  const translations = JSON.parse(readFileSync(locales[language], 'utf8')).ios;

  expect(Object.keys(translations)).toEqual(Object.keys(PURPOSE_PATTERNS));
});

test('iOS plays and records no audio in the background', () => {
  expect(infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
});

test('Android declares only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions?.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS may query every map app', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(listProbedSchemes('ios'));
});

test('Android may query every map app and the speech recognizer', () => {
  const intents = manifest.queries.flatMap(({ intent = [] }) => intent);
  const schemes = intents.map(({ data }) => data?.[0]?.$['android:scheme']);
  const actions = intents.map(({ action }) => action?.[0]?.$['android:name']);

  expect(schemes).toEqual(expect.arrayContaining(listProbedSchemes('android')));
  expect(actions).toContain('android.speech.RecognitionService');
});

test('the app is told whether its Android build has a maps key', () => {
  const configWithKey = readNativeConfig('test-key');

  expect([extra.hasAndroidMapsKey, configWithKey.extra.hasAndroidMapsKey]).toEqual([false, true]);
  expect(configWithKey.manifest.application?.[0]?.['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
  });
});

test('the Expo project comes from the environment', () => {
  expect(extra.eas).toEqual({ projectId: 'test-project' });
});
