import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { MessagePartProps } from './message-parts';
import { MessageCaption } from './MessageCaption';

export function MessageTime({ message }: MessagePartProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { formatTime } = useDateFormatter();
  if (message.toolCall) return null;

  const time = formatTime(message.createdAt);
  return (
    <MessageCaption
      text={message.stopped ? t('stoppedAt', { time }) : time}
      isFromUser={message.role === 'user'}
    />
  );
}
