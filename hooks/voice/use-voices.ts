import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-runtime';
import type { Voice } from '@/services/device/speech';
import { getSpeechLocale, selectVoices } from '@/utils/voices';

export type NamedVoice = Voice & { name: string };

interface Voices {
  locale: string;
  /** The installed voices that speak the app's language. */
  voices: NamedVoice[];
  isLoading: boolean;
  /** Finds nothing for a voice chosen on another phone or for another language. */
  findVoice: (voiceId: string | null) => NamedVoice | undefined;
}

export function useVoices(): Voices {
  const { t } = useTranslation('voice');
  const services = useServices();
  const language = useLanguage();
  const locale = useMemo(
    () => getSpeechLocale(language, services.locale.getSettings().region),
    [language, services],
  );
  const { data, isPending } = useQuery({
    queryKey: ['voices'],
    queryFn: () => services.speech.listVoices(),
    gcTime: Infinity,
  });
  const voices = useMemo(
    () =>
      selectVoices(data ?? [], locale).map((voice, index) => ({
        ...voice,
        name: voice.name ?? t('picker.numberedVoice', { number: index + 1 }),
      })),
    [data, locale, t],
  );
  return {
    locale,
    voices,
    isLoading: isPending,
    findVoice: (voiceId) => voices.find(({ id }) => id === voiceId),
  };
}

/** Returns a function that speaks a sample. The sample stops when the component unmounts. */
export function useVoicePreview(): (voiceId: string | null) => void {
  const { t } = useTranslation('voice');
  const { speech } = useServices();
  const { locale, findVoice } = useVoices();
  useEffect(() => () => void speech.stopSpeaking(), [speech]);

  return (voiceId) => {
    void speech.stopSpeaking();
    speech.queueText(t('picker.sample'), { locale, voiceId: findVoice(voiceId)?.id });
  };
}
