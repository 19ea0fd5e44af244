import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useUser } from '@/hooks/use-records';

import { CoinStack } from './CoinStack';

export function BalanceCard(): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const { colors } = useAppTheme();
  const { coinBalance } = useUser();
  const textStyle = { color: colors.onPrimaryContainer };
  return (
    <View accessible style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.texts}>
        <Text variant="labelLarge" style={textStyle}>
          {t('coins.balance')}
        </Text>
        <Text
          variant="headlineMedium"
          accessibilityLiveRegion="polite"
          style={[styles.amount, textStyle]}
        >
          {t('common:coins', { count: coinBalance })}
        </Text>
      </View>
      <CoinStack coinCount={4} size={60} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  amount: { fontWeight: '700' },
});
