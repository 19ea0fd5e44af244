import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { shadow, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const { colors } = useAppTheme();
  return (
    <IconButton
      icon="arrow-down"
      size={22}
      label={t('jumpToLatest')}
      backgroundColor={colors.surface}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderWidth: 1,
    boxShadow: shadow.composer,
  },
});
