import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { DialogFrame } from '@/components/common/DialogFrame';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { Dictation } from '@/hooks/voice/use-dictation';

interface DictationOverlayProps {
  dictation: Dictation;
  isHeld: boolean;
}

export function DictationOverlay({ dictation, isHeld }: DictationOverlayProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { colors } = useAppTheme();
  const scrollView = useRef<ScrollView>(null);
  const { transcript, finishDictation, cancelDictation } = dictation;
  const isFinishing = dictation.status === 'finishing';
  const secondaryStyle = { color: colors.onSurfaceVariant };

  const actions = isHeld ? (
    <Text variant="bodyMedium" style={[styles.hint, secondaryStyle]}>
      {t('dictation.release')}
    </Text>
  ) : (
    <>
      <Button
        variant="neutral"
        label={t('common:actions.cancel')}
        onPress={cancelDictation}
        style={styles.action}
      />
      <Button
        variant="contrast"
        label={t('dictation.done')}
        isLoading={isFinishing}
        onPress={finishDictation}
        style={styles.action}
      />
    </>
  );

  return (
    <DialogFrame
      icon="microphone"
      tint={isFinishing ? colors.primary : colors.error}
      title={isFinishing ? t('dictation.finishing') : t('dictation.listening')}
      actions={actions}
      onDismiss={finishDictation}
    >
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        style={[styles.transcript, { backgroundColor: colors.surfaceVariant }]}
        contentContainerStyle={styles.transcriptContent}
      >
        <Text variant="bodyLarge" style={transcript === '' && secondaryStyle}>
          {transcript || t('dictation.prompt')}
        </Text>
      </ScrollView>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  transcript: { height: 120, borderRadius: radius.card },
  transcriptContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  hint: { flex: 1, textAlign: 'center' },
  action: { flexGrow: 1 },
});
