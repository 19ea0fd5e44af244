import { defineAccountScoped } from '@/services/account/account-scoped';
import type { InterstitialAd, InterstitialAds } from '@/services/device/ads';

/** Loads one ad ahead of time, so that opening a chat never waits for the ad network. */
class InterstitialPreloader {
  private loadedAd: InterstitialAd | null = null;
  private isLoading = false;

  constructor(private readonly ads: InterstitialAds) {}

  /** Never rejects: having no ad is an ordinary outcome. */
  async preloadAd(): Promise<void> {
    if (this.loadedAd || this.isLoading) return;
    this.isLoading = true;
    this.loadedAd = await this.ads.load().catch(() => null);
    this.isLoading = false;
  }

  takeLoadedAd(): InterstitialAd | null {
    const ad = this.loadedAd;
    this.loadedAd = null;
    return ad;
  }
}

export const getInterstitialPreloader = defineAccountScoped(
  ({ services }) => new InterstitialPreloader(services.interstitialAds),
);
