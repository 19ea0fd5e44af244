import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { useFieldLabel } from '@/hooks/approvals/use-approvals';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { ApprovalField } from '@/types/api.generated';
import { formatFieldValue } from '@/utils/approvals';

const MAX_UNCOLLAPSED_LENGTH = 1_000;
const COLLAPSED_LENGTH = 600;

/** Shows a value as plain text, never as Markdown. A list, such as recipients, is never shortened. */
export function ApprovalFieldView({ field }: { field: ApprovalField }): ReactElement | null {
  const { t } = useTranslation('approvals');
  const { colors } = useAppTheme();
  const getLabel = useFieldLabel();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = formatFieldValue(field);
  if (text === '') return null;

  const isCollapsible = !Array.isArray(field.value) && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={styles.field}>
      <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
        {getLabel(field.name)}
      </Text>
      <Text selectable style={styles.value}>
        {isCollapsible && !isExpanded ? `${text.slice(0, COLLAPSED_LENGTH)}…` : text}
      </Text>
      {isCollapsible && (
        <Button
          variant="text"
          label={t(isExpanded ? 'showLess' : 'showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  value: { fontSize: 15, lineHeight: 22 },
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
