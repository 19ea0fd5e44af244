import type { IconName } from '@/components/common/Icon';
import { tints } from '@/constants/theme';
import type { ProviderId } from '@/types/integrations';

export const CATEGORIES = ['calendar', 'mail', 'files', 'chat', 'projects'] as const;

interface ProviderAppearance {
  category: (typeof CATEGORIES)[number];
  icon: IconName;
  tint: string;
}

export const PROVIDER_APPEARANCES: Record<ProviderId, ProviderAppearance> = {
  google_calendar: { category: 'calendar', icon: 'calendar-month', tint: tints.blue },
  outlook_calendar: { category: 'calendar', icon: 'calendar-clock', tint: tints.sky },
  gmail: { category: 'mail', icon: 'gmail', tint: tints.pink },
  outlook_mail: { category: 'mail', icon: 'microsoft-outlook', tint: tints.sky },
  imap: { category: 'mail', icon: 'email-outline', tint: tints.orange },
  google_drive: { category: 'files', icon: 'google-drive', tint: tints.green },
  notion: { category: 'files', icon: 'notebook-outline', tint: tints.slate },
  telegram: { category: 'chat', icon: 'send-circle', tint: tints.sky },
  whatsapp: { category: 'chat', icon: 'whatsapp', tint: tints.green },
  slack: { category: 'chat', icon: 'slack', tint: tints.violet },
  discord: { category: 'chat', icon: 'forum-outline', tint: tints.indigo },
  trello: { category: 'projects', icon: 'trello', tint: tints.blue },
  github: { category: 'projects', icon: 'github', tint: tints.slate },
  jira: { category: 'projects', icon: 'jira', tint: tints.indigo },
};

export const PROVIDER_IDS = Object.keys(PROVIDER_APPEARANCES) as ProviderId[];
