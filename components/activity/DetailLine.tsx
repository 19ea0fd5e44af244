import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '@/components/common/Icon';
import { useAppTheme } from '@/hooks/use-app-theme';

const LINE_HEIGHT = 20;

export interface DetailLineProps {
  icon?: IconName;
  tone?: 'onSurfaceVariant' | 'primary' | 'success' | 'warning' | 'error';
  text: string;
  maxLineCount?: number;
}

export function DetailLine({
  icon,
  tone = 'onSurfaceVariant',
  text,
  maxLineCount,
}: DetailLineProps): ReactElement {
  const color = useAppTheme().colors[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      {icon && (
        <View style={[styles.icon, { height: LINE_HEIGHT * fontScale }]}>
          <Icon name={icon} size={15} color={color} />
        </View>
      )}
      <Text variant="bodyMedium" numberOfLines={maxLineCount} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
