import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';

import { CoinStack } from '@/components/store/CoinStack';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useUser } from '@/hooks/use-records';

export function AccountSummary(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { email, tier, coinBalance } = useUser();
  return (
    <View style={styles.summary}>
      <Avatar.Text
        aria-hidden
        size={56}
        label={email.charAt(0).toUpperCase()}
        color={colors.onPrimary}
      />
      <Text variant="titleMedium" numberOfLines={1} ellipsizeMode="middle" style={styles.email}>
        {email}
      </Text>
      <View style={styles.pills}>
        <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="labelLarge" style={{ color: colors.onPrimaryContainer }}>
            {t(`tiers.${tier}`)}
          </Text>
        </View>
        <View style={[styles.pill, { backgroundColor: colors.warningContainer }]}>
          <CoinStack coinCount={3} size={18} />
          <Text variant="labelLarge" style={{ color: colors.onWarningContainer }}>
            {t('coins', { count: coinBalance })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  email: { fontWeight: '600' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
