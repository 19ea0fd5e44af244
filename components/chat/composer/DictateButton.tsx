import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { DictationOverlay } from '@/components/voice/DictationOverlay';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useLanguage } from '@/hooks/use-language';
import { useDictation } from '@/hooks/voice/use-dictation';
import { appendPhrase } from '@/utils/voices';

import type { ComposerPartProps } from './composer-parts';

const HOLD_DELAY_MS = 200;
// A thumb drifts while its owner speaks.
const HOLD_RETENTION_OFFSET = 160;

/** Holding dictates until the release. A tap, which a screen reader can make, dictates until Done. */
export function DictateButton({ updateDraft }: ComposerPartProps): ReactElement | null {
  const { t } = useTranslation('voice');
  const { colors } = useAppTheme();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const [isHeld, setIsHeld] = useState(false);
  const dictation = useDictation((transcript) =>
    updateDraft(({ text }) => ({ text: appendPhrase(text, transcript, language) })),
  );

  function startHold(): void {
    // The system's permission prompt takes over the touch, so no release would follow it.
    setIsHeld(dictation.hasAccess);
    dictation.startDictation();
  }

  function endHold(): void {
    if (isHeld) dictation.finishDictation();
    setIsHeld(false);
  }

  if (!dictation.isOffered) return null;
  return (
    <>
      <IconButton
        icon="microphone-outline"
        label={t('dictation.start')}
        accessibilityHint={t('dictation.hint')}
        color={dictation.status === 'idle' ? colors.onSurfaceVariant : colors.error}
        delayLongPress={HOLD_DELAY_MS}
        pressRetentionOffset={HOLD_RETENTION_OFFSET}
        onLongPress={startHold}
        onPressOut={endHold}
        onPress={dictation.startDictation}
      />
      {isFocused && dictation.status !== 'idle' && (
        <DictationOverlay dictation={dictation} isHeld={isHeld} />
      )}
    </>
  );
}
