import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '@/hooks/use-account';
import { useErrorText } from '@/hooks/use-error-text';
import { usePreference } from '@/hooks/use-preferences';
import type { AgentPublic, MessagePublic } from '@/types/api.generated';
import { createPreviewText } from '@/utils/text';

/** Tells a screen reader how each turn ended, while the thread has the focus. */
export function useReplyAnnouncement({ id: agentId, name }: AgentPublic): void {
  const { t } = useTranslation('chat');
  const { threads } = useAccount();
  const getErrorText = useErrorText();
  const [readsRepliesAloud] = usePreference('readsRepliesAloud');

  useFocusEffect(
    useCallback(() => {
      function describeReply({ error, stopped, text }: MessagePublic): string {
        if (error) return getErrorText(error.code);
        if (stopped) return t('announcements.stopped');
        // The narration already speaks the text.
        const preview = readsRepliesAloud ? '' : createPreviewText(text);
        return t('announcements.replied', { name, preview }).trim();
      }

      return threads.subscribe((state, previousState) => {
        const { turnUpdate, messages } = state.threads[agentId] ?? {};
        const isNewUpdate = turnUpdate !== previousState.threads[agentId]?.turnUpdate;
        if (!isNewUpdate || turnUpdate?.turnId !== null) return;
        const reply = messages?.findLast(({ sequence }) => sequence === turnUpdate.sequence);
        if (reply) AccessibilityInfo.announceForAccessibility(describeReply(reply));
      });
    }, [threads, agentId, name, readsRepliesAloud, getErrorText, t]),
  );
}
