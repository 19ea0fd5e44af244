import { COLLECTION_NAMES } from '@/constants/collections';
import type { Account } from '@/services/account/account';
import type { RecordDeletion, RecordVersion } from '@/stores/record-store';
import type { ResponseBody } from '@/types/api';
import type { AgentPublic, SyncPage } from '@/types/api.generated';
import { getErrorCode, logUnexpectedError } from '@/utils/app-error';
import { createBackoff } from '@/utils/backoff';
import { createSerialQueue } from '@/utils/serial-queue';

import { applyServerChanges } from './apply-changes';

type AgentPage = ResponseBody<'/agents', 'get'>;

// The largest `limit` that the server accepts.
const AGENT_PAGE_SIZE = 200;

function findHighestRevision(page: SyncPage): number {
  return [...COLLECTION_NAMES, 'messages' as const, 'deletions' as const]
    .flatMap<RecordVersion>((name) => page[name] ?? [])
    .reduce((highest, { revision }) => Math.max(highest, revision), 0);
}

/** Pulls `GET /sync` into the account's stores. */
export class Synchronizer {
  private readonly runSerially = createSerialQueue();
  private readonly backoff = createBackoff(() => void this.pull());
  private queuedPull: Promise<void> | null = null;
  /** The stores hold every change up to this revision, and possibly later ones. */
  private syncedRevision = 0;
  private isStopped = false;

  constructor(private readonly account: Account) {}

  /**
   * Reads everything that changed up to now. Calls made during a pull share one further pull.
   * Never rejects: a failure is reported in the connection store and retried.
   */
  pull(): Promise<void> {
    this.queuedPull ??= this.runSerially(async () => {
      this.queuedPull = null;
      if (this.isStopped) return;
      try {
        const { cursor } = this.account.records.getState();
        await (cursor === null ? this.pullSnapshot() : this.pullChanges(cursor));
        this.account.connection.setState({ hasSyncFailed: false });
        this.backoff.resetDelay();
      } catch (error) {
        logUnexpectedError(error);
        if (getErrorCode(error) === 'invalid_cursor')
          this.account.records.setState({ cursor: null });
        this.account.connection.setState({ hasSyncFailed: true });
        if (!this.isStopped) this.backoff.schedule();
      }
    });
    return this.queuedPull;
  }

  /** Pulls, unless the requests in progress deliver everything up to `revision`. */
  async pullRevision(revision: number): Promise<void> {
    const isSynced = await this.runSerially(async () => revision <= this.syncedRevision);
    if (!isSynced) await this.pull();
  }

  /** Runs a request that changes one agent. Its response replaces the pull for that change. */
  runAgentUpdate(sendRequest: () => Promise<AgentPublic>): Promise<void> {
    return this.runSerially(async () => {
      const agent = await sendRequest();
      // After a gap in the revisions, the agent arrives with the missing changes in the next pull.
      if (agent.revision !== this.syncedRevision + 1) return;
      applyServerChanges(this.account, { agents: [agent] });
      this.syncedRevision = agent.revision;
    });
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.cancel();
  }

  private async pullPage(cursor: string | undefined): Promise<SyncPage> {
    const { data } = await this.account.api.get<SyncPage>('/sync', { params: { cursor } });
    applyServerChanges(this.account, data);
    this.syncedRevision = findHighestRevision(data);
    return data;
  }

  private async pullChanges(cursor: string): Promise<void> {
    let page: SyncPage | undefined;
    do {
      page = await this.pullPage(page?.cursor ?? cursor);
      this.account.records.setState({ cursor: page.cursor });
    } while (page.hasMore);
  }

  private async pullAgents(): Promise<void> {
    let page: AgentPage | undefined;
    do {
      const params: object = { cursor: page?.nextCursor, limit: AGENT_PAGE_SIZE };
      page = (await this.account.api.get<AgentPage>('/agents', { params })).data;
      applyServerChanges(this.account, { agents: page.items });
    } while (page.nextCursor);
  }

  private async pullSnapshot(): Promise<void> {
    const { records, threads } = this.account;

    // A snapshot lists no deletions, so a cached record that it does not include was deleted.
    const missingRecords = new Map<string, RecordDeletion>();
    for (const recordType of COLLECTION_NAMES) {
      const cachedRecords = Object.values<RecordVersion>(
        records.getState().collections[recordType],
      );
      for (const { id, revision } of cachedRecords)
        missingRecords.set(id, { recordType, id, revision });
    }

    // Pages come in revision order, so the home screen's agents could be on the last one.
    await this.pullAgents();

    let page: SyncPage | undefined;
    do {
      page = await this.pullPage(page?.cursor);
      for (const name of COLLECTION_NAMES)
        page[name]?.forEach(({ id }) => missingRecords.delete(id));
    } while (page.hasMore);

    applyServerChanges(this.account, { deletions: [...missingRecords.values()] });
    records.setState({ cursor: page.cursor });
    // A snapshot has no messages, so a thread opened meanwhile may have missed some.
    Object.keys(threads.getState().threads).forEach(threads.getState().invalidateThread);
  }
}
