import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useSnackbar } from '@/hooks/use-overlays';
import { playRewardedVideo } from '@/services/billing/rewarded-video';

export function useRewardedVideo(coinCount: number): Action {
  const { t } = useTranslation('store');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  return useAction(async () => {
    const outcome = await playRewardedVideo(account);
    showSnackbar(
      outcome === 'credited'
        ? t('coins.added', { count: coinCount })
        : t(`video.outcomes.${outcome}`),
    );
  });
}
