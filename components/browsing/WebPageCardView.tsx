import type { ReactElement } from 'react';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { tints } from '@/constants/theme';
import { useOpenLink } from '@/hooks/use-open-link';
import { extractHost, formatShortUrl } from '@/utils/browsing';

export function WebPageCardView({ card }: CardProps<'web_page'>): ReactElement {
  const openLink = useOpenLink();
  return (
    <SummaryCard
      icon="web"
      tint={tints.blue}
      title={card.title || formatShortUrl(card.url)}
      details={card.title ? [extractHost(card.url)] : []}
      onPress={() => openLink(card.url)}
    />
  );
}
