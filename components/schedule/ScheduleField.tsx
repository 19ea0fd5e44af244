import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { tints } from '@/constants/theme';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useMenu } from '@/hooks/use-overlays';
import { useUser } from '@/hooks/use-records';
import {
  getDayFields,
  getDefaultEndDate,
  REPEATING_FREQUENCIES,
  type Frequency,
  type Schedule,
} from '@/utils/schedule';

import { DateRow } from './DateRow';
import { OccurrencePreview } from './OccurrencePreview';
import { StepperRow } from './StepperRow';
import { TimeRow } from './TimeRow';
import { WeekdayPicker } from './WeekdayPicker';

const MAX_INTERVAL = 99;
const FREQUENCY_ICONS: Record<Exclude<Frequency, 'custom'>, IconName> = {
  once: 'repeat-off',
  hourly: 'clock-outline',
  daily: 'calendar-today',
  weekdays: 'briefcase-outline',
  weekly: 'calendar-week',
  monthly: 'calendar-month',
  monthEnd: 'calendar-end',
  yearly: 'calendar-star',
};

interface ScheduleFieldProps {
  /** The key of a `Schedule` in the enclosing `FormikProvider`. */
  name: string;
  /** Defaults to the user's. */
  timezone?: string;
  allowsSingleOccurrence?: boolean;
}

export function ScheduleField({
  name,
  timezone,
  allowsSingleOccurrence,
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const user = useUser();
  const { describeInterval } = useScheduleText();
  const showMenu = useMenu();
  const [{ value: schedule }, , { setValue }] = useField<Schedule>(name);
  const { frequency, interval, monthDay, date, endDate } = schedule;
  const updateSchedule = (changes: Partial<Schedule>): void =>
    void setValue({ ...schedule, ...changes });
  const hasEditableRule = frequency !== 'once' && frequency !== 'custom';

  function showFrequencies(): void {
    const choices = [
      ...(allowsSingleOccurrence ? ['once' as const] : []),
      ...REPEATING_FREQUENCIES,
    ];
    showMenu({
      title: t('repeat'),
      options: choices.map((choice) => ({
        label: t(`frequencies.${choice}`),
        icon: FREQUENCY_ICONS[choice],
        isSelected: choice === frequency,
        onSelect() {
          if (choice !== frequency)
            updateSchedule({ frequency: choice, interval: 1, ...getDayFields(date) });
        },
      })),
    });
  }

  return (
    <>
      <ListGroup title={t('title')}>
        <ListRow
          icon="repeat"
          tint={tints.violet}
          title={t('repeat')}
          description={t(`frequencies.${frequency}`)}
          onPress={showFrequencies}
        />
        {frequency === 'weekly' && (
          <WeekdayPicker
            weekdays={schedule.weekdays}
            onChange={(weekdays) => updateSchedule({ weekdays })}
          />
        )}
        {hasEditableRule && frequency !== 'weekdays' && (
          <StepperRow
            icon="calendar-range"
            title={describeInterval(frequency, interval)}
            value={interval}
            maxValue={MAX_INTERVAL}
            onChange={(value) => updateSchedule({ interval: value })}
          />
        )}
        {frequency === 'monthly' && (
          <StepperRow
            icon="calendar-month"
            title={t('monthDay', { day: monthDay })}
            value={monthDay}
            maxValue={31}
            onChange={(value) => updateSchedule({ monthDay: value })}
          />
        )}
        <TimeRow
          title={t('time')}
          value={schedule.time}
          onChange={(time) => updateSchedule({ time })}
        />
        <DateRow
          title={t(frequency === 'once' ? 'date' : 'startDate')}
          value={date}
          onChange={(value) => updateSchedule({ date: value })}
        />
        {hasEditableRule && (
          <SwitchRow
            icon="flag-checkered"
            tint={tints.slate}
            title={t('hasEnd')}
            value={endDate !== null}
            onValueChange={(hasEnd) =>
              updateSchedule({ endDate: hasEnd ? getDefaultEndDate(date) : null })
            }
          />
        )}
        {hasEditableRule && endDate !== null && (
          <DateRow
            title={t('endDate')}
            value={endDate}
            minDate={date}
            onChange={(value) => updateSchedule({ endDate: value })}
          />
        )}
      </ListGroup>
      {frequency !== 'once' && (
        <OccurrencePreview schedule={schedule} timezone={timezone ?? user.timezone} />
      )}
    </>
  );
}
