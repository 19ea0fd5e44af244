import { randomUUID } from 'node:crypto';

import { Account } from '@/services/account/account';
import type { Services } from '@/services/device';
import type { Credentials } from '@/storage/repositories/credentials';

import { registerCleanup } from './cleanup';

/** Starts a signed-in account with no screens and waits for its first sync attempt. */
export async function startAccount(services: Services, credentials: Credentials): Promise<Account> {
  const account = new Account(services, credentials, jest.fn());
  registerCleanup(() => account.stop());
  await account.start();
  await account.sync.pull();
  return account;
}

export function enqueueMessage(account: Account, agentId: string, text: string): Promise<void> {
  return account.outbox.enqueue('message', {
    agentId,
    clientMessageId: randomUUID(),
    text,
    composedAt: new Date().toISOString(),
    timezone: 'UTC',
  });
}

export function getThreadTexts(account: Account, agentId: string): string[] {
  return account.threads.getState().threads[agentId]?.messages.map(({ text }) => text) ?? [];
}
