import type { ReactElement } from 'react';

import type { CardProps } from '@/components/chat/cards/card-renderers';

import { ImageRefund } from './ImageRefund';
import { ImageResult } from './ImageResult';

export function ImageCardView({ card, message }: CardProps<'image'>): ReactElement {
  return card.attachmentId === null ? (
    <ImageRefund card={card} agentId={message.agentId} />
  ) : (
    <ImageResult card={card} agentId={message.agentId} attachmentId={card.attachmentId} />
  );
}
