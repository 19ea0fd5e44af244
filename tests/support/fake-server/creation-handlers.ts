import { buildNote, buildReminder, buildRoutine, buildTask } from '@/tests/support/builders';

import type { FakeServer } from '.';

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
