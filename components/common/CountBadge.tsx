import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { colors } = useAppTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <Text
        variant="labelSmall"
        maxFontSizeMultiplier={1.3}
        style={[styles.count, { color: colors.onPrimary }]}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  count: { fontWeight: '700', letterSpacing: 0 },
});
