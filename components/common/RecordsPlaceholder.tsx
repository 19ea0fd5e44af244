import type { ReactElement } from 'react';

import { useRefresh } from '@/hooks/use-connection';
import { useRecordsStatus } from '@/hooks/use-records';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Stands where synced records would be: loading or failed before the first sync, then empty. */
export function RecordsPlaceholder(emptyState: EmptyStateProps): ReactElement {
  const status = useRecordsStatus();
  const { isRefreshing, refresh } = useRefresh();
  if (status === 'loading') return <LoadingState />;
  if (status === 'loaded') return <EmptyState {...emptyState} />;
  return <ErrorState errorCode="server_unreachable" onRetry={refresh} isRetrying={isRefreshing} />;
}
