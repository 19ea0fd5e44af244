import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MagicCodeScreen } from '@/components/auth/MagicCodeScreen';

export default function MagicCodeRoute(): ReactElement {
  const { email = '', purpose } = useLocalSearchParams<{ email?: string; purpose?: string }>();
  return <MagicCodeScreen initialEmail={email} isPasswordReset={purpose === 'reset'} />;
}
