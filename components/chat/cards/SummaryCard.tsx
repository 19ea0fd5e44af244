import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

interface SummaryCardProps {
  icon: IconName;
  tint: string;
  title: string;
  details?: string[];
  onPress?: () => void;
}

/** The usual look of a message card: an icon, a title and lines of detail. */
export function SummaryCard({
  icon,
  tint,
  title,
  details = [],
  onPress,
}: SummaryCardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surfaceVariant }];
  const content = (
    <>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} style={[styles.detail, { color: colors.onSurfaceVariant }]}>
            {detail}
          </Text>
        ))}
      </View>
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable label={[title, ...details].join(', ')} onPress={onPress} style={cardStyle}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderRadius: radius.field,
  },
  texts: { flex: 1 },
  title: { fontSize: 15, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
});
