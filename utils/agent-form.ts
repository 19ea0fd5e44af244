import { z } from 'zod';

import { MAX_AGENT_NAME_LENGTH, MAX_INSTRUCTIONS_LENGTH } from '@/constants/limits';
import type { AgentPublic, AgentUpdate } from '@/types/api.generated';

export const AGENT_ICONS = [
  '🤖',
  '🦊',
  '🦉',
  '🐙',
  '💼',
  '📅',
  '📬',
  '🔎',
  '🧾',
  '🎨',
  '🏡',
  '🚀',
] as const;

/** Counts code points, as the server does. */
const createLengthCheck = (maxLength: number) => (text: string) => [...text].length <= maxLength;

export const agentFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'agent_name_required')
    .refine(createLengthCheck(MAX_AGENT_NAME_LENGTH), 'agent_name_too_long'),
  kind: z.enum(['text', 'image']),
  icon: z.string(),
  instructions: z
    .string()
    .refine(createLengthCheck(MAX_INSTRUCTIONS_LENGTH), 'instructions_too_long'),
  allowedIntegrations: z.custom<AgentPublic['allowedIntegrations']>(),
  ttsVoice: z.string().nullable(),
  requiresConfirmation: z.boolean(),
  dailyTokenLimit: z
    .number('invalid_input')
    .int('invalid_input')
    .positive('invalid_input')
    .nullable(),
});

export type AgentFormValues = z.infer<typeof agentFormSchema>;

/** Returns the form values of `agent`, or those of a new agent. */
export function getAgentFormValues(agent?: AgentPublic): AgentFormValues {
  return {
    name: agent?.name ?? '',
    kind: agent?.kind === 'image' ? 'image' : 'text',
    icon: agent?.icon ?? AGENT_ICONS[0],
    instructions: agent?.instructions ?? '',
    allowedIntegrations: agent?.allowedIntegrations ?? [],
    ttsVoice: agent?.ttsVoice ?? null,
    requiresConfirmation: agent?.requiresConfirmation ?? true,
    dailyTokenLimit: agent?.dailyTokenLimit ?? null,
  };
}

/** Returns only the edited fields, so that saving does not undo another device's changes. */
export function getAgentChanges(
  initialValues: AgentFormValues,
  values: AgentFormValues,
): AgentUpdate {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof AgentFormValues]),
  );
  return Object.fromEntries(changedEntries);
}
