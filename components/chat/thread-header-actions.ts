import type { ComponentType } from 'react';

import { EditAgentButton } from '@/components/agents/EditAgentButton';
import type { AgentPublic } from '@/types/api.generated';

import { ClearThreadButton } from './ClearThreadButton';

export const THREAD_HEADER_ACTIONS: ComponentType<{ agent: AgentPublic }>[] = [
  // From left to right.
  ClearThreadButton,
  EditAgentButton,
];
