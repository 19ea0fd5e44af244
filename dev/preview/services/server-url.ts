const STORAGE_KEY = 'preview/serverUrl';

/** Reads the server address at run time: `?server=URL`, which is remembered, then the build's. */
export function getPreviewServerUrl(): string {
  const requestedUrl = new URLSearchParams(window.location.search).get('server');
  if (requestedUrl) sessionStorage.setItem(STORAGE_KEY, requestedUrl);
  return (
    sessionStorage.getItem(STORAGE_KEY) ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${window.location.hostname}:8000`
  );
}
