import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { QueryContent } from '@/components/common/QueryContent';
import { spacing } from '@/constants/theme';
import { showLatestMessages } from '@/hooks/chat/use-linked-sequence';
import { useListStart } from '@/hooks/chat/use-list-start';
import { useThreadWindow } from '@/hooks/chat/use-thread-window';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentPublic } from '@/types/api.generated';
import type { ThreadItem } from '@/utils/thread-items';

import { JumpToLatestButton } from './JumpToLatestButton';
import { ThreadRow } from './message/ThreadRow';
import { OlderPageIndicator } from './OlderPageIndicator';

interface ThreadWindowProps {
  agent: AgentPublic;
  sequence: number;
}

interface WindowListProps extends ThreadWindowProps {
  query: ReturnType<typeof useThreadWindow>;
  items: ThreadItem[];
}

function WindowList({ agent, sequence, query, items }: WindowListProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useAppTheme();
  const isLinked = (item: ThreadItem): boolean =>
    item.type === 'stored' && item.message.sequence === sequence;
  const [initialIndex] = useState(() => Math.max(items.findIndex(isLinked), 0));
  // Rows added above the linked one before it is laid out would take its index.
  const [isPositioned, setIsPositioned] = useState(false);
  const { isAtStart, updateScrollPosition } = useListStart(items);
  const canLoadPage = isPositioned && !query.isFetching && !query.isError;
  const loadOlderPage = (): void => void query.fetchPreviousPage();
  const loadNewerPage = (): void => void query.fetchNextPage();

  return (
    <>
      <FlashList
        testID="thread-window"
        data={items}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <View style={isLinked(item) && { backgroundColor: colors.warningContainer }}>
            <ThreadRow
              item={item}
              agentId={agent.id}
              agentName={agent.name}
              agentIcon={agent.icon}
            />
          </View>
        )}
        initialScrollIndex={initialIndex}
        onLoad={() => setIsPositioned(true)}
        onStartReached={canLoadPage && query.hasPreviousPage ? loadOlderPage : undefined}
        onEndReached={canLoadPage && query.hasNextPage ? loadNewerPage : undefined}
        onScroll={({ nativeEvent }) => updateScrollPosition(nativeEvent)}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="text"
              label={t(query.isFetchNextPageError ? 'common:actions.tryAgain' : 'loadNewer')}
              isLoading={query.isFetchingNextPage}
              onPress={loadNewerPage}
            />
          ) : null
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isAtStart && query.hasPreviousPage && (
        <OlderPageIndicator
          isLoading={query.isFetchingPreviousPage}
          hasFailed={query.isFetchPreviousPageError}
          onPress={loadOlderPage}
        />
      )}
    </>
  );
}

/** A thread opened at one message, without loading the messages between it and the latest. */
export function ThreadWindow(props: ThreadWindowProps): ReactElement {
  const query = useThreadWindow(props.agent, props.sequence);
  return (
    <View style={styles.container}>
      <QueryContent query={query}>
        {(items) => <WindowList {...props} query={query} items={items} />}
      </QueryContent>
      <JumpToLatestButton onPress={showLatestMessages} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.xxl * 2 },
});
