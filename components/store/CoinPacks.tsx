import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useCheckout } from '@/hooks/store/use-purchases';
import type { StoreCatalog } from '@/hooks/store/use-store-catalog';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConnectionStatus } from '@/hooks/use-connection';

import { CoinStack } from './CoinStack';

const MAX_STACK_COIN_COUNT = 5;

export function CoinPacks({ catalog }: { catalog: StoreCatalog }): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const { colors } = useAppTheme();
  const isOnline = useConnectionStatus() === 'online';
  const { buyProduct, pendingProductId } = useCheckout();

  return (
    <Section title={t('coins.packs')}>
      <View style={[styles.packs, !isOnline && styles.disabled]}>
        {catalog.coinPacks.map(({ productId, coinCount }, index) => {
          const price = catalog.prices.get(productId);
          if (price === undefined) return null;
          return (
            <Touchable
              key={productId}
              label={t('coins.buy', { count: coinCount, price })}
              disabled={!isOnline || pendingProductId !== null}
              onPress={() => buyProduct(productId, t('coins.added', { count: coinCount }))}
              style={styles.pack}
            >
              <Card style={styles.card}>
                <CoinStack coinCount={Math.min(index * 2 + 1, MAX_STACK_COIN_COUNT)} size={48} />
                <Text variant="titleSmall" style={styles.label}>
                  {t('common:coins', { count: coinCount })}
                </Text>
                <View style={[styles.price, { backgroundColor: colors.primary }]}>
                  {pendingProductId === productId ? (
                    <ActivityIndicator color={colors.onPrimary} />
                  ) : (
                    <Text variant="labelLarge" style={[styles.label, { color: colors.onPrimary }]}>
                      {price}
                    </Text>
                  )}
                </View>
              </Card>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  packs: { flexDirection: 'row', gap: spacing.sm },
  disabled: { opacity: 0.45 },
  pack: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  label: { fontWeight: '600', textAlign: 'center' },
  price: { alignSelf: 'stretch', padding: 6, borderRadius: radius.pill },
});
