import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/activity/RecordLoader';
import { NewRoutineScreen } from '@/components/routines/NewRoutineScreen';
import { RoutineFormScreen } from '@/components/routines/RoutineFormScreen';

export default function RoutineRoute(): ReactElement {
  const { id, template } = useLocalSearchParams<{ id: string; template?: string }>();
  return (
    <RecordLoader key={id} collection="routines" recordId={id}>
      {(routine) =>
        routine ? (
          <RoutineFormScreen routine={routine} />
        ) : (
          <NewRoutineScreen templateName={template} />
        )
      }
    </RecordLoader>
  );
}
