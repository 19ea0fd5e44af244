/** The outbox queue that sends a thread's messages and their uploads in order. */
export function getThreadQueueKey(agentId: string): string {
  return `thread/${agentId}`;
}
