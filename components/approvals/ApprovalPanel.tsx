import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Banner } from '@/components/common/Banner';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { radius, spacing } from '@/constants/theme';
import { useToolAction } from '@/hooks/chat/use-tool-title';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useErrorText } from '@/hooks/use-error-text';
import type { ApprovalPublic } from '@/types/api.generated';
import { getApprovalStatus, type ApprovalStatus } from '@/utils/approvals';

import { ApprovalActions } from './ApprovalActions';
import { ApprovalFieldView } from './ApprovalFieldView';

type ColorName = 'warning' | 'primary' | 'success' | 'error' | 'onSurfaceVariant';

const STATUS_STYLES: Record<ApprovalStatus, [IconName, ColorName]> = {
  pending: ['hand-back-right-outline', 'warning'],
  running: ['progress-clock', 'primary'],
  approved: ['check-circle-outline', 'success'],
  succeeded: ['check-circle-outline', 'success'],
  failed: ['alert-circle-outline', 'error'],
  unknown: ['help-circle-outline', 'warning'],
  rejected: ['close-circle-outline', 'onSurfaceVariant'],
  expired: ['timer-sand-complete', 'onSurfaceVariant'],
  cancelled: ['cancel', 'onSurfaceVariant'],
};

/** Shows exactly what would be done, with the decision buttons or the decision's outcome. */
export function ApprovalPanel({ approval }: { approval: ApprovalPublic }): ReactElement {
  const { t } = useTranslation('approvals');
  const { colors } = useAppTheme();
  const getErrorText = useErrorText();
  const title = useToolAction(approval.toolName);
  const status = getApprovalStatus(approval);
  const [icon, colorName] = STATUS_STYLES[status];
  const borderColor = status === 'pending' ? colors.warning : colors.outlineVariant;

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor }]}>
      <View style={styles.header}>
        <IconTile icon={icon} tint={colors[colorName]} />
        <View style={styles.headerTexts}>
          <Text role="heading" variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          <Text
            accessibilityLiveRegion="polite"
            variant="labelLarge"
            style={{ color: colors[colorName] }}
          >
            {t(`statuses.${status}`)}
          </Text>
        </View>
      </View>
      {approval.fields.length > 0 && (
        <View style={[styles.fields, { borderTopColor: colors.cardBorder }]}>
          {approval.fields.map((field, index) => (
            <ApprovalFieldView key={index} field={field} />
          ))}
        </View>
      )}
      {approval.errorCode !== null && (
        <Banner
          tone={status === 'unknown' ? 'warning' : 'error'}
          icon="alert-circle-outline"
          text={getErrorText(approval.errorCode)}
        />
      )}
      {status === 'pending' && <ApprovalActions approval={approval} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerTexts: { flex: 1 },
  title: { fontWeight: '600' },
  fields: { gap: spacing.md, padding: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
});
