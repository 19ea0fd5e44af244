import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';

import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';

/** A list row that expands into a calendar. */
export function DateRow({
  title,
  value,
  minDate,
  onChange,
}: MonthCalendarProps & { title: string }): ReactElement {
  const { formatDate } = useScheduleText();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-blank-outline"
        tint={tints.blue}
        title={title}
        description={formatDate(value)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
        onPress={() => {
          Keyboard.dismiss();
          setIsExpanded(!isExpanded);
        }}
      />
      {isExpanded && (
        <MonthCalendar
          value={value}
          minDate={minDate}
          onChange={(date) => {
            onChange(date);
            setIsExpanded(false);
          }}
        />
      )}
    </>
  );
}
