import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useAppTheme } from '@/hooks/use-app-theme';
import { usePreference } from '@/hooks/use-preferences';
import { useNarration } from '@/hooks/voice/use-narration';

import type { ComposerPartProps } from './composer-parts';

export function SpeakerToggle({ agent }: ComposerPartProps): ReactElement {
  const { t } = useTranslation('voice');
  const { colors } = useAppTheme();
  const [isOn, setIsOn] = usePreference('readsRepliesAloud');
  useNarration(agent, isOn);

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? 'volume-high' : 'volume-off'}
      size={22}
      label={t('readAloud')}
      color={isOn ? colors.primary : colors.onSurfaceVariant}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
