import { COLLECTION_NAMES, type CollectionName } from '@/constants/collections';
import type { Account } from '@/services/account/account';
import { removeCache, removeObsoleteCaches } from '@/storage/repositories/cache-keys';
import {
  createRecordCache,
  type ChangedIds,
  type RecordCache,
} from '@/storage/repositories/record-cache';
import { createThreadCache, type ThreadCache } from '@/storage/repositories/thread-cache';
import type { MessagePublic } from '@/types/api.generated';
import { logUnexpectedError } from '@/utils/app-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { applyServerChanges } from './apply-changes';

const WRITE_DELAY_MS = 500;

/** Copies the record and thread stores to device storage and back. Failures are only logged. */
export class AccountCache {
  private readonly recordCache: RecordCache;
  private readonly threadCache: ThreadCache;
  private readonly runSerially = createSerialQueue();
  private readonly threadRestorations = new Map<string, Promise<void>>();
  private readonly writtenMessages = new Map<string, MessagePublic[]>();
  private unwrittenIds: ChangedIds = new Map();
  private subscriptions: (() => void)[] = [];
  private isStopped = false;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly account: Account) {
    this.recordCache = createRecordCache(account.services.keyValueStorage, account.userId);
    this.threadCache = createThreadCache(account.services.keyValueStorage, account.userId);
  }

  /** Fills the record store from the cache, then writes later changes until `stop`. */
  async start(): Promise<void> {
    await this.restoreRecords().catch(logUnexpectedError);
    this.subscriptions = [
      this.account.records.subscribe(({ updates }, previous) => {
        for (const name of COLLECTION_NAMES) {
          if (updates[name] !== previous.updates[name])
            this.addUnwrittenIds(name, updates[name].changedIds);
        }
        this.scheduleWrite();
      }),
      this.account.threads.subscribe(({ threads }, previous) => {
        const hasNewMessages = Object.entries(threads).some(
          ([agentId, { messages }]) => messages !== previous.threads[agentId]?.messages,
        );
        if (hasNewMessages) this.scheduleWrite();
      }),
    ];
  }

  /** Adds a thread's cached page to the thread store, once. */
  restoreThread(agentId: string): Promise<void> {
    const restoration =
      this.threadRestorations.get(agentId) ?? this.readThread(agentId).catch(logUnexpectedError);
    this.threadRestorations.set(agentId, restoration);
    return restoration;
  }

  /** Writes pending changes now. After `stop` it writes nothing, so it cannot undo `clear`. */
  flush(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    if (this.isStopped) return Promise.resolve();
    return this.runSerially(async () => {
      await this.writeThreads();
      await this.writeRecords();
    }).catch(logUnexpectedError);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.writeTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  clear(): Promise<void> {
    const { services, userId } = this.account;
    return this.runSerially(() => removeCache(services.keyValueStorage, userId)).catch(
      logUnexpectedError,
    );
  }

  private addUnwrittenIds(name: CollectionName, ids: Iterable<string>): void {
    const unwrittenIds = this.unwrittenIds.get(name) ?? new Set();
    for (const id of ids) unwrittenIds.add(id);
    this.unwrittenIds.set(name, unwrittenIds);
  }

  private scheduleWrite(): void {
    this.writeTimer ??= setTimeout(() => void this.flush(), WRITE_DELAY_MS);
  }

  private async restoreRecords(): Promise<void> {
    const { records, services, userId } = this.account;
    await removeObsoleteCaches(services.keyValueStorage, userId);
    const snapshot = await this.recordCache.read();
    if (!snapshot) return;
    records.getState().applyChanges({ ...snapshot.records, user: snapshot.user });
    records.setState({ cursor: snapshot.cursor });
  }

  private async readThread(agentId: string): Promise<void> {
    const messages = await this.threadCache.read(agentId);
    if (this.account.threads.getState().threads[agentId]?.isCurrent) return;
    applyServerChanges(this.account, { messages });
  }

  private async writeRecords(): Promise<void> {
    const state = this.account.records.getState();
    const changedIds = this.unwrittenIds;
    this.unwrittenIds = new Map();
    try {
      for (const agentId of changedIds.get('agents') ?? []) {
        if (!state.collections.agents[agentId]) await this.threadCache.remove(agentId);
      }
      await this.recordCache.write(state, changedIds);
    } catch (error) {
      // Otherwise the next write would store a cursor that is ahead of these records.
      changedIds.forEach((ids, name) => this.addUnwrittenIds(name, ids));
      throw error;
    }
  }

  private async writeThreads(): Promise<void> {
    for (const agentId of Object.keys(this.account.threads.getState().threads)) {
      // Without this, one synced message would replace the cached page of an unopened thread.
      await this.restoreThread(agentId);
      const messages = this.account.threads.getState().threads[agentId]?.messages ?? [];
      if (messages === this.writtenMessages.get(agentId)) continue;
      await this.threadCache.write(agentId, messages);
      this.writtenMessages.set(agentId, messages);
    }
  }
}
