import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { logUnexpectedError } from '@/utils/app-error';
import { createSerialQueue } from '@/utils/serial-queue';

export interface Voice {
  id: string;
  /** Null where the system has only an identifier for it, as on Android. */
  name: string | null;
  /** A BCP 47 tag. */
  locale: string;
}

export interface SpeechOptions {
  locale: string;
  /** Must be installed: iOS refuses any other. Without it the locale's default voice speaks. */
  voiceId?: string;
}

export interface SpeechService {
  listVoices(): Promise<Voice[]>;
  /** Speaks `text` after whatever is already queued. */
  queueText(text: string, options: SpeechOptions): void;
  /** Empties the queue. Resolves once the audio session is free, and never rejects. */
  stopSpeaking(): Promise<void>;
}

// iOS lists its legacy voices, mostly sound effects such as "Bells", under this prefix.
const NOVELTY_VOICE_PREFIX = 'com.apple.speech.synthesis.voice.';

// Changes to the audio session are asynchronous and must not overtake each other.
const runSerially = createSerialQueue();
const queuedUtterances = new Set<symbol>();

/** Lets other apps' audio return to its normal volume. */
async function releaseAudioSession(): Promise<void> {
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false);
}

function finishUtterance(utterance: symbol): void {
  runSerially(async () => {
    if (queuedUtterances.delete(utterance) && queuedUtterances.size === 0)
      await releaseAudioSession();
  }).catch(logUnexpectedError);
}

async function startUtterance(text: string, { locale, voiceId }: SpeechOptions): Promise<void> {
  if (queuedUtterances.size === 0) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'duckOthers',
    });
  }
  const utterance = Symbol();
  queuedUtterances.add(utterance);
  const onEnd = (): void => finishUtterance(utterance);
  Speech.speak(text, {
    // On Android the module passes the whole tag to `Locale(language)`, which takes no region.
    language: Platform.OS === 'android' ? locale.split('-')[0] : locale,
    voice: voiceId,
    onDone: onEnd,
    onStopped: onEnd,
    onError: onEnd,
  });
}

export const deviceSpeech: SpeechService = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices
      .filter(({ identifier }) => !identifier.startsWith(NOVELTY_VOICE_PREFIX))
      .map(({ identifier, name, language }) => ({
        id: identifier,
        name: name === identifier ? null : name,
        locale: language,
      }));
  },

  queueText(text, options) {
    runSerially(() => startUtterance(text, options)).catch(logUnexpectedError);
  },

  stopSpeaking: () =>
    runSerially(async () => {
      if (queuedUtterances.size === 0) return;
      queuedUtterances.clear();
      await Speech.stop();
      await releaseAudioSession();
    }).catch(logUnexpectedError),
};
