import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { tints } from '@/constants/theme';
import { useCancelJob } from '@/hooks/activity/use-jobs';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useErrorText } from '@/hooks/use-error-text';
import { useRecord } from '@/hooks/use-records';
import type { JobPublic } from '@/types/api.generated';
import { isAgentReadOnly } from '@/utils/agents';
import { createPreviewText } from '@/utils/text';

import { DetailLine } from './DetailLine';
import { RecordCard } from './RecordCard';

const TYPE_TILES = {
  handoff: { icon: 'account-arrow-right-outline', tint: tints.violet },
  monitor: { icon: 'radar', tint: tints.sky },
  browse: { icon: 'web', tint: tints.blue },
  doc: { icon: 'file-document-outline', tint: tints.indigo },
  image: { icon: 'image-outline', tint: tints.pink },
} as const;

const STATUS_LINES = {
  queued: { icon: 'timer-sand' },
  watching: { icon: 'eye-outline', tone: 'primary' },
  running: { icon: 'progress-clock', tone: 'primary' },
  succeeded: { icon: 'check-circle-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  cancelled: { icon: 'cancel' },
} as const;

export const JobRow = memo(function JobRow({ job }: { job: JobPublic }): ReactElement {
  const { t } = useTranslation('activity');
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const getErrorText = useErrorText();
  const agent = useRecord('agents', job.agentId);
  const cancelJob = useCancelJob(job);

  const isMonitor = job.type === 'monitor';
  const isPaused = job.state === 'queued' && agent !== undefined && isAgentReadOnly(agent);
  const status = isMonitor && job.state === 'queued' ? 'watching' : job.state;
  const statusText = [
    t(`jobs.states.${status}`),
    job.endedAt ? formatDateTime(job.endedAt) : agent?.name,
  ];

  return (
    <RecordCard
      recordId={job.id}
      title={job.title}
      onPress={agent && (() => router.navigate(`/agents/${agent.id}`))}
      leading={<IconTile {...TYPE_TILES[job.type]} />}
      trailing={
        job.endedAt === null && (
          <IconButton
            icon="stop-circle-outline"
            color={colors.onSurfaceVariant}
            label={t('jobs.stopItem', { name: job.title })}
            disabled={cancelJob.isPending}
            onPress={cancelJob.run}
          />
        )
      }
    >
      {isPaused ? (
        <DetailLine icon="pause" tone="warning" text={t('pausedWithAgent', { name: agent.name })} />
      ) : (
        <DetailLine {...STATUS_LINES[status]} text={statusText.filter(Boolean).join(' · ')} />
      )}
      {job.state === 'failed' && <DetailLine text={getErrorText(job.errorCode ?? 'unknown')} />}
      {job.state !== 'failed' && job.summary ? (
        <DetailLine text={createPreviewText(job.summary)} maxLineCount={4} />
      ) : null}
      {isMonitor && job.startedAt !== null && (
        <DetailLine text={t('jobs.lastCheck', { time: formatDateTime(job.startedAt) })} />
      )}
      {status === 'watching' && !isPaused && job.dueAt !== null && (
        <DetailLine text={t('jobs.nextCheck', { time: formatDateTime(job.dueAt) })} />
      )}
    </RecordCard>
  );
});
