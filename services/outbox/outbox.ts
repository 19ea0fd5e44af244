import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Account } from '@/services/account/account';
import {
  createOutboxRepository,
  type OutboxRepository,
  type StoredOutboxEntry,
} from '@/storage/repositories/outbox-entries';
import { getErrorCode, isTransientError, logUnexpectedError } from '@/utils/app-error';
import { createBackoff } from '@/utils/backoff';
import { createSerialQueue } from '@/utils/serial-queue';

import {
  OUTBOX_HANDLERS,
  type OutboxHandler,
  type OutboxKind,
  type OutboxPayloads,
} from './handlers';

/** A queued change. `errorCode` is set once it is rejected and waits for the user. */
export type OutboxEntry<Kind extends OutboxKind = OutboxKind> = {
  [Key in Kind]: StoredOutboxEntry & { kind: Key; payload: OutboxPayloads[Key] };
}[Kind];

function getHandler(kind: OutboxKind): OutboxHandler<unknown> {
  return OUTBOX_HANDLERS[kind];
}

function getQueueKey(entry: OutboxEntry): string {
  return getHandler(entry.kind).getQueueKey(entry.payload);
}

function parseEntry(entry: StoredOutboxEntry): OutboxEntry | null {
  if (!(entry.kind in OUTBOX_HANDLERS)) return null;
  const result = getHandler(entry.kind as OutboxKind).payloadSchema.safeParse(entry.payload);
  return result.success ? ({ ...entry, payload: result.data } as OutboxEntry) : null;
}

/** The account's persisted queue of changes. An entry leaves it only when accepted or discarded. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private readonly repository: OutboxRepository;
  private readonly runSerially = createSerialQueue();
  private readonly backoff = createBackoff(() => this.flush());
  private readonly activeQueueKeys = new Set<string>();
  private isStopped = false;

  constructor(private readonly account: Account) {
    this.repository = createOutboxRepository(account.services.keyValueStorage, account.userId);
  }

  get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  async restore(): Promise<void> {
    const storedEntries = await this.repository.list();
    this.store.setState({ entries: storedEntries.flatMap((entry) => parseEntry(entry) ?? []) });
  }

  /** Resolves once the entry is in device storage. On rejection nothing has been queued. */
  async enqueue<Kind extends OutboxKind>(kind: Kind, payload: OutboxPayloads[Kind]): Promise<void> {
    await this.runSerially(async () => {
      const sequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
      const entry = { id: randomUUID(), sequence, kind, payload, errorCode: null } as OutboxEntry;
      await this.repository.write(entry);
      this.store.setState({ entries: [...this.entries, entry] });
    });
    this.flush();
  }

  async retry(entryId: string): Promise<void> {
    await this.setErrorCode(entryId, null);
    this.flush();
  }

  remove(entryId: string): Promise<void> {
    return this.runSerially(async () => {
      await this.repository.remove(entryId);
      this.store.setState({ entries: this.entries.filter(({ id }) => id !== entryId) });
    });
  }

  /** Starts sending every queue that is not already being sent. */
  flush(): void {
    for (const queueKey of new Set(this.entries.map(getQueueKey))) {
      if (!this.activeQueueKeys.has(queueKey)) void this.sendQueue(queueKey);
    }
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.cancel();
  }

  private async sendQueue(queueKey: string): Promise<void> {
    this.activeQueueKeys.add(queueKey);
    try {
      while (!this.isStopped && this.account.connection.getState().isDeviceOnline) {
        const nextEntry = this.entries.find(
          (entry) => entry.errorCode === null && getQueueKey(entry) === queueKey,
        );
        if (!nextEntry) break;
        await this.sendEntry(nextEntry);
      }
    } catch (error) {
      logUnexpectedError(error);
      if (!this.isStopped) this.backoff.schedule();
    } finally {
      this.activeQueueKeys.delete(queueKey);
    }
  }

  /** Rejects when the entry should be sent again later, which holds the rest of its queue. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      await getHandler(entry.kind).send(this.account, entry.payload);
    } catch (error) {
      if (isTransientError(error)) throw error;
      logUnexpectedError(error);
      await this.setErrorCode(entry.id, getErrorCode(error));
      return;
    }
    this.backoff.resetDelay();
    await this.remove(entry.id);
  }

  private setErrorCode(entryId: string, errorCode: string | null): Promise<void> {
    return this.runSerially(async () => {
      const entries = this.entries.map((entry) =>
        entry.id === entryId ? { ...entry, errorCode } : entry,
      );
      const updatedEntry = entries.find(({ id }) => id === entryId);
      if (!updatedEntry) return;
      await this.repository.write(updatedEntry);
      this.store.setState({ entries });
    });
  }
}
