import type { DictationListener, DictationService } from '@/services/device/dictation';
import type { SpeechOptions, SpeechService, Voice } from '@/services/device/speech';

export class FakeSpeech implements SpeechService {
  voices: Voice[] = [
    { id: 'ava', name: 'Ava', locale: 'en-US' },
    { id: 'daniel', name: 'Daniel', locale: 'en-GB' },
    { id: 'monica', name: 'Mónica', locale: 'es-ES' },
  ];
  /** What has been queued since the last stop. */
  queue: ({ text: string } & SpeechOptions)[] = [];

  async listVoices() {
    return this.voices;
  }

  queueText(text: string, options: SpeechOptions) {
    this.queue.push({ text, ...options });
  }

  async stopSpeaking() {
    this.queue = [];
  }
}

export class FakeDictation implements DictationService {
  hasRecognizer = true;
  locale: string | null = null;
  /** Null unless the microphone is recording. */
  listener: DictationListener | null = null;

  isAvailable() {
    return this.hasRecognizer;
  }

  startListening(locale: string, listener: DictationListener) {
    this.locale = locale;
    this.listener = listener;
  }

  stopListening() {
    this.endRecognition(null);
  }

  abortListening() {
    this.endRecognition('dictation_failed');
  }

  endRecognition(errorCode: string | null) {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(errorCode);
  }
}
