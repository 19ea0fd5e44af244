import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { MODEL_PROVIDERS, type ModelProvider } from '@/constants/model-providers';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

export function KeyPrivacyNote({ provider }: { provider: ModelProvider }): ReactElement {
  const { t } = useTranslation('models');
  const { colors } = useAppTheme();
  return (
    <View style={styles.note}>
      <Icon name="shield-lock-outline" size={18} />
      <Text variant="bodySmall" style={[styles.text, { color: colors.onSurfaceVariant }]}>
        {t('privacy', { provider: MODEL_PROVIDERS[provider].name })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
