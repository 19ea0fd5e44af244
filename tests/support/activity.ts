import type { JobPublic, NotePublic, RoutinePublic } from '@/types/api.generated';

import { buildRecordFields, buildReminder, buildTask } from './builders';
import type { FakeServer } from './fake-server';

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

/** Adds the routes that create tasks, reminders, notes and routines. */
export function addCreationHandlers(server: FakeServer): void {
  server.onRequest<object>('POST /tasks', ({ body }) => server.save('tasks', buildTask(body)));
  server.onRequest<object>('POST /notes', ({ body }) => server.save('notes', buildNote(body)));
  server.onRequest<object>('POST /reminders', ({ body }) =>
    server.save('reminders', buildReminder(body)),
  );
  server.onRequest<object>('POST /routines', ({ body }) =>
    server.save('routines', buildRoutine(body)),
  );
}
