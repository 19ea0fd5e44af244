import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { FormError } from '@/components/common/FormError';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SubmitButton } from '@/components/common/SubmitButton';
import { spacing } from '@/constants/theme';
import { useAgentForm } from '@/hooks/agents/use-agent-form';
import type { AgentPublic } from '@/types/api.generated';

import { AGENT_FORM_SECTIONS } from './form-sections';
import { RemovalGroup } from './RemovalGroup';

/** Edits `agent`, or creates an agent when none is given. */
export function AgentFormScreen({ agent }: { agent?: AgentPublic }): ReactElement {
  const { t } = useTranslation(['agents', 'common']);
  const { form, closeForm } = useAgentForm(agent);

  return (
    <Screen title={t(agent ? 'form.editTitle' : 'form.createTitle')}>
      <FormikProvider value={form}>
        <ScrollContent>
          {AGENT_FORM_SECTIONS.map((FormSection, index) => (
            <FormSection key={index} agent={agent} />
          ))}
          {agent && agent.kind !== 'guide' && <RemovalGroup agent={agent} onRemoved={closeForm} />}
        </ScrollContent>
        <View style={styles.footer}>
          {form.submitCount > 0 && !form.isValid && (
            <Banner tone="error" icon="alert-circle-outline" text={t('form.invalid')} />
          )}
          <FormError />
          <SubmitButton label={t(agent ? 'common:actions.save' : 'form.create')} />
        </View>
      </FormikProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
