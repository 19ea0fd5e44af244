import { AppState, type AppStateStatus } from 'react-native';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, TestApp } from '@/tests/support/test-app';
import type { AgentPublic, UserPublic } from '@/types/api.generated';

export function createVoiceApp(
  agentFields: Partial<AgentPublic> = {},
  user: Partial<UserPublic> = {},
) {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const app = new TestApp(user);
  const agent = app.server.save('agents', buildAgent(agentFields));
  return {
    app,
    agent,
    openChat: () => app.open(`/agents/${agent.id}`),
    setAppState: (state: AppStateStatus) =>
      applyChange(() => [...listeners].forEach((listener) => listener(state))),
  };
}
