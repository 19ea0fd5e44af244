import type { ComponentType } from 'react';

import { ActivityButton } from '@/components/activity/ActivityButton';
import { SearchButton } from '@/components/search/SearchButton';
import { CoinBalanceButton } from '@/components/store/CoinBalanceButton';

export const HOME_HEADER_ACTIONS: ComponentType[] = [
  // From left to right.
  CoinBalanceButton,
  SearchButton,
  ActivityButton,
];
