import { createStore } from 'zustand';

import type { Services } from '@/services/device';
import {
  readCredentials,
  removeCredentials,
  writeCredentials,
  type Credentials,
} from '@/storage/repositories/credentials';
import type { AuthResponse } from '@/types/api.generated';
import { logUnexpectedError } from '@/utils/app-error';

import { Account } from './account';
import { SIGN_OUT_EFFECTS, type SignOutReason } from './effects';
import { TokenRevoker } from './token-revoker';

export interface SessionState {
  account: Account | null;
  /** True from a reset request or a magic sign-in until the password screen has been offered. */
  shouldSetPassword: boolean;
  signOutReason: SignOutReason | null;
}

/** Tracks who is signed in, and creates and stops their `Account`. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    account: null,
    shouldSetPassword: false,
    signOutReason: null,
  }));

  private readonly tokenRevoker: TokenRevoker;

  constructor(private readonly services: Services) {
    this.tokenRevoker = new TokenRevoker(services);
  }

  /** Stops all connections and retries without signing out. */
  stop(): void {
    this.store.getState().account?.stop();
    this.tokenRevoker.stop();
  }

  async restore(): Promise<void> {
    const [credentials] = await Promise.all([
      readCredentials(this.services.secureStorage),
      this.tokenRevoker.start().catch(logUnexpectedError),
    ]);
    if (credentials) await this.openAccount(credentials, false);
  }

  async signIn({ token, user, shouldSetPassword }: AuthResponse): Promise<void> {
    await writeCredentials(this.services.secureStorage, { token, user });
    await this.openAccount({ token, user }, shouldSetPassword);
  }

  /** Signs out on the device at once, then tells the server as soon as it can be reached. */
  async signOut(reason: SignOutReason): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    account.stop();
    this.store.setState({ account: null, signOutReason: reason });
    if (reason === 'requested') {
      await this.tokenRevoker.addToken(account.token).catch(logUnexpectedError);
    }
    await removeCredentials(this.services.secureStorage).catch(logUnexpectedError);
    await Promise.all(
      SIGN_OUT_EFFECTS.map((runEffect) => runEffect(account, reason).catch(logUnexpectedError)),
    );
    if (reason === 'requested') await this.tokenRevoker.revokeTokens();
  }

  private async openAccount(credentials: Credentials, shouldSetPassword = false): Promise<void> {
    this.store.getState().account?.stop();
    const account: Account = new Account(this.services, credentials, () => {
      if (this.store.getState().account === account) void this.signOut('expired');
    });
    await account.start();
    this.store.setState({ account, shouldSetPassword, signOutReason: null });
  }
}
