import type { ReactElement } from 'react';

import { tints } from '@/constants/theme';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';

import { ExpandableRow } from './ExpandableRow';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';

/** A list row that expands into a calendar. */
export function DateRow({
  title,
  value,
  minDate,
  onChange,
}: MonthCalendarProps & { title: string }): ReactElement {
  const { formatDate } = useScheduleText();
  return (
    <ExpandableRow
      icon="calendar-blank-outline"
      tint={tints.blue}
      title={title}
      description={formatDate(value)}
    >
      {(collapseRow) => (
        <MonthCalendar
          value={value}
          minDate={minDate}
          onChange={(date) => {
            onChange(date);
            collapseRow();
          }}
        />
      )}
    </ExpandableRow>
  );
}
