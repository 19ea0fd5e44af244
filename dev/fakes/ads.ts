import type { AxiosInstance } from 'axios';

import type { InterstitialAds, RewardedAds } from '@/services/device/ads';

import type { RequestChoice } from './choice';

/** Acts as the ad network too: it delivers a callback that the dev server has signed. */
export function createFakeRewardedAds(
  devServer: AxiosInstance,
  requestChoice: RequestChoice,
): RewardedAds {
  return {
    load: async (verification) => ({
      async show() {
        const message = 'A rewarded video would play here.';
        const choice = await requestChoice('Test video', message, ['Fail', 'Cancel', 'Approve']);
        if (choice === 'Fail') throw new Error('The rewarded video failed to play');
        if (choice === 'Cancel') return 'dismissed';
        const { data: query } = await devServer.post<string>('/dev/ads/callbacks', verification);
        await devServer.get(`/rewards/callback?${query}`);
        return 'completed';
      },
    }),
  };
}

export function createFakeInterstitialAds(requestChoice: RequestChoice): InterstitialAds {
  return {
    load: async () => ({
      async show() {
        const message = 'An interstitial ad would show here.';
        const choice = await requestChoice('Test ad', message, ['Fail', 'Close ad']);
        if (choice === 'Fail') throw new Error('The interstitial failed to show');
      },
    }),
  };
}
