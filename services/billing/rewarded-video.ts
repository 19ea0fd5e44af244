import type { Account } from '@/services/account/account';
import { createReward, fetchReward, refreshStore } from '@/services/api/store';
import type { RewardPublic } from '@/types/api.generated';

import { convertVendorError } from './vendor-errors';

const POLL_INTERVAL_MS = 1_000;
const MAX_POLL_COUNT = 10;

export type VideoOutcome = RewardPublic['state'] | 'dismissed';

async function waitForCallback(account: Account, rewardId: string): Promise<VideoOutcome> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const { state } = await fetchReward(account, rewardId);
    if (state !== 'pending') return state;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return 'pending';
}

/** Plays a video, then waits for the ad network to confirm it to the server. */
export async function playRewardedVideo(account: Account): Promise<VideoOutcome> {
  try {
    const reward = await createReward(account);
    const result = await account.services.rewardedAds
      .load({ userId: account.userId, customData: reward.id })
      .then((ad) => ad.show())
      .catch((error: unknown) => {
        throw convertVendorError(error, 'ad_unavailable');
      });
    return result === 'completed' ? await waitForCallback(account, reward.id) : result;
  } finally {
    void refreshStore(account);
  }
}
