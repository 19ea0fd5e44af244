import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useErrorText } from '@/hooks/use-error-text';
import type { ImageCard } from '@/types/api.generated';

import { ReusePromptButton } from './ReusePromptButton';

/** The card of a failed or cancelled image. */
export function ImageRefund({ card, agentId }: { card: ImageCard; agentId: string }): ReactElement {
  const { t } = useTranslation('images');
  const { colors } = useAppTheme();
  const getErrorText = useErrorText();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        {card.errorCode !== null && (
          <Text variant="bodyMedium">{getErrorText(card.errorCode)}</Text>
        )}
        <Text variant="labelLarge" style={{ color: colors.success }}>
          {t('card.refunded', { count: card.price })}
        </Text>
      </View>
      <ReusePromptButton agentId={agentId} prompt={card.prompt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  texts: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: spacing.xs },
});
