import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { AgentFormSectionProps } from '@/components/agents/form/form-sections';
import { ListGroup } from '@/components/common/ListGroup';
import { Section } from '@/components/common/Section';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { AgentFormValues } from '@/utils/agent-form';

import { TokenLimitRow } from './TokenLimitRow';

export function TokenLimitSection({ agent }: AgentFormSectionProps): ReactElement | null {
  const { t } = useTranslation('usage');
  const { colors } = useAppTheme();
  const { values, setFieldValue } = useFormikContext<AgentFormValues>();
  if ((agent?.kind ?? values.kind) !== 'text') return null;

  return (
    <Section title={t('limit.section')}>
      <ListGroup>
        <TokenLimitRow
          tokenLimit={values.dailyTokenLimit}
          onChange={(tokenLimit) => void setFieldValue('dailyTokenLimit', tokenLimit)}
        />
      </ListGroup>
      <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
        {t('limit.hint')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ hint: { marginHorizontal: spacing.xs } });
