import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function AuthHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.heading}>
      <Image source={require('@/assets/logo.png')} alt="" style={styles.logo} />
      <Text role="heading" variant="headlineSmall" style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" style={[styles.subtitle, { color: colors.onSurfaceVariant }]}>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  logo: { width: 80, height: 80, marginBottom: spacing.md },
  title: { fontWeight: '700', textAlign: 'center' },
  subtitle: { textAlign: 'center' },
});
