import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { logUnexpectedError } from '@/utils/app-error';

export interface DictationListener {
  /** Reports the current phrase. After a final result the next phrase starts empty. */
  onResult(phrase: string, isFinal: boolean): void;
  /** Called once, last, with an app error code if recognition failed. */
  onEnd(errorCode: string | null): void;
}

export interface DictationService {
  isAvailable(): boolean;
  startListening(locale: string, listener: DictationListener): void;
  /** Recognizes what has been heard, then ends. */
  stopListening(): void;
  /** Ends with no further result. */
  abortListening(): void;
}

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, string>> = {
  'language-not-supported': 'dictation_language_unavailable',
  network: 'dictation_offline',
  'no-speech': 'dictation_no_speech',
  'not-allowed': 'dictation_denied',
  'service-not-allowed': 'dictation_disabled',
  'speech-timeout': 'dictation_no_speech',
};

/** Lets other apps resume the audio that recording interrupted. */
function releaseAudioSession(): void {
  try {
    if (Platform.OS === 'ios')
      recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    logUnexpectedError(error);
  }
}

export const deviceDictation: DictationService = {
  // Every iPhone has a recognizer; its availability flag also drops while the network does.
  isAvailable: () => Platform.OS === 'ios' || recognizer.isRecognitionAvailable(),

  startListening(locale, listener) {
    let errorCode: string | null = null;
    const subscriptions = [
      recognizer.addListener('result', ({ results: [result], isFinal }) => {
        if (result) listener.onResult(result.transcript, isFinal);
      }),
      recognizer.addListener('error', ({ error }) => {
        errorCode = ERROR_CODES[error] ?? 'dictation_failed';
      }),
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        releaseAudioSession();
        listener.onEnd(errorCode);
      }),
    ];
    recognizer.start({
      lang: locale,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      // The default mode, `measurement`, outlasts the recording and makes speech output quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
  },

  stopListening: () => recognizer.stop(),
  abortListening: () => recognizer.abort(),
};
