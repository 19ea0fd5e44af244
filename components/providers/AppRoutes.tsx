import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// This is apart from `registerApp` so that Fast Refresh can replace it when routes change.
const routes = require.context('../../app');

export function AppRoutes(): ReactElement {
  return <ExpoRoot context={routes} />;
}
