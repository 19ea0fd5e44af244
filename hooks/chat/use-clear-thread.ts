import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { clearThread } from '@/services/api/threads';
import type { AgentPublic } from '@/types/api.generated';

export function useClearThread({ id, name }: AgentPublic): Action {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const dialog = useDialog();
  return useAction(async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'broom',
      title: t('clear.question'),
      message: t('clear.message', { name }),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await clearThread(account, id);
  });
}
