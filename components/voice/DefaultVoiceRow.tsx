import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/hooks/use-preferences';

import { VoicePickerRow } from './VoicePickerRow';

export function DefaultVoiceRow(): ReactElement {
  const { t } = useTranslation('voice');
  const [voiceId, setVoiceId] = usePreference('defaultVoiceId');
  return (
    <VoicePickerRow
      title={t('defaultVoice')}
      voiceId={voiceId}
      defaultLabel={t('systemVoice')}
      defaultVoiceId={null}
      onChange={setVoiceId}
    />
  );
}
