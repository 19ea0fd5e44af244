import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

const BENEFITS = ['noAds', 'specialists', 'nothingLost'] as const;

export function PlanBenefits(): ReactElement {
  const { t } = useTranslation('store');
  const { colors } = useAppTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={20} color={colors.success} />
          <Text variant="bodyMedium" style={styles.text}>
            {t(`plans.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  benefit: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
