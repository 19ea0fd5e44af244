import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MagicLinkScreen } from '@/components/auth/MagicLinkScreen';

export default function MagicLinkRoute(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <MagicLinkScreen token={token} />;
}
