import type { ReactElement } from 'react';

import type { MessagePublic } from '@/types/api.generated';

import { AttachmentList } from './AttachmentList';

export function MessageAttachments({ message }: { message: MessagePublic }): ReactElement {
  return (
    <AttachmentList attachmentIds={message.attachments} isFromUser={message.role === 'user'} />
  );
}
