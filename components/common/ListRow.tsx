import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tint?: string;
  title: string;
  description?: string;
  /** Replaces the chevron, for example with a switch. */
  trailing?: ReactNode;
  /** Makes the row a checkbox, unless `role` is set. */
  isChecked?: boolean;
  role?: 'switch';
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tint,
  title,
  description,
  trailing,
  isChecked,
  role,
  isDestructive,
  isLoading,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const rowStyle = [styles.row, { borderTopColor: colors.cardBorder }];
  const isCheckbox = isChecked !== undefined;
  const indicator = isCheckbox ? (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? colors.primary : colors.outline}
    />
  ) : (
    <Icon name="chevron-right" size={20} />
  );
  const accessory = trailing ?? (onPress && !isDestructive && indicator);
  const content = (
    <>
      <Icon name={icon} color={isDestructive ? colors.error : tint} />
      <View style={styles.texts}>
        <Text variant="titleMedium" style={isDestructive && { color: colors.error }}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {description}
          </Text>
        )}
      </View>
      {isLoading ? <ActivityIndicator color={colors.primary} /> : accessory}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={role ?? (isCheckbox ? 'checkbox' : 'button')}
      aria-checked={isChecked}
      label={title}
      accessibilityHint={description}
      disabled={isLoading}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderTopWidth: 1,
  },
  texts: { flex: 1 },
});
