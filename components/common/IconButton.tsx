import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  size?: number;
  color?: string;
  backgroundColor?: string;
  badgeCount?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  size,
  color,
  backgroundColor,
  badgeCount = 0,
  isLoading = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const iconColor = props.disabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface);
  return (
    <Touchable aria-busy={isLoading} style={[styles.button, { backgroundColor }, style]} {...props}>
      {isLoading ? (
        <ActivityIndicator color={iconColor} />
      ) : (
        <Icon name={icon} size={size} color={iconColor} />
      )}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: 0, right: 0 },
});
