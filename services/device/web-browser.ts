import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

export interface WebBrowserService {
  /** Resolves to the URL under `returnUrl` that ends the session, or to null if the user closes it. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
  openPage(url: string): Promise<void>;
}

export const deviceWebBrowser: WebBrowserService = {
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  async openPage(url) {
    await openBrowserAsync(url);
  },
};
