import { randomUUID } from 'node:crypto';

import { COLLECTION_NAMES, type CollectionName } from '@/constants/collections';
import type { RecordDeletion, RecordVersion } from '@/stores/record-store';
import { buildAgent, buildMessage, buildUser } from '@/tests/support/builders';
import type {
  AgentPublic,
  AuthResponse,
  MessagePublic,
  SyncPage,
  UserPublic,
} from '@/types/api.generated';

import { addDefaultHandlers } from './default-handlers';
import { FakeApiError, FakeTransport } from './fake-transport';

export { FakeApiError } from './fake-transport';

type TableName = CollectionName | 'messages';
type Row<Name extends TableName> = NonNullable<SyncPage[Name]>[number];

/** One user's server, in memory. Each write takes a revision and emits `sync:changed`. */
export class FakeServer extends FakeTransport {
  user: UserPublic;
  readonly guide: AgentPublic;
  private revision = 0;
  private readonly tables = new Map<TableName, Map<string, RecordVersion>>();
  private readonly deletions: RecordDeletion[] = [];

  constructor(user: Partial<UserPublic> = {}) {
    super();
    this.user = buildUser(user);
    this.guide = this.save('agents', buildAgent({ name: 'Guide', kind: 'guide', icon: '🧭' }));
    addDefaultHandlers(this);
  }

  createSession(): AuthResponse {
    const token = randomUUID();
    this.validTokens.add(token);
    return { token, user: this.user, shouldSetPassword: false };
  }

  list<Name extends TableName>(name: Name): Row<Name>[] {
    return [...(this.tables.get(name)?.values() ?? [])] as Row<Name>[];
  }

  get<Name extends TableName>(name: Name, id: string | undefined): Row<Name> {
    const row = this.list(name).find((candidate) => candidate.id === id);
    if (!row) throw new FakeApiError(404, 'not_found');
    return row;
  }

  save<Name extends TableName>(name: Name, row: Row<Name>): Row<Name> {
    const savedRow = { ...row, revision: this.allocateRevision() };
    this.tables.set(name, (this.tables.get(name) ?? new Map()).set(row.id, savedRow));
    return savedRow;
  }

  update<Name extends TableName>(
    name: Name,
    id: string | undefined,
    changes: Partial<Row<Name>>,
  ): Row<Name> {
    return this.save(name, { ...this.get(name, id), ...changes });
  }

  remove(name: TableName, id: string | undefined): void {
    const row = this.get(name, id);
    this.tables.get(name)?.delete(row.id);
    this.deletions.push({ recordType: name, id: row.id, revision: this.allocateRevision() });
  }

  updateUser(changes: Partial<UserPublic>): UserPublic {
    this.user = { ...this.user, ...changes };
    this.allocateRevision();
    return this.user;
  }

  /** Appends a message to the agent's thread. */
  addMessage(agentId: string, fields: Partial<MessagePublic>): MessagePublic {
    const sequence = this.get('agents', agentId).lastSequence + 1;
    const message = this.save('messages', buildMessage({ ...fields, agentId, sequence }));
    this.update('agents', agentId, { lastSequence: sequence, lastMessageText: message.text });
    return message;
  }

  /** Stores the last message of the agent's running turn and emits the event that ends it. */
  endTurn(agentId: string, fields: Partial<MessagePublic>): MessagePublic {
    const turnId = this.get('agents', agentId).activeTurnId;
    const message = this.addMessage(agentId, { turnId, ...fields });
    const { error } = message;
    this.update('agents', agentId, { activeTurnId: null });
    this.emit(error ? 'message:failed' : 'message:done', { agentId, turnId, message, error });
    return message;
  }

  /** With no cursor, returns a snapshot, which has no messages and no deletions. */
  getSyncPage(cursor: number | undefined): SyncPage {
    const isNew = ({ revision }: RecordVersion): boolean => revision > (cursor ?? 0);
    const collections = COLLECTION_NAMES.map((name) => [name, this.list(name).filter(isNew)]);
    return {
      ...Object.fromEntries(collections),
      messages: cursor === undefined ? [] : this.list('messages').filter(isNew),
      deletions: cursor === undefined ? [] : this.deletions.filter(isNew),
      user: this.user,
      cursor: String(this.revision),
      hasMore: false,
    };
  }

  private allocateRevision(): number {
    this.revision += 1;
    this.emit('sync:changed', { revision: this.revision });
    return this.revision;
  }
}
