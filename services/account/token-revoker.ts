import { buildAuthHeaders, createApiClient } from '@/services/api/client';
import type { Services } from '@/services/device';
import { readUnrevokedTokens, writeUnrevokedTokens } from '@/storage/repositories/unrevoked-tokens';
import { getErrorCode, logUnexpectedError } from '@/utils/app-error';
import { createBackoff } from '@/utils/backoff';
import { createSerialQueue } from '@/utils/serial-queue';

/** Ends signed-out sessions on the server, and with them their push devices, across app restarts. */
export class TokenRevoker {
  private readonly tokens = new Set<string>();
  private readonly runSerially = createSerialQueue();
  private readonly backoff = createBackoff(() => void this.revokeTokens());

  constructor(private readonly services: Services) {}

  /** Resolves once device storage has been read; it does not wait for the network. */
  async start(): Promise<void> {
    const storedTokens = await readUnrevokedTokens(this.services.secureStorage);
    storedTokens.forEach((token) => this.tokens.add(token));
    void this.revokeTokens();
  }

  stop(): void {
    this.backoff.cancel();
  }

  addToken(token: string): Promise<void> {
    this.tokens.add(token);
    return this.storeTokens();
  }

  /** Never rejects. After a failure it runs again with backoff. */
  revokeTokens(): Promise<void> {
    return this.runSerially(async () => {
      for (const token of this.tokens) await this.revokeToken(token);
      this.backoff.resetDelay();
    }).catch((error: unknown) => {
      logUnexpectedError(error);
      this.backoff.schedule();
    });
  }

  private async revokeToken(token: string): Promise<void> {
    const headers = buildAuthHeaders(token);
    try {
      await createApiClient(this.services).post('/auth/logout', undefined, { headers });
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_session') throw error;
    }
    this.tokens.delete(token);
    await this.storeTokens();
  }

  private storeTokens(): Promise<void> {
    return writeUnrevokedTokens(this.services.secureStorage, [...this.tokens]);
  }
}
