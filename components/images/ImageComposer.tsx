import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ThemedTextInput } from '@/components/common/ThemedTextInput';
import { radius, spacing } from '@/constants/theme';
import { useDraft } from '@/hooks/chat/use-draft';
import { showLatestMessages } from '@/hooks/chat/use-linked-sequence';
import { useImagePrice } from '@/hooks/images/use-image-price';
import { useImageRequest } from '@/hooks/images/use-image-request';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentPublic } from '@/types/api.generated';

import type { AspectRatio } from './aspect-ratios';
import { AspectRatioPicker } from './AspectRatioPicker';
import { GenerateBar } from './GenerateBar';

const MAX_PROMPT_LENGTH = 4_000;

export function ImageComposer({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation('images');
  const { colors } = useAppTheme();
  const { draft, updateDraft } = useDraft(agent.id);
  const [aspectRatio, setAspectRatio] = useState<AspectRatio>('square');
  const prompt = draft.text.trim();
  const isTooLong = [...prompt].length > MAX_PROMPT_LENGTH;

  const priceQuery = useImagePrice();
  const requestImage = useImageRequest(priceQuery, () => {
    // Text that was edited while the request was pending is kept.
    updateDraft(({ text }) => ({ text: text === draft.text ? '' : text }));
    Keyboard.dismiss();
    showLatestMessages();
  });

  return (
    <Card style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <ThemedTextInput
        multiline
        aria-label={t('prompt')}
        placeholder={t('promptPlaceholder')}
        value={draft.text}
        onChangeText={(text) => updateDraft(() => ({ text }))}
        style={styles.input}
      />
      {isTooLong && <Banner tone="error" icon="alert-circle-outline" text={t('promptTooLong')} />}
      <AspectRatioPicker selectedRatio={aspectRatio} onSelect={setAspectRatio} />
      <GenerateBar
        priceQuery={priceQuery}
        isPromptValid={prompt !== '' && !isTooLong}
        isPending={requestImage.isPending}
        onGenerate={(price) => requestImage.run({ agentId: agent.id, prompt, aspectRatio }, price)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.composer,
  },
  input: {
    minHeight: 44,
    maxHeight: 88,
    paddingVertical: 0,
    paddingHorizontal: spacing.xs,
    fontSize: 15,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
