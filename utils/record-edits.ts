import { z } from 'zod';

import type { RecordOf } from '@/constants/collections';
import type {
  MemoryCreate,
  MemoryUpdate,
  NoteCreate,
  NoteUpdate,
  ReminderCreate,
  ReminderUpdate,
  RoutineCreate,
  RoutineUpdate,
  TaskCreate,
  TaskUpdate,
} from '@/types/api.generated';

export const recordEditSchema = z.object({
  collection: z.enum(['memories', 'notes', 'reminders', 'routines', 'tasks']),
  recordId: z.string(),
  operation: z.enum(['create', 'update', 'delete']),
  fields: z.record(z.string(), z.unknown()),
  updatedAt: z.string(),
});

/** A change to one record, queued until the server has it. */
export type RecordEdit = z.infer<typeof recordEditSchema>;
export type EditableCollection = RecordEdit['collection'];

interface RequestBodies {
  memories: { create: MemoryCreate; update: MemoryUpdate };
  notes: { create: NoteCreate; update: NoteUpdate };
  reminders: { create: ReminderCreate; update: ReminderUpdate };
  routines: { create: RoutineCreate; update: RoutineUpdate };
  tasks: { create: TaskCreate; update: TaskUpdate };
}

export type CreateFields<Name extends EditableCollection> = RequestBodies[Name]['create'];
export type UpdateFields<Name extends EditableCollection> = RequestBodies[Name]['update'];

/** What the server fills in for a new record. */
const DEFAULT_FIELDS: { [Name in EditableCollection]: Partial<RecordOf<Name>> } = {
  memories: { source: 'user', agentId: null, messageSequence: null },
  notes: { agentId: null, body: '', photoIds: [] },
  reminders: { agentId: null, rrule: null, state: 'scheduled', lastFiredAt: null },
  routines: {
    paused: false,
    pauseErrorCode: null,
    nextRunAt: null,
    lastRunAt: null,
    lastRunState: null,
    lastResult: null,
    lastErrorCode: null,
  },
  tasks: { agentId: null, notes: null, due: null, done: false },
};

/** Returns `records` as they will be once the server has accepted `edits`. */
export function applyEdits<Item extends object>(
  records: Record<string, Item>,
  edits: RecordEdit[],
): Record<string, Item> {
  if (edits.length === 0) return records;
  const result = { ...records };
  for (const { collection, recordId: id, operation, fields, updatedAt } of edits) {
    const record = result[id];
    if (operation === 'delete') {
      delete result[id];
    } else if (operation === 'update' && record) {
      result[id] = { ...record, ...fields, updatedAt };
    } else if (operation === 'create' && !record) {
      const version = { id, revision: 0, createdAt: updatedAt, updatedAt };
      result[id] = { ...DEFAULT_FIELDS[collection], ...fields, ...version } as Item;
    }
  }
  return result;
}

/** Whether `laterEdit` deletes the record or sets every field of `edit`, which then need not be sent. */
export function isEditSuperseded(edit: RecordEdit, laterEdit: RecordEdit): boolean {
  if (edit.recordId !== laterEdit.recordId) return false;
  if (laterEdit.operation === 'delete') return true;
  return (
    edit.operation === 'update' &&
    Object.keys(edit.fields).every((name) => name in laterEdit.fields)
  );
}
