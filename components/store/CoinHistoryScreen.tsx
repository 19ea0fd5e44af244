import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { spacing } from '@/constants/theme';
import { useCoinHistory } from '@/hooks/store/use-coin-history';
import { getErrorCode } from '@/utils/app-error';

import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';

/** It has no empty state, because every ledger starts with the signup bonus. */
export function CoinHistoryScreen(): ReactElement {
  const { t } = useTranslation('store');
  const query = useCoinHistory();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) return <LoadingState />;
    if (!query.isFetchNextPageError) return null;
    return <ErrorState errorCode={getErrorCode(query.error)} onRetry={loadNextPage} />;
  }

  return (
    <Screen title={t('history.title')}>
      <QueryContent query={query}>
        {(entries) => (
          <FlashList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <LedgerRow entry={item} />}
            ListHeaderComponent={BalanceCard}
            ListHeaderComponentStyle={styles.header}
            ListFooterComponent={renderFooter()}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadNextPage}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.lg, paddingTop: spacing.sm } });
