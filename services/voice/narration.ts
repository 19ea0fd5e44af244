import { AppState } from 'react-native';

import type { Account } from '@/services/account/account';
import type { SpeechOptions } from '@/services/device/speech';
import { EMPTY_THREAD, type Thread } from '@/stores/thread-store';
import { splitSpokenSentences } from '@/utils/spoken-text';

import { getDictationSession } from './dictation-session';

/** Reads the agent's running and future replies aloud. Returns the function that stops it. */
export function startNarration(
  account: Account,
  agentId: string,
  options: SpeechOptions,
): () => void {
  const { speech } = account.services;
  const dictationStore = getDictationSession(account).store;
  const getThread = (): Thread => account.threads.getState().threads[agentId] ?? EMPTY_THREAD;
  // Messages up to this one are history, even if they have not been loaded yet.
  const initialSequence = Math.max(
    account.records.getState().collections.agents[agentId]?.lastSequence ?? 0,
    getThread().messages.at(-1)?.sequence ?? 0,
  );
  // By message id. Infinity marks a message of which nothing more is to be read.
  const spokenSentenceCounts = new Map<string, number>();
  let isInBackground = false;
  const isMuted = (): boolean => isInBackground || dictationStore.getState().status !== 'idle';

  function readNewSentences(messageId: string, markdown: string, isComplete: boolean): void {
    if (isMuted()) spokenSentenceCounts.set(messageId, Infinity);
    const spokenCount = spokenSentenceCounts.get(messageId) ?? 0;
    if (spokenCount === Infinity) return;
    // While the reply streams, its last sentence may be unfinished.
    const sentences = splitSpokenSentences(markdown).slice(
      spokenCount,
      isComplete ? undefined : -1,
    );
    sentences.forEach((sentence) => speech.queueText(sentence, options));
    spokenSentenceCounts.set(messageId, spokenCount + sentences.length);
  }

  function readThread({ messages, streams }: Thread): void {
    for (const { id, sequence, role, text, stopped } of messages) {
      if (sequence <= initialSequence || spokenSentenceCounts.get(id) === Infinity) continue;
      if (stopped || role === 'user') void speech.stopSpeaking();
      else if (role === 'agent') readNewSentences(id, text, true);
      spokenSentenceCounts.set(id, Infinity);
    }
    for (const [id, { text }] of Object.entries(streams)) readNewSentences(id, text, false);
  }

  function stopIfMuted(): void {
    if (!isMuted()) return;
    void speech.stopSpeaking();
    readThread(getThread());
  }

  const unsubscribeFromThreads = account.threads.subscribe(({ threads }, previousState) => {
    if (threads[agentId] !== previousState.threads[agentId]) readThread(getThread());
  });
  const unsubscribeFromDictation = dictationStore.subscribe(stopIfMuted);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    isInBackground = state === 'background';
    stopIfMuted();
  });
  readThread(getThread());

  return () => {
    unsubscribeFromThreads();
    unsubscribeFromDictation();
    appStateSubscription.remove();
    void speech.stopSpeaking();
  };
}
