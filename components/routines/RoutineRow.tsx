import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeleteButton } from '@/components/activity/DeleteButton';
import { DetailLine } from '@/components/activity/DetailLine';
import { RecordCard } from '@/components/activity/RecordCard';
import { SyncStatusLine } from '@/components/activity/SyncStatusLine';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { spacing, tints } from '@/constants/theme';
import { useRoutineActions } from '@/hooks/routines/use-routines';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useHasQueuedEdits } from '@/hooks/use-local-records';
import { useRecord } from '@/hooks/use-records';
import type { RoutinePublic } from '@/types/api.generated';
import { isAgentReadOnly } from '@/utils/agents';
import { parseLocalTime } from '@/utils/local-time';
import { parseSchedule } from '@/utils/schedule';

import { LastRunSummary } from './LastRunSummary';

export const RoutineRow = memo(function RoutineRow({
  routine,
}: {
  routine: RoutinePublic;
}): ReactElement {
  const { id, title, paused, nextRunAt } = routine;
  const { t } = useTranslation(['routines', 'activity']);
  const { formatDateTime } = useDateFormatter();
  const { describeSchedule } = useScheduleText();
  const { runNow, togglePaused } = useRoutineActions(routine);
  const hasQueuedEdits = useHasQueuedEdits('routines', id);
  const agent = useRecord('agents', routine.agentId);
  const hasReadOnlyAgent = agent !== undefined && isAgentReadOnly(agent);
  const isRunning = routine.lastRunState === 'running';

  function renderStatus(): ReactElement | null {
    if (hasReadOnlyAgent) {
      const text = t('activity:pausedWithAgent', { name: agent.name });
      return <DetailLine icon="pause" tone="warning" text={text} />;
    }
    if (paused) {
      const text = t(routine.pauseErrorCode ? 'pausedAfterFailures' : 'paused');
      return <DetailLine icon="pause" tone="warning" text={text} />;
    }
    // The server computes the next run, so it is unknown while an edit is queued.
    if (hasQueuedEdits) return null;
    if (nextRunAt === null) return <DetailLine icon="flag-checkered" text={t('finished')} />;
    return (
      <DetailLine icon="clock-outline" text={t('nextRun', { time: formatDateTime(nextRunAt) })} />
    );
  }

  return (
    <RecordCard
      recordId={id}
      title={title}
      onPress={() => router.navigate(`/routines/${id}`)}
      leading={
        <IconTile
          icon={routine.isPulse ? 'pulse' : 'calendar-sync-outline'}
          tint={paused || hasReadOnlyAgent ? tints.slate : tints.violet}
        />
      }
      trailing={<DeleteButton collection="routines" recordId={id} name={title} />}
      footer={
        <>
          <LastRunSummary routine={routine} />
          <View style={styles.actions}>
            <Button
              variant="text"
              icon={paused ? 'play-outline' : 'pause'}
              label={t(paused ? 'resume' : 'pause')}
              accessibilityHint={title}
              onPress={togglePaused.run}
            />
            <Button
              variant="text"
              icon="lightning-bolt-outline"
              label={t(isRunning ? 'running' : 'runNow')}
              accessibilityHint={title}
              isLoading={isRunning || runNow.isPending}
              disabled={hasReadOnlyAgent || hasQueuedEdits}
              onPress={runNow.run}
            />
          </View>
        </>
      }
    >
      {agent && <DetailLine icon="robot-outline" text={agent.name} />}
      <DetailLine
        icon="repeat"
        text={describeSchedule(parseSchedule(routine.rrule, parseLocalTime(routine.startsAt)))}
      />
      {renderStatus()}
      <SyncStatusLine collection="routines" recordId={id} />
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginVertical: -spacing.xs,
  },
});
