import { AppError } from '@/utils/app-error';

export interface RewardedAd {
  /** Resolves when the ad closes. Only the ad network's callback to the server credits coins. */
  show(): Promise<'completed' | 'dismissed'>;
}

export interface RewardedAds {
  /** The ad network must repeat both values in its callback. Rejects if there is no ad. */
  load(verification: { userId: string; customData: string }): Promise<RewardedAd>;
}

export interface InterstitialAd {
  /** Resolves when the ad closes. */
  show(): Promise<void>;
}

export interface InterstitialAds {
  /** Rejects if there is no ad. */
  load(): Promise<InterstitialAd>;
}

/** The ads of a build that has no vendor. */
export const unavailableAds: RewardedAds & InterstitialAds = {
  async load() {
    throw new AppError({ code: 'ad_unavailable', message: 'This build has no ad implementation' });
  },
};
