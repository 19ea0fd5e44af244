import { router } from 'expo-router';

/** Goes back, or home when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function navigateToMessage(agentId: string, sequence: number): void {
  router.push(`/agents/${agentId}?message=${sequence}`);
}
