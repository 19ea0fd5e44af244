import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

interface MessageCaptionProps {
  text: string;
  icon?: IconName;
  isFromUser?: boolean;
}

/** The small line beneath a bubble: its time or its state. */
export function MessageCaption({ text, icon, isFromUser }: MessageCaptionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.caption, isFromUser && styles.userCaption]}>
      {icon && <Icon name={icon} size={12} />}
      <Text variant="labelSmall" style={[styles.text, { color: colors.onSurfaceVariant }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  userCaption: { justifyContent: 'flex-end' },
  text: { fontWeight: '400', letterSpacing: 0 },
});
