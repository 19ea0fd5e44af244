import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRefresh } from '@/hooks/use-connection';

import type { EmptyStateProps } from './EmptyState';
import { RecordsPlaceholder } from './RecordsPlaceholder';

interface RecordListProps<Item> {
  records: readonly Item[];
  renderRecord: (record: Item) => ReactElement;
  emptyState: EmptyStateProps;
}

/** A list of synced records with pull to refresh and loading, error and empty states. */
export function RecordList<Item extends { id: string }>({
  records,
  renderRecord,
  emptyState,
}: RecordListProps<Item>): ReactElement {
  const { isRefreshing, refresh } = useRefresh();
  return (
    <FlashList
      data={records}
      keyExtractor={({ id }) => id}
      // The key keeps a row's pending action from moving to the record that reuses its cell.
      renderItem={({ item }) => (
        <View key={item.id} style={styles.row}>
          {renderRecord(item)}
        </View>
      )}
      ListEmptyComponent={<RecordsPlaceholder {...emptyState} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xl },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
