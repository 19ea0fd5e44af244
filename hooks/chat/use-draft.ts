import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { getDrafts } from '@/services/account/drafts';
import { EMPTY_DRAFT, type Draft } from '@/stores/draft-store';
import { isMessageTooLong } from '@/utils/message-length';

export interface DraftEditor {
  draft: Draft;
  /** Merges the fields that `getChanges` returns into the latest draft. */
  updateDraft: (getChanges: (draft: Draft) => Partial<Draft>) => void;
  isTooLong: boolean;
  canSend: boolean;
  sendDraft: Action;
}

export function useDraft(agentId: string): DraftEditor {
  const account = useAccount();
  const { store: draftStore, restoreDraft } = getDrafts(account);
  useEffect(() => restoreDraft(agentId), [restoreDraft, agentId]);
  const draft = useStore(draftStore, (state) => state.drafts[agentId] ?? EMPTY_DRAFT);
  const updateDraft: DraftEditor['updateDraft'] = (getChanges) =>
    draftStore.getState().updateDraft(agentId, getChanges);

  const text = draft.text.trim();
  const isTooLong = isMessageTooLong(text);

  const sendDraft = useAction(async () => {
    account.services.haptics.playImpact('light');
    updateDraft(() => EMPTY_DRAFT);
    try {
      await account.outbox.enqueue('message', {
        agentId,
        clientMessageId: randomUUID(),
        text,
        attachmentIds: draft.attachmentIds,
        composedAt: new Date().toISOString(),
        timezone: account.services.locale.getSettings().timezone,
      });
    } catch (error) {
      updateDraft((typedSince) => ({ ...draft, text: draft.text + typedSince.text }));
      throw error;
    }
  });

  const canSend = !isTooLong && (text !== '' || draft.attachmentIds.length > 0);
  return { draft, updateDraft, isTooLong, canSend, sendDraft };
}
