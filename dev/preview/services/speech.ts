import type { SpeechService, Voice } from '@/services/device/speech';

// Headless browsers have no voices; these make the picker usable there.
const SAMPLE_VOICES: Voice[] = [
  { id: 'sample-ava', name: 'Ava', locale: 'en-US' },
  { id: 'sample-daniel', name: 'Daniel', locale: 'en-GB' },
  { id: 'sample-karen', name: 'Karen', locale: 'en-AU' },
  { id: 'sample-monica', name: 'Mónica', locale: 'es-ES' },
  { id: 'sample-tingting', name: '婷婷', locale: 'zh-CN' },
];

export const previewSpeech: SpeechService = {
  async listVoices() {
    const voices = speechSynthesis
      .getVoices()
      .map(({ voiceURI, name, lang }) => ({ id: voiceURI, name, locale: lang }));
    return voices.length > 0 ? voices : SAMPLE_VOICES;
  },
  queueText(text, { locale, voiceId }) {
    const voice = speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceId) ?? null;
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), { lang: locale, voice }),
    );
  },
  stopSpeaking: async () => speechSynthesis.cancel(),
};
