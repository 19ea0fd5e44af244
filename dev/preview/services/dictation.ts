import type { DictationService } from '@/services/device/dictation';

const WORDS = 'Remind me to call the plumber tomorrow at 9'.split(' ');
const WORD_INTERVAL_MS = 150;

let endRecognition: (() => void) | null = null;

/** A recognizer that always hears the same sentence, a word at a time. */
export const previewDictation: DictationService = {
  isAvailable: () => true,
  startListening(_locale, listener) {
    let wordCount = 0;
    const timer = setInterval(() => {
      wordCount += 1;
      listener.onResult(WORDS.slice(0, wordCount).join(' '), false);
    }, WORD_INTERVAL_MS);
    endRecognition = () => {
      endRecognition = null;
      clearInterval(timer);
      listener.onEnd(null);
    };
  },
  stopListening: () => endRecognition?.(),
  abortListening: () => endRecognition?.(),
};
