/** Returns a copy of `records`, oldest first. */
export function sortByCreation<Item extends { createdAt: string }>(
  records: readonly Item[],
): Item[] {
  return [...records].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** Returns a copy of `records`, most recently changed first. */
export function sortByLatestUpdate<Item extends { updatedAt: string }>(
  records: readonly Item[],
): Item[] {
  return [...records].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
