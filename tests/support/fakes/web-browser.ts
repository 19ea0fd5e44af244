import type { WebBrowserService } from '@/services/device/web-browser';

export class FakeWebBrowser implements WebBrowserService {
  readonly openedUrls: string[] = [];
  /** How the next auth session ends; null means that the user closes it. */
  returnedUrl: string | null = null;

  async openAuthSession(url: string): Promise<string | null> {
    await this.openPage(url);
    return this.returnedUrl;
  }

  async openPage(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
