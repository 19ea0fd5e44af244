import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import { getDrafts } from '@/services/account/drafts';

/** Puts `prompt` in the composer, and asks first if that would replace other text. */
export function useReusePrompt(agentId: string, prompt: string): Action {
  const { t } = useTranslation();
  const { store } = getDrafts(useAccount());
  const dialog = useDialog();

  return useAction(async () => {
    const typedText = store.getState().drafts[agentId]?.text.trim();
    const canReplace =
      !typedText ||
      typedText === prompt ||
      (await dialog.confirm({
        icon: 'refresh',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
      }));
    if (canReplace) store.getState().updateDraft(agentId, () => ({ text: prompt }));
  });
}
