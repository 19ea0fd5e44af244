import type { AgentPublic } from '@/types/api.generated';

export function isAgentReadOnly({ archived, overLimit }: AgentPublic): boolean {
  return archived || overLimit;
}
