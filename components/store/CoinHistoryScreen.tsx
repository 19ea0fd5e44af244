import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { useCoinHistory } from '@/hooks/store/use-coin-history';

import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';

/** It has no empty state, because every ledger starts with the signup bonus. */
export function CoinHistoryScreen(): ReactElement {
  const { t } = useTranslation('store');
  return (
    <Screen title={t('history.title')}>
      <PagedList
        query={useCoinHistory()}
        renderItem={(entry) => <LedgerRow entry={entry} />}
        header={
          <View style={styles.header}>
            <BalanceCard />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg, paddingTop: spacing.sm } });
