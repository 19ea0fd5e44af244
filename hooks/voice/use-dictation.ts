import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useLanguage } from '@/hooks/use-language';
import { useSnackbar } from '@/hooks/use-overlays';
import { usePermission } from '@/hooks/use-permission';
import { getDictationSession, type DictationState } from '@/services/voice/dictation-session';

export interface Dictation extends DictationState {
  /** False on a phone with no recognizer, and after the user has denied access. */
  isOffered: boolean;
  hasAccess: boolean;
  startDictation: () => void;
  finishDictation: () => void;
  cancelDictation: () => void;
}

export function useDictation(onTranscript: (transcript: string) => void): Dictation {
  const account = useAccount();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const getErrorText = useErrorText();
  const permission = usePermission('dictation');
  const [isAvailable] = useState(() => account.services.dictation.isAvailable());
  const session = getDictationSession(account);
  const state = useStore(session.store);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') session.finish();
      });
      return () => {
        subscription.remove();
        session.finish();
      };
    }, [session]),
  );

  const startDictation = useAction(async () => {
    if (!(await permission.requestAccess())) {
      showSnackbar(getErrorText('dictation_denied'));
      return;
    }
    account.services.haptics.playImpact('light');
    await session.start(language, (transcript, errorCode) => {
      if (transcript !== '') onTranscript(transcript);
      else showSnackbar(getErrorText(errorCode ?? 'dictation_no_speech'));
    });
  });

  return {
    ...state,
    isOffered: isAvailable && permission.status !== undefined && permission.status !== 'denied',
    hasAccess: permission.status === 'granted',
    startDictation: startDictation.run,
    finishDictation: () => session.finish(),
    cancelDictation: () => session.cancel(),
  };
}
