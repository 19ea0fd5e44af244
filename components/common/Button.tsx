import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  variant?: 'primary' | 'tonal' | 'neutral' | 'contrast' | 'destructive' | 'text';
  icon?: IconName;
  isLoading?: boolean;
}

/** A pill button. Unlike Paper's, its label wraps, which large text and long translations need. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = {
    primary: [colors.primary, colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer],
    neutral: [colors.surfaceVariant, colors.onSurface],
    contrast: [colors.onSurface, colors.surface],
    destructive: [colors.error, colors.onError],
    text: ['transparent', colors.primary],
  }[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        variant !== 'text' && styles.filled,
        { backgroundColor },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  filled: { minHeight: 48, paddingHorizontal: 20 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 15, fontWeight: '600', textAlign: 'center' },
});
