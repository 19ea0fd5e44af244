import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function AgentAvatar({ icon, size }: { icon: string; size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: size / 2, color: colors.onPrimaryContainer }}
      >
        {icon}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
