import type { ComponentType } from 'react';

import { MessageAttachments } from '@/components/attachments/MessageAttachments';
import type { MessagePublic } from '@/types/api.generated';

import { MessageBody } from './MessageBody';
import { MessageMetadata } from './MessageMetadata';
import { TurnFailure } from './TurnFailure';

export interface MessagePartProps {
  message: MessagePublic;
}

/** The parts of a stored message. A part renders null for the messages it does not apply to. */
export const MESSAGE_PARTS: ComponentType<MessagePartProps>[] = [
  // From top to bottom.
  MessageBody,
  MessageAttachments,
  TurnFailure,
  MessageMetadata,
];
