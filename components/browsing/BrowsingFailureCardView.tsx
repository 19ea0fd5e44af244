import type { ReactElement } from 'react';

import type { CardProps } from '@/components/chat/cards/card-renderers';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { tints } from '@/constants/theme';
import { useErrorText } from '@/hooks/use-error-text';
import { useOpenLink } from '@/hooks/use-open-link';
import { extractHost } from '@/utils/browsing';

export function BrowsingFailureCardView({ card }: CardProps<'browsing_failure'>): ReactElement {
  const getErrorText = useErrorText();
  const openLink = useOpenLink();
  return (
    <SummaryCard
      icon="alert-circle-outline"
      tint={tints.orange}
      title={getErrorText(card.errorCode)}
      details={[extractHost(card.url)]}
      onPress={() => openLink(card.url)}
    />
  );
}
