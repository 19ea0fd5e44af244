import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export interface SectionProps {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="labelMedium"
          style={[styles.title, { color: colors.primary }]}
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { fontWeight: '600', marginLeft: spacing.xs },
});
