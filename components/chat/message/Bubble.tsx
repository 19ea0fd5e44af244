import { Message, UserContext, type MessageType } from '@flyerhq/react-native-chat-ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

const CURRENT_USER = { id: 'user' };
const MAX_WIDTH_RATIO = 0.85;

// The `custom` type bypasses Flyer's text message, which fetches link previews.
const USER_MESSAGE: MessageType.DerivedCustom = {
  type: 'custom',
  id: 'user',
  author: CURRENT_USER,
  offset: 0,
  nextMessageInGroup: false,
  showName: false,
  showStatus: false,
};

/** Has no Flyer frame, whose one Pressable would hide a reply's links and buttons from VoiceOver. */
export function AgentBubble({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  return (
    <View
      style={[styles.bubble, styles.agentBubble, { maxWidth, backgroundColor: colors.agentBubble }]}
    >
      {children}
    </View>
  );
}

/** Aligns and sizes the bubble with Flyer's `Message`. No other module imports that package. */
export function UserBubble({ text }: { text: string }): ReactElement | null {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  if (text === '') return null;
  return (
    <UserContext value={CURRENT_USER}>
      <View style={styles.frame}>
        <Message
          message={USER_MESSAGE}
          messageWidth={width * MAX_WIDTH_RATIO}
          renderBubble={() => (
            <View
              testID="user-bubble"
              style={[styles.bubble, { backgroundColor: colors.userBubble }]}
            >
              <Text selectable style={[styles.userText, { color: colors.onUserBubble }]}>
                {text}
              </Text>
            </View>
          )}
          roundBorder
          showAvatar={false}
          showName={false}
          showStatus={false}
        />
      </View>
    </UserContext>
  );
}

const styles = StyleSheet.create({
  // Cancels the fixed margins and status column of Flyer's frame; the row sets the gutters.
  frame: { marginLeft: -20, marginRight: -16, marginBottom: -4 },
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.card },
  agentBubble: { alignSelf: 'flex-start' },
  userText: { fontSize: 15, lineHeight: 22 },
});
