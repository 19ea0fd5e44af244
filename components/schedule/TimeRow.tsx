import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useScheduleText } from '@/hooks/schedule/use-schedule-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useServices } from '@/hooks/use-runtime';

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
  const { formatClockTime } = useScheduleText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tint={tints.orange}
        title={title}
        description={formatClockTime(value)}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <TimePicker
          value={value}
          colorScheme={dark ? 'dark' : 'light'}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
