import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/activity/RecordLoader';
import { MemoryFormScreen } from '@/components/memory/MemoryFormScreen';

export default function MemoryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader key={id} collection="memories" recordId={id}>
      {(memory) => <MemoryFormScreen memory={memory} />}
    </RecordLoader>
  );
}
