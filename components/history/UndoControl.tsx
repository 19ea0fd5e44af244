import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useUndo } from '@/hooks/history/use-history';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { ActionPublic } from '@/types/api.generated';

interface UndoControlProps {
  /** An action, or the message of its tool call, which has the same id. */
  target: Pick<ActionPublic, 'id' | 'undoState'>;
  variant?: 'text' | 'primary';
}

export function UndoControl({ target, variant = 'text' }: UndoControlProps): ReactElement | null {
  const { t } = useTranslation('history');
  const { colors } = useAppTheme();
  const undo = useUndo(target.id);
  if (!target.undoState) return null;
  if (target.undoState === 'available') {
    return (
      <Button
        variant={variant}
        icon="undo"
        label={t('undo')}
        isLoading={undo.isPending}
        onPress={undo.run}
      />
    );
  }
  return (
    <View style={styles.status}>
      <Icon name="check" size={18} />
      <Text
        variant="labelLarge"
        accessibilityLiveRegion="polite"
        style={{ color: colors.onSurfaceVariant }}
      >
        {t('undone')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
