import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { tints } from '@/constants/theme';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-runtime';

import { ExpandableRow } from './ExpandableRow';

interface TimeRowProps {
  title: string;
  icon?: IconName;
  /** As `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

/** A list row that opens the system's time picker. */
export function TimeRow({
  title,
  icon = 'clock-outline',
  value,
  onChange,
}: TimeRowProps): ReactElement {
  const { TimePicker } = useServices();
  const { dark } = useAppTheme();
  const language = useLanguage();
  const { formatClockTime } = useScheduleText();
  return (
    <ExpandableRow
      icon={icon}
      tint={tints.orange}
      title={title}
      description={formatClockTime(value)}
    >
      {(collapseRow) => (
        <TimePicker
          value={value}
          language={language}
          colorScheme={dark ? 'dark' : 'light'}
          onChange={onChange}
          onClose={collapseRow}
        />
      )}
    </ExpandableRow>
  );
}
