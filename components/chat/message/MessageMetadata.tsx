import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/hooks/use-date-formatter';

import type { MessagePartProps } from './message-parts';
import { MessageCaption } from './MessageCaption';
import { ReplyActions } from './ReplyActions';

/** The message's time, and beside it the actions of a reply. */
export function MessageMetadata({ message }: MessagePartProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { formatTime } = useDateFormatter();
  const { id, role, text, turnId } = message;
  if (message.toolCall) return null;

  const time = formatTime(message.createdAt);
  const caption = (
    <MessageCaption
      text={message.stopped ? t('stoppedAt', { time }) : time}
      isFromUser={role === 'user'}
    />
  );
  // An agent message outside a turn that has a card only announces that card.
  const isReply =
    role === 'handoff' || (role === 'agent' && (turnId !== null || message.cards.length === 0));
  if (!isReply || text === '') return caption;
  return (
    <View style={styles.footer}>
      {caption}
      <ReplyActions key={id} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins offset the empty part of the buttons' 44 dp targets.
  footer: { flexDirection: 'row', alignItems: 'center', marginTop: -10, marginBottom: -4 },
});
