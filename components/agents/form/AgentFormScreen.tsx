import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/common/FormFooter';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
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
        <FormFooter submitLabel={t(agent ? 'common:actions.save' : 'form.create')} />
      </FormikProvider>
    </Screen>
  );
}
