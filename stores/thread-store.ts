import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { MessageDeltaEvent, MessagePublic, MessageSnapshotEvent } from '@/types/api.generated';

/** What the socket last said about the running turn, as of the message numbered `sequence`. */
export interface TurnUpdate {
  turnId: string | null;
  sequence: number;
}

export interface Thread {
  /** Stored messages, oldest first. */
  messages: MessagePublic[];
  /** Replies that are being streamed and are not stored yet, by message id. */
  streams: Record<string, { text: string; nextSequence: number }>;
  /** True once the newest page has come from the server; from then on sync keeps it current. */
  isCurrent: boolean;
  olderCursor: string | null;
  turnUpdate: TurnUpdate | null;
}

export interface ThreadState {
  threads: Record<string, Thread>;
  addMessages(messages: MessagePublic[]): void;
  addPage(agentId: string, messages: MessagePublic[], olderCursor: string | null): void;
  appendDelta(delta: MessageDeltaEvent): void;
  restoreStream(snapshot: MessageSnapshotEvent): void;
  clearStreams(agentId: string): void;
  updateTurn(agentId: string, turnUpdate: TurnUpdate): void;
  dropMessages(agentId: string, shouldDrop: (message: MessagePublic) => boolean): void;
  invalidateThread(agentId: string): void;
}

export const EMPTY_THREAD: Thread = {
  messages: [],
  streams: {},
  isCurrent: false,
  olderCursor: null,
  turnUpdate: null,
};

/** Messages below `olderCursor` are left out, because showing them would hide a gap. */
function mergeMessages(thread: Thread, incoming: MessagePublic[]): Thread {
  const messagesById = new Map(thread.messages.map((message) => [message.id, message]));
  const streams = { ...thread.streams };
  for (const message of incoming) {
    if (message.revision > (messagesById.get(message.id)?.revision ?? -1)) {
      messagesById.set(message.id, message);
    }
    delete streams[message.id];
  }
  const messages = [...messagesById.values()]
    .filter(({ sequence }) => sequence >= Number(thread.olderCursor ?? 0))
    .sort((first, second) => first.sequence - second.sequence);
  // Sync repeats what the socket delivered. The same array saves a render and a cache write.
  const isUnchanged = shallow(messages, thread.messages);
  return { ...thread, messages: isUnchanged ? thread.messages : messages, streams };
}

export function createThreadStore(): StoreApi<ThreadState> {
  return createStore<ThreadState>((set, get) => {
    function updateThread(agentId: string, update: (thread: Thread) => Thread): void {
      const thread = get().threads[agentId] ?? EMPTY_THREAD;
      const updatedThread = update(thread);
      if (updatedThread !== thread)
        set({ threads: { ...get().threads, [agentId]: updatedThread } });
    }

    return {
      threads: {},

      addMessages(messages) {
        for (const agentId of new Set(messages.map((message) => message.agentId))) {
          const threadMessages = messages.filter((message) => message.agentId === agentId);
          updateThread(agentId, (thread) => mergeMessages(thread, threadMessages));
        }
      },

      addPage: (agentId, messages, olderCursor) =>
        updateThread(agentId, (thread) =>
          mergeMessages({ ...thread, olderCursor, isCurrent: true }, messages),
        ),

      // After a missed delta the text stops growing; the stored message brings the whole reply.
      appendDelta: ({ agentId, messageId, sequence, text }) =>
        updateThread(agentId, (thread) => {
          const stream = thread.streams[messageId] ?? { text: '', nextSequence: 0 };
          if (sequence !== stream.nextSequence) return thread;
          if (sequence === 0 && thread.messages.some(({ id }) => id === messageId)) return thread;
          const extendedStream = { text: stream.text + text, nextSequence: sequence + 1 };
          return { ...thread, streams: { ...thread.streams, [messageId]: extendedStream } };
        }),

      restoreStream: ({ agentId, messageId, nextSequence, text }) =>
        updateThread(agentId, (thread) =>
          thread.messages.some(({ id }) => id === messageId)
            ? thread
            : { ...thread, streams: { ...thread.streams, [messageId]: { text, nextSequence } } },
        ),

      clearStreams: (agentId) => updateThread(agentId, (thread) => ({ ...thread, streams: {} })),

      updateTurn: (agentId, turnUpdate) =>
        updateThread(agentId, (thread) =>
          turnUpdate.sequence > (thread.turnUpdate?.sequence ?? -1)
            ? { ...thread, turnUpdate }
            : thread,
        ),

      dropMessages: (agentId, shouldDrop) =>
        updateThread(agentId, (thread) =>
          thread.messages.some(shouldDrop)
            ? { ...thread, messages: thread.messages.filter((message) => !shouldDrop(message)) }
            : thread,
        ),

      invalidateThread: (agentId) =>
        updateThread(agentId, (thread) => ({ ...thread, isCurrent: false })),
    };
  });
}
