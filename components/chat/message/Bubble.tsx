import { Message, UserContext, type MessageType } from '@flyerhq/react-native-chat-ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

const CURRENT_USER = { id: 'user' };
const MAX_WIDTH_RATIO = 0.85;

interface BubbleProps {
  author: 'user' | 'agent';
  children: ReactNode;
}

/** Aligns and sizes a bubble with Flyer's `Message`. No other module imports that package. */
export function Bubble({ author, children }: BubbleProps): ReactElement {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  // The `custom` type bypasses Flyer's text message, which fetches link previews.
  const message: MessageType.DerivedCustom = {
    type: 'custom',
    id: author,
    author: { id: author },
    offset: 0,
    nextMessageInGroup: false,
    showName: false,
    showStatus: false,
  };
  const backgroundColor = author === 'user' ? colors.userBubble : colors.agentBubble;

  return (
    <UserContext value={CURRENT_USER}>
      <View style={styles.frame}>
        <Message
          message={message}
          messageWidth={width * MAX_WIDTH_RATIO}
          renderBubble={() => <View style={[styles.bubble, { backgroundColor }]}>{children}</View>}
          roundBorder
          showAvatar={false}
          showName={false}
          showStatus={false}
        />
      </View>
    </UserContext>
  );
}

export function UserBubble({ text }: { text: string }): ReactElement | null {
  const { colors } = useAppTheme();
  if (text === '') return null;
  return (
    <Bubble author="user">
      <Text selectable style={[styles.userText, { color: colors.onUserBubble }]}>
        {text}
      </Text>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  // Cancels the fixed margins and status column of Flyer's frame; the row sets the gutters.
  frame: { marginLeft: -20, marginRight: -16, marginBottom: -4 },
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  userText: { fontSize: 15, lineHeight: 22 },
});
