import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StoreScreen } from '@/components/store/StoreScreen';

export default function StoreRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <StoreScreen tabName={tab} />;
}
