import type { ComponentType, ReactNode } from 'react';

import type { MessagePublic } from '@/types/api.generated';

import { CARD_RENDERERS, type CardProps } from './card-renderers';

export function MessageCards({ message }: { message: MessagePublic }): ReactNode {
  return message.cards.map((card, index) => {
    const CardView = CARD_RENDERERS[card.kind] as ComponentType<CardProps> | undefined;
    return CardView && <CardView key={`${message.id}/${index}`} card={card} message={message} />;
  });
}
