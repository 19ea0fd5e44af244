import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useForm, type Form } from '@/hooks/use-form';
import { createAgent, updateAgent } from '@/services/api/agents';
import type { AgentPublic } from '@/types/api.generated';
import {
  agentFormSchema,
  getAgentChanges,
  getAgentFormValues,
  type AgentFormValues,
} from '@/utils/agent-form';
import { navigateBack } from '@/utils/navigation';

interface AgentForm {
  form: Form<AgentFormValues>;
  /** Returns to the agent grid without asking about unsaved input. */
  closeForm: () => void;
}

/** Edits `agent`, or creates an agent when none is given. */
export function useAgentForm(agent?: AgentPublic): AgentForm {
  const account = useAccount();
  // The id is fixed for the life of the form, so saving again after a timeout creates no duplicate.
  const [newAgentId] = useState(randomUUID);
  const initialValues = getAgentFormValues(agent);
  const form = useForm({ schema: agentFormSchema, initialValues, onSubmit: saveAgent });
  const releaseGuard = useDiscardGuard(form.dirty);

  async function saveAgent(values: AgentFormValues): Promise<void> {
    if (agent) {
      await updateAgent(account, agent.id, getAgentChanges(form.initialValues, values));
      releaseGuard();
      navigateBack();
    } else {
      const { id } = await createAgent(account, { ...values, id: newAgentId });
      releaseGuard();
      router.replace(`/agents/${id}`);
    }
  }

  function closeForm(): void {
    releaseGuard();
    router.dismissTo('/');
  }

  return { form, closeForm };
}
