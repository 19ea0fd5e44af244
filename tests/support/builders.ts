import { randomUUID } from 'node:crypto';

import type {
  AgentPublic,
  JobPublic,
  MessagePublic,
  NotePublic,
  ReminderPublic,
  RoutinePublic,
  TaskPublic,
  UserPublic,
} from '@/types/api.generated';

const CREATED_AT = '2020-01-08T10:00:00Z';

/** The fields that every synced record has. `FakeServer.save` assigns the real revision. */
export function buildRecordFields() {
  return { id: randomUUID() as string, createdAt: CREATED_AT, updatedAt: CREATED_AT, revision: 0 };
}

export function buildUser(overrides: Partial<UserPublic> = {}): UserPublic {
  return {
    id: randomUUID(),
    email: 'ada@example.com',
    region: 'US',
    timezone: 'America/Los_Angeles',
    language: 'en',
    quietHours: null,
    tier: 'free',
    coinBalance: 20,
    agentLimit: 1,
    hasPassword: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAgent(overrides: Partial<AgentPublic> = {}): AgentPublic {
  return {
    ...buildRecordFields(),
    name: 'Otto',
    kind: 'text',
    icon: '🤖',
    instructions: '',
    allowedIntegrations: [],
    ttsVoice: null,
    requiresConfirmation: true,
    dailyTokenLimit: null,
    archived: false,
    overLimit: false,
    unreadCount: 0,
    lastMessageText: '',
    lastMessageAt: null,
    lastSequence: 0,
    clearedThroughSequence: 0,
    activeTurnId: null,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<MessagePublic> = {}): MessagePublic {
  return {
    ...buildRecordFields(),
    agentId: randomUUID(),
    turnId: null,
    clientMessageId: null,
    sequence: 1,
    role: 'agent',
    text: '',
    attachments: [],
    status: 'done',
    stopped: false,
    error: null,
    toolCall: null,
    undoState: null,
    cards: [],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<TaskPublic> = {}): TaskPublic {
  return {
    ...buildRecordFields(),
    agentId: null,
    title: 'Send the invoice',
    notes: null,
    due: null,
    done: false,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<ReminderPublic> = {}): ReminderPublic {
  return {
    ...buildRecordFields(),
    agentId: null,
    text: 'Call the plumber',
    fireAt: '2020-01-09T17:00:00Z',
    rrule: null,
    state: 'scheduled',
    lastFiredAt: null,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<NotePublic> = {}): NotePublic {
  return {
    ...buildRecordFields(),
    agentId: null,
    title: 'Ideas',
    body: 'Blue door',
    photoIds: [],
    ...overrides,
  };
}

export function buildRoutine(overrides: Partial<RoutinePublic> = {}): RoutinePublic {
  return {
    ...buildRecordFields(),
    agentId: '',
    title: 'News',
    prompt: 'Check the news',
    isPulse: false,
    rrule: 'FREQ=DAILY',
    timezone: 'America/Los_Angeles',
    startsAt: '2020-01-09T08:00:00',
    nextRunAt: '2020-01-09T16:00:00Z',
    paused: false,
    pauseErrorCode: null,
    lastRunAt: null,
    lastRunState: null,
    lastResult: null,
    lastErrorCode: null,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<JobPublic> = {}): JobPublic {
  return {
    ...buildRecordFields(),
    agentId: null,
    type: 'browse',
    state: 'running',
    title: 'Compare prices',
    summary: null,
    result: null,
    error: null,
    errorCode: null,
    dueAt: null,
    startedAt: null,
    endedAt: null,
    ...overrides,
  };
}
