import type { SyncPage } from '@/types/api.generated';

/** Arrays of `SyncPage` that are kept in the record store and cached on the device. */
export const COLLECTION_NAMES = [
  // In alphabetical order.
  'agents',
  'approvals',
  'attachments',
  'jobs',
  'memories',
  'notes',
  'reminders',
  'routines',
  'tasks',
] as const satisfies readonly (keyof SyncPage)[];

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordOf<Name extends CollectionName> = NonNullable<SyncPage[Name]>[number];
export type RecordLists = { [Name in CollectionName]?: RecordOf<Name>[] };
