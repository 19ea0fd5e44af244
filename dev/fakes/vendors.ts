import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Services } from '@/services/device';

import { createFakeInterstitialAds, createFakeRewardedAds } from './ads';
import { createFakeBilling } from './billing';
import type { RequestChoice } from './choice';

export function createFakeVendors(
  serverUrl: string,
  requestChoice: RequestChoice,
): Pick<Services, 'billing' | 'interstitialAds' | 'rewardedAds'> {
  const devServer = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    billing: createFakeBilling(devServer, requestChoice),
    interstitialAds: createFakeInterstitialAds(requestChoice),
    rewardedAds: createFakeRewardedAds(devServer, requestChoice),
  };
}
