import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/components/activity/ActivityScreen';

export default function ActivityRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <ActivityScreen tabName={tab} />;
}
