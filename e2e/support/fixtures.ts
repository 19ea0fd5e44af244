import path from 'node:path';

import { test as base, expect, type APIRequestContext } from '@playwright/test';

import type { AgentCreate, AgentPublic, AuthResponse, UserPublic } from '@/types/api.generated';

import { DevServer } from './dev-server';
import { startPreviewServer } from './preview-server';

export { expect };

export const PASSWORD = 'correct horse battery';

export interface SignedInUser extends UserPublic {
  token: string;
  /** Calls the server as this user and throws on an error status. */
  api: APIRequestContext;
  createAgent(fields?: Partial<AgentCreate>): Promise<AgentPublic>;
}

interface Fixtures {
  /** Extra settings for `server`: `test.use({ serverEnvironment: { ... } })`. */
  serverEnvironment: Record<string, string>;
  /** Started for each test, so moving its clock or stopping it affects no other test. */
  server: DevServer;
  /** A new account, created through the API. The page opens signed in to it. */
  user: SignedInUser;
  /** Saves `<name>-light.png` and `<name>-dark.png` in SCREENSHOT_DIRECTORY, if that is set. */
  takeScreenshots: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverEnvironment: [{}, { option: true }],

  async server({ serverEnvironment }, provide, testInfo) {
    const server = new DevServer(serverEnvironment);
    try {
      await server.start();
      await provide(server);
    } finally {
      await server.dispose();
    }
    if (testInfo.status !== testInfo.expectedStatus) console.log(server.output);
  },

  async baseURL({}, provide) {
    const previewServer = await startPreviewServer();
    await provide(previewServer.url);
    previewServer.stop();
  },

  async page({ server, page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((url) => sessionStorage.setItem('preview/serverUrl', url), server.url);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async user({ server, page, playwright, request, timezoneId }, provide) {
    const response = await request.post(`${server.url}/auth/signup`, {
      data: { email: 'ada@example.com', password: PASSWORD, region: 'US', timezone: timezoneId },
      failOnStatusCode: true,
    });
    const { token, user }: AuthResponse = await response.json();
    // Stored on the first load only, so that a sign-out survives a reload.
    await page.addInitScript((credentials) => {
      if (localStorage.getItem('e2e/hasSignedIn')) return;
      localStorage.setItem('e2e/hasSignedIn', 'true');
      localStorage.setItem('secure/credentials', credentials);
    }, JSON.stringify({ token, user }));

    const api = await playwright.request.newContext({
      baseURL: server.url,
      extraHTTPHeaders: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    });
    async function createAgent(fields: Partial<AgentCreate> = {}): Promise<AgentPublic> {
      const data: AgentCreate = { name: 'Otto', kind: 'text', instructions: '', ...fields };
      return (await api.post('/agents', { data })).json();
    }
    await provide({ ...user, token, api, createAgent });
    await api.dispose();
  },

  async takeScreenshots({ page, colorScheme: initialColorScheme }, provide) {
    await provide(async (name) => {
      const directory = process.env.SCREENSHOT_DIRECTORY;
      if (!directory) return;
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        // Reanimated drives its transitions from script, so Playwright cannot wait for them.
        await page.waitForTimeout(500);
        await page.screenshot({
          path: path.join(directory, `${name}-${colorScheme}.png`),
          style: ':focus { outline: none }',
        });
      }
      await page.emulateMedia({ colorScheme: initialColorScheme });
    });
  },
});
