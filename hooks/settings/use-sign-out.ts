import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { useRuntime } from '@/hooks/use-runtime';

export function useSignOut(): Action {
  const { t } = useTranslation('settings');
  const { session } = useRuntime();
  const { outbox } = useAccount();
  const dialog = useDialog();
  return useAction(async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'logout',
      title: t('signOut.question'),
      message: t(outbox.entries.length > 0 ? 'signOut.unsentMessage' : 'signOut.message'),
      confirmLabel: t('signOut.title'),
    });
    if (isConfirmed) await session.signOut('requested');
  });
}
