import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConnectionStatus } from '@/hooks/use-connection';
import { useUser } from '@/hooks/use-records';
import type { PriceQuote } from '@/types/api.generated';

interface GenerateBarProps {
  priceQuery: UseQueryResult<PriceQuote>;
  isPromptValid: boolean;
  isPending: boolean;
  onGenerate: (shownPrice: number) => void;
}

/** The cost and the balance above Generate, which becomes "Get coins" when the balance is low. */
export function GenerateBar({
  priceQuery,
  isPromptValid,
  isPending,
  onGenerate,
}: GenerateBarProps): ReactElement {
  const { t } = useTranslation(['images', 'common']);
  const { colors } = useAppTheme();
  const { coinBalance } = useUser();
  const isOnline = useConnectionStatus() === 'online';
  const { data: quote, isError, refetch } = priceQuery;

  if (quote && !quote.isAvailable) {
    return <Banner icon="image-off-outline" text={t('errors.images_unavailable')} />;
  }
  if (!quote && isError && isOnline) {
    const action = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return (
      <Banner tone="error" icon="alert-circle-outline" text={t('priceFailed')} action={action} />
    );
  }

  const isBalanceLow = quote !== undefined && coinBalance < quote.coinsPerImage;
  return (
    <>
      <View style={styles.amounts}>
        <Text variant="labelLarge" style={styles.cost}>
          {quote && t('cost', { count: quote.coinsPerImage })}
        </Text>
        <Text
          variant="bodyMedium"
          style={{ color: isBalanceLow ? colors.warning : colors.onSurfaceVariant }}
        >
          {t('balance', { count: coinBalance })}
        </Text>
      </View>
      {isBalanceLow && !isPending ? (
        <Button
          icon="circle-multiple-outline"
          label={t('getCoins')}
          onPress={() => router.navigate('/store')}
        />
      ) : (
        <Button
          icon="creation"
          label={t('generate')}
          disabled={!quote || !isOnline || !isPromptValid}
          isLoading={isPending}
          onPress={() => quote && onGenerate(quote.coinsPerImage)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.xs,
  },
  cost: { fontWeight: '600' },
});
