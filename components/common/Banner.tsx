import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { MIN_TARGET_SIZE, radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: 'info' | 'warning' | 'error';
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, text, tone = 'info', action, style }: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = {
    info: [colors.primaryContainer, colors.onPrimaryContainer],
    warning: [colors.warningContainer, colors.onWarningContainer],
    error: [colors.errorContainer, colors.onErrorContainer],
  }[tone];

  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={20} color={color} />
      <Text
        role="alert"
        accessibilityLiveRegion="polite"
        variant="bodyMedium"
        style={[styles.text, { color }]}
      >
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          disabled={action.isLoading}
          style={styles.action}
        >
          {action.isLoading ? (
            <ActivityIndicator color={color} />
          ) : (
            <Text variant="labelLarge" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  actionLabel: { fontWeight: '700', textAlign: 'center' },
});
