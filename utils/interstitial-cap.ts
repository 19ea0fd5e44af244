import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

const MIN_AD_INTERVAL_MS = 3 * millisecondsInMinute;
const OPENS_PER_AD = 3;

export const adStateSchema = z
  .object({ lastInterstitialAt: z.iso.datetime().nullable(), chatOpensSinceAd: z.int() })
  .catch({ lastInterstitialAt: null, chatOpensSinceAd: 0 });

export type AdState = z.infer<typeof adStateSchema>;

/** Whether the next chat open may show an ad. A new install counts from zero, so its first cannot. */
export function isInterstitialDue(state: AdState, currentTime: Date): boolean {
  if (state.chatOpensSinceAd + 1 < OPENS_PER_AD) return false;
  return (
    state.lastInterstitialAt === null ||
    currentTime.getTime() - Date.parse(state.lastInterstitialAt) >= MIN_AD_INTERVAL_MS
  );
}

export function recordChatOpen(state: AdState, adShownAt: Date | null): AdState {
  return adShownAt
    ? { lastInterstitialAt: adShownAt.toISOString(), chatOpensSinceAd: 0 }
    : { ...state, chatOpensSinceAd: state.chatOpensSinceAd + 1 };
}
