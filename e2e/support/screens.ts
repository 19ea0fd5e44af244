import { readdirSync } from 'node:fs';

import type { SignedInUser } from './fixtures';
import type { SampleAgentIds } from './sample-account';

// The API route that lists the records of a screen, where it differs from the screen's own path.
const LIST_ROUTES: Record<string, string> = { files: 'attachments', memory: 'memories' };
const TAB_PATHS = [
  '/activity?tab=reminders',
  '/activity?tab=jobs',
  '/activity?tab=routines',
  '/store?tab=plans',
];

/** Returns a path for every signed-in route file, with the ids of a sample account. */
export async function listScreenPaths(
  user: SignedInUser,
  agentIds: SampleAgentIds,
): Promise<string[]> {
  async function resolveRoute(route: string): Promise<string> {
    const directory = /^(\w+)\/\[id\]/.exec(route)?.[1];
    if (!directory) return `/${route.replace('[provider]', 'telegram')}`;
    if (directory === 'agents') return `/${route.replace('[id]', agentIds.assistant)}`;
    const { items } = await (await user.api.get(`/${LIST_ROUTES[directory] ?? directory}`)).json();
    return `/${route.replace('[id]', items[0].id)}`;
  }

  const routes = readdirSync('app/(account)', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && fileName !== '_layout.tsx')
    .map((fileName) => fileName.replace(/(\/?index)?\.tsx$/, ''));
  const routePaths = await Promise.all(routes.map(resolveRoute));
  const threadPaths = Object.values(agentIds).map((id) => `/agents/${id}`);
  return [...new Set([...routePaths, ...threadPaths, ...TAB_PATHS])].sort();
}
