import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/activity/RecordLoader';
import { TaskFormScreen } from '@/components/activity/TaskFormScreen';

export default function TaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader key={id} collection="tasks" recordId={id}>
      {(task) => <TaskFormScreen task={task} />}
    </RecordLoader>
  );
}
