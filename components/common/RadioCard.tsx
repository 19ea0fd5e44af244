import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RadioCardProps {
  icon: IconName;
  tint: string;
  title: string;
  description: string;
  /** Shown opposite the title, such as a price. */
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a `radiogroup` whose options need a description. */
export function RadioCard({
  icon,
  tint,
  title,
  description,
  value,
  isSelected,
  onSelect,
}: RadioCardProps): ReactElement {
  const { colors } = useAppTheme();
  const borderColor = isSelected ? colors.primary : colors.cardBorder;
  return (
    <Touchable
      role="radio"
      label={[title, value, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      <IconTile icon={icon} tint={tint} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {value !== undefined && <Text variant="labelLarge">{value}</Text>}
        </View>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {description}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? colors.primary : colors.outline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { fontWeight: '600' },
});
