import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { usePreference } from '@/hooks/use-preferences';
import type { AgentFormValues } from '@/utils/agent-form';

import { VoicePickerRow } from './VoicePickerRow';

export function AgentVoiceSection(): ReactElement | null {
  const { t } = useTranslation('voice');
  const { values, setFieldValue } = useFormikContext<AgentFormValues>();
  const [defaultVoiceId] = usePreference('defaultVoiceId');
  if (values.kind === 'image') return null;

  return (
    <ListGroup>
      <VoicePickerRow
        title={t('title')}
        voiceId={values.ttsVoice}
        defaultLabel={t('defaultVoice')}
        defaultVoiceId={defaultVoiceId}
        onChange={(voiceId) => void setFieldValue('ttsVoice', voiceId)}
      />
    </ListGroup>
  );
}
