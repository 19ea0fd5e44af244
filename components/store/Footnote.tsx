import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function Footnote({ text }: { text: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodySmall" style={[styles.text, { color: colors.onSurfaceVariant }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.lg, textAlign: 'center' } });
