import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function NewAgentCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('agents');
  const { colors } = useAppTheme();
  return (
    <Touchable
      label={t('form.createTitle')}
      onPress={onPress}
      style={[styles.card, { borderColor: colors.outlineVariant }]}
    >
      <IconTile icon="plus" tint={colors.primary} size={48} />
      <Text variant="labelLarge" style={[styles.label, { color: colors.primary }]}>
        {t('form.createTitle')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
  label: { fontWeight: '600', textAlign: 'center' },
});
