import { tints } from './theme';

/** The icon of each kind of record, and the path under which its id opens it. */
export const RECORD_KINDS = {
  file: { icon: 'file-document-outline', tint: tints.sky, path: '/files' },
  memory: { icon: 'brain', tint: tints.pink, path: '/memory' },
  note: { icon: 'note-text-outline', tint: tints.blue, path: '/notes' },
  reminder: { icon: 'alarm', tint: tints.orange, path: '/reminders' },
  routine: { icon: 'calendar-sync-outline', tint: tints.violet, path: '/routines' },
  task: { icon: 'checkbox-marked-circle-outline', tint: tints.green, path: '/tasks' },
} as const;

export const RECORD_KINDS_BY_COLLECTION = {
  memories: RECORD_KINDS.memory,
  notes: RECORD_KINDS.note,
  reminders: RECORD_KINDS.reminder,
  routines: RECORD_KINDS.routine,
  tasks: RECORD_KINDS.task,
} as const;
