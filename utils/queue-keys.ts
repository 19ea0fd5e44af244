/** The outbox queue that sends a thread's messages and their uploads in order. */
export function getThreadQueueKey(agentId: string): string {
  return `thread/${agentId}`;
}

/** The outbox queue that sends a record's edits, and a note's uploads, in order. */
export function getRecordQueueKey(collection: string, recordId: string): string {
  return `${collection}/${recordId}`;
}
