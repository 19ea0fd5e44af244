import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { spacing, tints } from '@/constants/theme';
import type { AgentFormValues } from '@/utils/agent-form';

/** The agent form's switch for approvals. */
export function ConfirmationSection(): ReactElement | null {
  const { t } = useTranslation('approvals');
  const [{ value: kind }] = useField<AgentFormValues['kind']>('kind');
  const [{ value: isEnabled }, , { setValue }] = useField<boolean>('requiresConfirmation');
  if (kind !== 'text') return null;

  return (
    <View style={styles.section}>
      <ListGroup title={t('confirmation.heading')}>
        <SwitchRow
          icon="shield-check-outline"
          tint={tints.green}
          title={t('confirmation.title')}
          description={t('confirmation.description')}
          value={isEnabled}
          onValueChange={(value) => void setValue(value)}
        />
      </ListGroup>
      {!isEnabled && <Banner tone="warning" icon="alert-outline" text={t('confirmation.risk')} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
