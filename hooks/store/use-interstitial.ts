import { useCallback, useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useUser } from '@/hooks/use-records';
import { useRuntime } from '@/hooks/use-runtime';
import { getInterstitialPreloader } from '@/services/billing/interstitial-preloader';
import { isInterstitialDue, recordChatOpen } from '@/utils/interstitial-cap';

/** Returns a function that counts a chat open and shows an ad if one is due. It never rejects. */
export function useInterstitial(): () => Promise<void> {
  const runtime = useRuntime();
  const preloader = getInterstitialPreloader(useAccount());
  const isFreeTier = useUser().tier === 'free';

  useEffect(() => {
    if (isFreeTier) void preloader.preloadAd();
  }, [isFreeTier, preloader]);

  return useCallback(async () => {
    if (!isFreeTier) return;
    const currentTime = new Date();
    const { adState } = runtime.preferences.getState();
    const ad = isInterstitialDue(adState, currentTime) ? preloader.takeLoadedAd() : null;
    runtime.updatePreferences({ adState: recordChatOpen(adState, ad && currentTime) });
    await ad?.show().catch(() => undefined);
    void preloader.preloadAd();
  }, [isFreeTier, preloader, runtime]);
}
