import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { formatShortUrl, type BrowseStep } from '@/utils/browsing';

const COLLAPSED_STEP_COUNT = 3;

const ACTION_ICONS = {
  open: 'web',
  click: 'gesture-tap',
  type: 'keyboard-outline',
  select: 'form-select',
  read: 'text-box-outline',
  screenshot: 'camera-outline',
  download: 'download-outline',
  submit: 'send-outline',
} as const;

function StepRow({ action, target, hasFailed }: BrowseStep): ReactElement {
  const { t } = useTranslation('browsing');
  const { colors } = useAppTheme();
  const color = hasFailed ? colors.error : colors.onSurfaceVariant;
  const targetText = action === 'open' || action === 'submit' ? formatShortUrl(target) : target;

  return (
    <View style={styles.row}>
      <Icon name={hasFailed ? 'close' : ACTION_ICONS[action]} size={18} color={color} />
      <Text numberOfLines={2} style={[styles.text, { color }]}>
        {t(`browse.${hasFailed ? 'failedSteps' : 'steps'}.${action}`)}{' '}
        <Text style={{ color: colors.onSurface }}>{targetText}</Text>
      </Text>
    </View>
  );
}

/** Shows the latest steps of a browse job, and expands to all of them. */
export function BrowseSteps({ steps }: { steps: BrowseStep[] }): ReactElement {
  const { t } = useTranslation('browsing');
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded
    ? t('browse.showFewerSteps')
    : t('browse.showAllSteps', { total: steps.length });

  return (
    <View>
      {steps.length > COLLAPSED_STEP_COUNT && (
        <Touchable
          label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.row}
        >
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={colors.primary}
          />
          <Text style={[styles.text, styles.toggle, { color: colors.primary }]}>{toggleLabel}</Text>
        </Touchable>
      )}
      {(isExpanded ? steps : steps.slice(-COLLAPSED_STEP_COUNT)).map((step, index) => (
        <StepRow key={index} {...step} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
  toggle: { fontWeight: '600' },
});
