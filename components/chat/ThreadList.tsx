import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { spacing } from '@/constants/theme';
import { useListStart } from '@/hooks/chat/use-list-start';
import { useThreadItems } from '@/hooks/chat/use-thread-items';
import { useThreadPages } from '@/hooks/chat/use-thread-pages';
import type { AgentPublic } from '@/types/api.generated';
import type { ThreadItem } from '@/utils/thread-items';

import { EmptyThread } from './EmptyThread';
import { JumpToLatestButton } from './JumpToLatestButton';
import { ThreadRow } from './message/ThreadRow';
import { OlderPageIndicator } from './OlderPageIndicator';

// The list follows new content only within this fraction of its height from the end.
const FOLLOW_THRESHOLD = 0.2;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const getItemKey = (item: ThreadItem): string => item.key;
const getItemType = (item: ThreadItem): string =>
  item.type === 'stored' ? item.message.role : item.type;

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
}

export function ThreadList({ agent }: { agent: AgentPublic }): ReactElement {
  const loadedItems = useThreadItems(agent);
  const pages = useThreadPages(agent.id);
  // A row's day heading and author depend on the row above it. The oldest loaded row waits for the
  // next page, or it would change height under the reader when that page arrives.
  const items = useMemo(
    () => (pages.hasOlderPage && loadedItems.length > 1 ? loadedItems.slice(1) : loadedItems),
    [loadedItems, pages.hasOlderPage],
  );
  const list = useRef<FlashListRef<ThreadItem>>(null);
  const scrollOffset = useRef(Infinity);
  const [isFollowing, setIsFollowing] = useState(true);
  const { isAtStart, updateScrollPosition } = useListStart(items);

  // Sending a message returns to the end from anywhere in the history.
  const lastItem = items.at(-1);
  const lastQueuedKey = lastItem?.type === 'queued' ? lastItem.key : null;
  useEffect(() => {
    if (lastQueuedKey !== null) list.current?.scrollToEnd({ animated: false });
  }, [lastQueuedKey]);

  // FlashList follows neither a list that shrinks, as with the keyboard, nor a row that grows
  // within 100 ms of the last scroll, as a streaming reply does.
  function keepEndVisible(): void {
    if (isFollowing) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // Only scrolling up stops following. A large delta can move the end out of range too.
  function updateFollowing(event: NativeScrollEvent): void {
    if (isNearEnd(event)) setIsFollowing(true);
    else if (event.contentOffset.y < scrollOffset.current) setIsFollowing(false);
    scrollOffset.current = event.contentOffset.y;
  }

  const { id, name, icon } = agent;
  const renderItem = useCallback<ListRenderItem<ThreadItem>>(
    ({ item }) => <ThreadRow item={item} agentId={id} agentName={name} agentIcon={icon} />,
    [id, name, icon],
  );

  if (items.length === 0) {
    // The list of a cleared thread starts again at its end, with no scroll event.
    if (!isFollowing) setIsFollowing(true);
    return <EmptyThread agent={agent} pages={pages} />;
  }
  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={list}
        testID="thread-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        drawDistance={500}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={({ nativeEvent }) => {
          updateFollowing(nativeEvent);
          updateScrollPosition(nativeEvent);
        }}
        onContentSizeChange={keepEndVisible}
        onStartReached={pages.hasOlderPage ? pages.loadNextPage : undefined}
        onStartReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isAtStart && pages.hasOlderPage && (
        <OlderPageIndicator
          isLoading={pages.isLoading}
          hasFailed={pages.errorCode !== null}
          onPress={pages.loadNextPage}
        />
      )}
      {!isFollowing && (
        <JumpToLatestButton onPress={() => list.current?.scrollToEnd({ animated: false })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.sm },
});
