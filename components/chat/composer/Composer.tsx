import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedTextInput } from '@/components/common/ThemedTextInput';
import { radius, shadow, spacing } from '@/constants/theme';
import { useDraft } from '@/hooks/chat/use-draft';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentPublic } from '@/types/api.generated';

import { COMPOSER_PARTS, type ComposerSlot } from './composer-parts';

/** The only subscriber to the draft, so a keystroke renders nothing outside it. */
export function Composer({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  const editor = useDraft(agent.id);

  function renderSlot(slotName: ComposerSlot): ReactNode {
    return COMPOSER_PARTS.filter(({ slot }) => slot === slotName).map(({ Part }, index) => (
      <Part key={index} agent={agent} {...editor} />
    ));
  }

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {renderSlot('header')}
      <ThemedTextInput
        multiline
        aria-label={t('composer.label')}
        placeholder={t('composer.placeholder', { name: agent.name })}

        value={editor.draft.text}
        onChangeText={(text) => editor.updateDraft(() => ({ text }))}
        style={styles.input}
      />
      <View style={styles.toolbar}>
        <View style={styles.slot}>{renderSlot('leading')}</View>
        <View style={styles.slot}>{renderSlot('trailing')}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.composer,
    boxShadow: shadow.composer,
  },
  input: {
    minHeight: 48,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 0,
    fontSize: 15,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingTop: 0,
  },
  slot: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
