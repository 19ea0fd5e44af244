import type { ComponentType } from 'react';

import { ActivityButton } from '@/components/activity/ActivityButton';

export const HOME_HEADER_ACTIONS: ComponentType[] = [
  // From left to right.
  ActivityButton,
];
