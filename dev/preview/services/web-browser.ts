import type { WebBrowserService } from '@/services/device/web-browser';

const CLOSE_POLL_INTERVAL_MS = 300;

/** A browser cannot follow the app's deep link, so the fake consent page posts it to this window. */
export const previewWebBrowser: WebBrowserService = {
  openAuthSession(url) {
    const popup = window.open(`${url}&popup`, '_blank', 'width=420,height=640');
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        if (!popup || popup.closed) endSession(null);
      }, CLOSE_POLL_INTERVAL_MS);

      function receiveMessage({ source, data }: MessageEvent): void {
        if (source === popup) endSession(String(data));
      }
      function endSession(returnedUrl: string | null): void {
        clearInterval(timer);
        window.removeEventListener('message', receiveMessage);
        popup?.close();
        resolve(returnedUrl);
      }
      window.addEventListener('message', receiveMessage);
    });
  },
  async openPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};
