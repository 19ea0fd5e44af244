import { fromZonedTime } from 'date-fns-tz';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApprovalFieldView } from '@/components/approvals/ApprovalFieldView';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useUser } from '@/hooks/use-records';
import type { ActionPublic, ApprovalField } from '@/types/api.generated';

const TIME_FIELDS = ['due', 'fire_at', 'starts_at'];
const BOOLEAN_FIELDS = ['done', 'is_pulse', 'paused'];

/** The values that a call ran with. Only a record's are formatted; the others show as they were sent. */
export function ActionFields({ action }: { action: ActionPublic }): ReactElement | null {
  const { t } = useTranslation('history');
  const { formatDateTime } = useDateFormatter();
  const { timezone } = useUser();

  function formatValue({ name, value }: ApprovalField): ApprovalField['value'] {
    if (BOOLEAN_FIELDS.includes(name) && (value === 'true' || value === 'false')) {
      return t(`booleans.${value}`);
    }
    // `toJSON` returns null for an invalid date.
    const instant = TIME_FIELDS.includes(name) && fromZonedTime(String(value), timezone).toJSON();
    return instant ? formatDateTime(instant) : value;
  }

  // The summary names the record, so its id adds nothing.
  const fields = action.recordType
    ? action.fields
        .filter(({ name }) => !name.endsWith('_id'))
        .map((field) => ({ ...field, value: formatValue(field) }))
    : action.fields;
  if (fields.length === 0) return null;

  const wasSent = action.account !== null && action.status === 'succeeded';
  return (
    <Section title={t(wasSent ? 'sentValues' : 'values')}>
      <Card style={styles.card}>
        {fields.map((field) => (
          <ApprovalFieldView key={field.name} field={field} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
