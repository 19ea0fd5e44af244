import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/use-account';
import { usePreference } from '@/hooks/use-preferences';
import { startNarration } from '@/services/voice/narration';
import type { AgentPublic } from '@/types/api.generated';

import { useVoices } from './use-voices';

/** Reads the agent's replies aloud while `isEnabled` and the screen has the focus. */
export function useNarration({ id: agentId, ttsVoice }: AgentPublic, isEnabled: boolean): void {
  const account = useAccount();
  const [defaultVoiceId] = usePreference('defaultVoiceId');
  const { locale, isLoading, findVoice } = useVoices();
  const voiceId = (findVoice(ttsVoice) ?? findVoice(defaultVoiceId))?.id;

  useFocusEffect(
    useCallback(() => {
      if (isEnabled && !isLoading) return startNarration(account, agentId, { locale, voiceId });
    }, [account, agentId, isEnabled, isLoading, locale, voiceId]),
  );
}
