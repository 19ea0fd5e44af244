import { createStore } from 'zustand';

import type { Language } from '@/constants/languages';
import { defineAccountScoped } from '@/services/account/account-scoped';
import type { Services } from '@/services/device';
import { appendPhrase, getSpeechLocale } from '@/utils/voices';

// A recognizer that was stopped just after it started may never report its end.
const FINAL_RESULT_TIMEOUT_MS = 5_000;

export interface DictationState {
  status: 'idle' | 'starting' | 'listening' | 'finishing';
  transcript: string;
}

/** Receives all that was heard, also when recognition failed partway. */
type CompletionHandler = (transcript: string, errorCode: string | null) => void;

const IDLE_STATE: DictationState = { status: 'idle', transcript: '' };

/** Runs one dictation at a time and joins its phrases into a transcript. */
class DictationSession {
  readonly store = createStore<DictationState>(() => IDLE_STATE);
  private attempt: { onComplete: CompletionHandler } | null = null;
  private finalResultTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Services) {}

  async start(language: Language, onComplete: CompletionHandler): Promise<void> {
    if (this.attempt) return;
    const { dictation, locale, speech } = this.services;
    const attempt = { onComplete };
    this.attempt = attempt;
    this.store.setState({ status: 'starting' });
    await speech.stopSpeaking();
    if (this.attempt !== attempt) return;

    let finalText = '';
    this.store.setState({ status: 'listening' });
    dictation.startListening(getSpeechLocale(language, locale.getSettings().region), {
      onResult: (phrase, isFinal) => {
        if (this.attempt !== attempt || phrase.trim() === '') return;
        const transcript = appendPhrase(finalText, phrase, language);
        if (isFinal) finalText = transcript;
        this.store.setState({ transcript });
      },
      onEnd: (errorCode) => {
        if (this.attempt === attempt) this.complete(errorCode);
      },
    });
  }

  /** Stops recording and completes with what was heard. */
  finish(): void {
    const { status } = this.store.getState();
    if (status === 'starting') this.reset();
    if (status !== 'listening') return;
    this.store.setState({ status: 'finishing' });
    this.finalResultTimer = setTimeout(() => {
      this.complete(null);
      this.services.dictation.abortListening();
    }, FINAL_RESULT_TIMEOUT_MS);
    this.services.dictation.stopListening();
  }

  /** Stops recording and discards what was heard. */
  cancel(): void {
    this.reset();
    this.services.dictation.abortListening();
  }

  private complete(errorCode: string | null): void {
    const { attempt } = this;
    const { transcript } = this.store.getState();
    this.reset();
    attempt?.onComplete(transcript, errorCode);
  }

  private reset(): void {
    clearTimeout(this.finalResultTimer);
    this.attempt = null;
    this.store.setState(IDLE_STATE);
  }
}

export const getDictationSession = defineAccountScoped(
  ({ services }) => new DictationSession(services),
);
