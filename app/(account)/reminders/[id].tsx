import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/activity/RecordLoader';
import { ReminderFormScreen } from '@/components/activity/ReminderFormScreen';

export default function ReminderRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader key={id} collection="reminders" recordId={id}>
      {(reminder) => <ReminderFormScreen reminder={reminder} />}
    </RecordLoader>
  );
}
