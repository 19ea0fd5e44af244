import type { ReactElement } from 'react';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { tints } from '@/constants/theme';

import { PROVIDER_APPEARANCES } from './provider-appearance';

// For a provider that only a newer server knows.
const DEFAULT_APPEARANCE = { icon: 'power-plug-outline', tint: tints.slate } as const;

/** The sender and text are a third party's, so they are shown as plain text and never as Markdown. */
export function WebhookEventCardView({ card }: CardProps<'webhook_event'>): ReactElement {
  const { icon, tint } = PROVIDER_APPEARANCES[card.provider] ?? DEFAULT_APPEARANCE;
  return <SummaryCard icon={icon} tint={tint} title={card.sender} details={[card.text]} />;
}
