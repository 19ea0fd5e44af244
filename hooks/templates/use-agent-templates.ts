import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { AGENT_TEMPLATES, type AgentTemplate } from '@/constants/agent-templates';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog } from '@/hooks/use-overlays';
import type { AgentPublic } from '@/types/api.generated';
import type { AgentFormValues } from '@/utils/agent-form';

const DEFAULT_SUGGESTION_IDS = { text: 'assistant', image: 'illustrator', guide: 'guide' } as const;
const SUGGESTION_KEYS = ['first', 'second', 'third'] as const;

interface TemplatePicker {
  selectedTemplate: AgentTemplate | undefined;
  applyTemplate: Action<[AgentTemplate]>;
}

/** Fills the enclosing agent form. A typed name stays, and typed instructions get a question. */
export function useTemplatePicker(): TemplatePicker {
  const { t } = useTranslation('templates');
  const dialog = useDialog();
  const { values, setValues } = useFormikContext<AgentFormValues>();
  const findTemplate = (field: 'name' | 'instructions'): AgentTemplate | undefined =>
    AGENT_TEMPLATES.find(({ id }) => t(`items.${id}.${field}`) === values[field]);
  const isTyped = (field: 'name' | 'instructions'): boolean =>
    values[field].trim() !== '' && !findTemplate(field);

  const applyTemplate = useAction(async ({ id, kind, icon }: AgentTemplate) => {
    const canReplace =
      !isTyped('instructions') ||
      (await dialog.confirm({
        icon: 'file-replace-outline',
        title: t('replace.title'),
        message: t('replace.message'),
        confirmLabel: t('replace.confirm'),
      }));
    if (!canReplace) return;
    const name = isTyped('name') ? values.name : t(`items.${id}.name`);
    await setValues({ ...values, kind, icon, name, instructions: t(`items.${id}.instructions`) });
  });

  return { selectedTemplate: findTemplate('instructions'), applyTemplate };
}

/** Returns the first requests of the template with the agent's kind and icon, or general ones. */
export function useSuggestedRequests(agent: AgentPublic): string[] {
  const { t } = useTranslation('templates');
  const id =
    AGENT_TEMPLATES.find(({ kind, icon }) => kind === agent.kind && icon === agent.icon)?.id ??
    DEFAULT_SUGGESTION_IDS[agent.kind];
  return SUGGESTION_KEYS.map((key) => t(`suggestions.${id}.${key}`));
}
