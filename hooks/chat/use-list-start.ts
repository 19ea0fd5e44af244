import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { ThreadItem } from '@/utils/thread-items';

const MAX_START_OFFSET = 40;

interface ListStart {
  isAtStart: boolean;
  updateScrollPosition: (event: NativeScrollEvent) => void;
}

/** Tracks whether the list is scrolled to the first of `items`. */
export function useListStart(items: ThreadItem[]): ListStart {
  // A key is stored and not a flag, since rows are added above it with no scroll event.
  const [reachedKey, setReachedKey] = useState<string | null>(null);
  const firstKey = items[0]?.key ?? null;
  return {
    isAtStart: reachedKey !== null && reachedKey === firstKey,
    updateScrollPosition: ({ contentOffset }) =>
      setReachedKey(contentOffset.y <= MAX_START_OFFSET ? firstKey : null),
  };
}
