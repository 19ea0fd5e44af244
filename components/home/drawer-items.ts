import type { Href } from 'expo-router';

import type { IconName } from '@/components/common/Icon';
import { tints } from '@/constants/theme';
import type { TextKey } from '@/hooks/use-text';

interface DrawerItem {
  labelKey: TextKey;
  icon: IconName;
  tint: string;
  href: Href;
}

/** The user's work, then what concerns their agents, then their account. */
export const DRAWER_GROUPS: DrawerItem[][] = [
  [
    { labelKey: 'activity:title', icon: 'bell-outline', tint: tints.violet, href: '/activity' },
    { labelKey: 'notes:title', icon: 'note-text-outline', tint: tints.blue, href: '/notes' },
    { labelKey: 'files:title', icon: 'folder-outline', tint: tints.sky, href: '/files' },
  ],
  [
    { labelKey: 'memory:title', icon: 'brain', tint: tints.pink, href: '/memory' },
    { labelKey: 'history:title', icon: 'history', tint: tints.indigo, href: '/history' },
    {
      labelKey: 'integrations:title',
      icon: 'power-plug-outline',
      tint: tints.green,
      href: '/integrations',
    },
    {
      labelKey: 'agents:archive.title',
      icon: 'archive-outline',
      tint: tints.orange,
      href: '/agents/archived',
    },
  ],
  [
    { labelKey: 'store:title', icon: 'storefront-outline', tint: tints.pink, href: '/store' },
    { labelKey: 'settings:title', icon: 'cog-outline', tint: tints.slate, href: '/settings' },
  ],
];
