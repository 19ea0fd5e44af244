import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useUser } from '@/hooks/use-records';

import { CoinStack } from './CoinStack';

export function CoinBalanceButton(): ReactElement {
  const { t } = useTranslation(['images', 'chat']);
  const { colors } = useAppTheme();
  const { coinBalance } = useUser();
  return (
    <Touchable
      label={t('balance', { count: coinBalance })}
      accessibilityHint={t('chat:screens.store')}
      onPress={() => router.navigate('/store')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.warningContainer }]}>
        <CoinStack coinCount={3} size={20} />
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.3}
          style={[styles.amount, { color: colors.onWarningContainer }]}
        >
          {coinBalance}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  amount: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
