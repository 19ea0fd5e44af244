import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import type { Action } from '@/hooks/use-action';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { clearThread } from '@/services/api/threads';
import type { AgentPublic } from '@/types/api.generated';

export function useClearThread(agent: AgentPublic): Action {
  const { t } = useTranslation('chat');
  const account = useAccount();
  return useConfirmedAction(
    {
      icon: 'broom',
      title: t('clear.question'),
      message: t('clear.message', { name: agent.name }),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    },
    () => clearThread(account, agent),
  );
}
