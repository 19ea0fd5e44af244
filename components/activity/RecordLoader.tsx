import type { ReactElement } from 'react';

import type { RecordOf } from '@/constants/collections';
import { useLocalRecord } from '@/hooks/use-local-records';
import type { EditableCollection } from '@/utils/record-edits';

import { MissingRecordScreen } from './MissingRecordScreen';

interface RecordLoaderProps<Name extends EditableCollection> {
  collection: Name;
  /** The route's `id` segment. With `new`, `children` gets no record. */
  recordId: string;
  children: (record: RecordOf<Name> | undefined) => ReactElement;
}

export function RecordLoader<Name extends EditableCollection>({
  collection,
  recordId,
  children,
}: RecordLoaderProps<Name>): ReactElement {
  const record = useLocalRecord(collection, recordId);
  return record || recordId === 'new' ? children(record) : <MissingRecordScreen />;
}
