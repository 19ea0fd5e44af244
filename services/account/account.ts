import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createApiClient, type ApiClient } from '@/services/api/client';
import type { Services } from '@/services/device';
import { Outbox } from '@/services/outbox/outbox';
import type { RealtimeSocket } from '@/services/realtime/socket';
import { AccountCache } from '@/services/sync/account-cache';
import { Synchronizer } from '@/services/sync/synchronizer';
import type { Credentials } from '@/storage/repositories/credentials';
import { createConnectionStore } from '@/stores/connection-store';
import { createRecordStore, type RecordState } from '@/stores/record-store';
import { createThreadStore } from '@/stores/thread-store';

import { SIGN_IN_EFFECTS } from './effects';

/**
 * All state and connections of one signed-in user. Each sign-in creates a new instance, so a
 * response that arrives after sign-out cannot reach the next user's screens.
 */
export class Account {
  readonly userId: string;
  readonly token: string;
  readonly api: ApiClient;
  readonly socket: RealtimeSocket;
  readonly records: StoreApi<RecordState>;
  readonly threads = createThreadStore();
  readonly connection = createConnectionStore();
  /** Caches server data that is fetched on demand and not synced. */
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  readonly sync: Synchronizer;
  readonly outbox: Outbox;
  readonly cache: AccountCache;
  private effectCleanups: (() => void)[] = [];

  constructor(
    readonly services: Services,
    { token, user }: Credentials,
    /** Signs out because the server no longer accepts the token. */
    readonly expireSession: () => void,
  ) {
    this.userId = user.id;
    this.token = token;
    this.api = createApiClient(services, { token, onUnauthorized: expireSession });
    this.socket = services.createSocket(services.serverUrl, token);
    this.records = createRecordStore(user);
    this.sync = new Synchronizer(this);
    this.outbox = new Outbox(this);
    this.cache = new AccountCache(this);
  }

  /** Resolves once device storage has been read; it does not wait for the network. */
  async start(): Promise<void> {
    await this.outbox.restore();
    await this.cache.start();
    this.effectCleanups = SIGN_IN_EFFECTS.map((startEffect) => startEffect(this));
  }

  stop(): void {
    this.effectCleanups.splice(0).forEach((cleanUp) => cleanUp());
    this.sync.stop();
    this.outbox.stop();
    this.cache.stop();
    this.queryClient.clear();
  }
}
