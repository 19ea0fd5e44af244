import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Button } from './Button';

export interface EmptyStateProps {
  emoji: string;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

export function EmptyState({ emoji, title, hint, action }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <Text aria-hidden allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyMedium" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
        {hint}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 64,
  },
  emoji: { fontSize: 64, lineHeight: 80 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600', textAlign: 'center' },
  hint: { textAlign: 'center' },
  action: { marginTop: spacing.lg },
});
