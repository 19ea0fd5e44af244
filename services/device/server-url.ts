/** Returns the server address of this build. A release build accepts only https. */
export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL is not set; see .env.example');
  if (!__DEV__ && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL=${serverUrl} must use https in a release build`);
  }
  return serverUrl;
}
