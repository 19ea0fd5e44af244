import type { ComponentType } from 'react';

import { ConfirmationSection } from '@/components/approvals/ConfirmationSection';
import { AllowedIntegrationsSection } from '@/components/integrations/AllowedIntegrationsSection';
import { TemplateSection } from '@/components/templates/TemplateSection';
import { TokenLimitSection } from '@/components/usage/TokenLimitSection';
import { AgentVoiceSection } from '@/components/voice/AgentVoiceSection';
import type { AgentPublic } from '@/types/api.generated';

import { IdentitySection } from './IdentitySection';
import { InstructionsSection } from './InstructionsSection';
import { KindSection } from './KindSection';

export interface AgentFormSectionProps {
  /** The agent being edited; undefined while creating one. */
  agent?: AgentPublic;
}

/** A section reads and writes `AgentFormValues` through Formik's `useField`. */
export const AGENT_FORM_SECTIONS: ComponentType<AgentFormSectionProps>[] = [
  // From top to bottom.
  TemplateSection,
  IdentitySection,
  KindSection,
  InstructionsSection,
  AllowedIntegrationsSection,
  ConfirmationSection,
  TokenLimitSection,
  AgentVoiceSection,
];
