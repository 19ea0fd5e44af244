import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionScreen } from '@/components/history/ActionScreen';

export default function ActionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActionScreen actionId={id} />;
}
