import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '@/hooks/use-connection';
import { useHasQueuedEdits } from '@/hooks/use-local-records';
import type { EditableCollection } from '@/utils/record-edits';

import { DetailLine } from './DetailLine';

interface SyncStatusLineProps {
  collection: EditableCollection;
  recordId: string;
}

/** Marks a record whose edits wait for a connection. */
export function SyncStatusLine({ collection, recordId }: SyncStatusLineProps): ReactElement | null {
  const { t } = useTranslation('activity');
  const hasQueuedEdits = useHasQueuedEdits(collection, recordId);
  const isOnline = useConnectionStatus() === 'online';
  if (isOnline || !hasQueuedEdits) return null;
  return <DetailLine icon="cloud-clock-outline" tone="warning" text={t('edits.waiting')} />;
}
