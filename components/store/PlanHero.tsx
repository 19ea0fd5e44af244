import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AgentAvatar } from '@/components/agents/AgentAvatar';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

const AVATARS = [
  { icon: '📬', size: 36 },
  { icon: '🦉', size: 48 },
  { icon: '🦊', size: 68 },
  { icon: '🎨', size: 48 },
  { icon: '🧾', size: 36 },
];

// On a shorter screen the avatars would push the plans out of view.
const MIN_HEIGHT_FOR_AVATARS = 700;

export function PlanHero({ headline, hint }: { headline: string; hint: string }): ReactElement {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {height >= MIN_HEIGHT_FOR_AVATARS && (
        <View aria-hidden style={styles.avatars}>
          {AVATARS.map(({ icon, size }) => (
            <AgentAvatar key={icon} icon={icon} size={size} />
          ))}
        </View>
      )}
      <Text role="heading" variant="headlineSmall" style={styles.headline}>
        {headline}
      </Text>
      <Text variant="bodyMedium" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  headline: { fontWeight: '700', textAlign: 'center' },
  hint: { textAlign: 'center' },
});
