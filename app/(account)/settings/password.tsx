import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PasswordScreen } from '@/components/settings/PasswordScreen';

export default function PasswordRoute(): ReactElement {
  const { origin } = useLocalSearchParams<{ origin?: string }>();
  return <PasswordScreen isAfterMagicSignIn={origin === 'magic'} />;
}
