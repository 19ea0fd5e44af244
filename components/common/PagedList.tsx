import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/utils/app-error';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { QueryContent } from './QueryContent';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: EmptyStateProps;
}

/** Shows the result of `usePagedQuery`, and loads its next page near the end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage || query.isPlaceholderData) return <LoadingState />;
    if (!query.isFetchNextPageError) return null;
    return <ErrorState errorCode={getErrorCode(query.error)} onRetry={loadNextPage} />;
  }

  return (
    <QueryContent query={query}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={
            emptyState && !query.isPlaceholderData ? <EmptyState {...emptyState} /> : null
          }
          ListFooterComponent={renderFooter()}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      )}
    </QueryContent>
  );
}
