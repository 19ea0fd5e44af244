import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { tints } from '@/constants/theme';
import { useSnoozeMenu } from '@/hooks/activity/use-reminders';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useUser } from '@/hooks/use-records';
import type { ReminderPublic } from '@/types/api.generated';
import { convertToLocalTime } from '@/utils/local-time';
import { parseSchedule } from '@/utils/schedule';

import { DeleteButton } from './DeleteButton';
import { DetailLine } from './DetailLine';
import { RecordCard } from './RecordCard';
import { SyncStatusLine } from './SyncStatusLine';

const STATE_TILES = {
  scheduled: { icon: 'alarm', tint: tints.orange },
  snoozed: { icon: 'sleep', tint: tints.indigo },
  fired: { icon: 'bell-ring-outline', tint: tints.slate },
  cancelled: { icon: 'check', tint: tints.green },
} as const;

export const ReminderRow = memo(function ReminderRow({
  reminder,
}: {
  reminder: ReminderPublic;
}): ReactElement {
  const { id, text, state, fireAt, rrule } = reminder;
  const { t } = useTranslation(['activity', 'schedule']);
  const { colors } = useAppTheme();
  const { timezone } = useUser();
  const { describeSchedule } = useScheduleText();
  const time = useDateFormatter().formatDateTime(fireAt);
  const showSnoozeMenu = useSnoozeMenu(reminder);

  function describeRepetition(): string {
    const schedule = parseSchedule(rrule, convertToLocalTime(fireAt, timezone));
    // While snoozed, `fireAt` is not the time of day at which the reminder repeats.
    return state === 'snoozed'
      ? t(`schedule:frequencies.${schedule.frequency}`)
      : describeSchedule(schedule);
  }

  return (
    <RecordCard
      recordId={id}
      title={text}
      onPress={() => router.navigate(`/reminders/${id}`)}
      leading={<IconTile {...STATE_TILES[state]} />}
      trailing={
        <>
          <IconButton
            icon="alarm-snooze"
            size={20}
            color={colors.onSurfaceVariant}
            label={t('reminders.snooze', { name: text })}
            onPress={showSnoozeMenu}
          />
          <DeleteButton collection="reminders" recordId={id} name={text} />
        </>
      }
    >
      <DetailLine text={state === 'snoozed' ? t('reminders.snoozedUntil', { time }) : time} />
      {rrule !== null && <DetailLine icon="repeat" text={describeRepetition()} />}
      <SyncStatusLine collection="reminders" recordId={id} />
    </RecordCard>
  );
});
