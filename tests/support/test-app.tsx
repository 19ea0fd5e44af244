import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { RuntimeContext } from '@/hooks/use-runtime';
import type { Account } from '@/services/account/account';
import { AppRuntime } from '@/services/app-runtime';
import { writeCredentials } from '@/storage/repositories/credentials';
import type { UserPublic } from '@/types/api.generated';

import { registerCleanup } from './cleanup';
import { FakeServer } from './fake-server';
import { createFakeServices, type FakeServices } from './fakes';

// Loading the routes on import keeps their transpilation out of the first test's timeout.
const routes = getMockContext('app');
routes.keys().forEach((routePath) => routes(routePath));

/** Runs `change` and every promise that it starts, then renders. Wrap server-side changes in it. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => {
    await change();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

/** Presses the control with the accessible `name`, once it is on the screen. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await applyChange(() => void fireEvent.press(control));
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await applyChange(() => fireEvent.changeText(input, text));
}

export async function sendMessage(text: string): Promise<void> {
  await enterText('Message', text);
  await press('Send');
}

/** The real routes on a fake phone, talking to a fake server. Seed `server`, then call `open`. */
export class TestApp {
  readonly server: FakeServer;
  readonly services: FakeServices;
  private runtime: AppRuntime | null = null;
  private closeApp: (() => void) | null = null;

  constructor(user: Partial<UserPublic> = {}) {
    this.server = new FakeServer(user);
    this.services = createFakeServices(this.server);
    registerCleanup(() => this.closeApp?.());
  }

  /** The running app's signed-in account. */
  get account(): Account {
    const account = this.runtime?.session.store.getState().account;
    if (!account) throw new Error('The app has no signed-in account');
    return account;
  }

  /** Launches the app at `path` with a stored session. */
  async open(path = '/'): Promise<void> {
    await writeCredentials(this.services.secureStorage, this.server.createSession());
    await this.launch(path);
  }

  /** Launches the app with whatever the phone has stored. A running app is killed first. */
  async launch(path = '/'): Promise<void> {
    this.closeApp?.();
    const runtime = new AppRuntime(this.services);
    this.runtime = runtime;
    const { unmount } = render(
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} location={path} />
      </RuntimeContext>,
    );
    this.closeApp = () => {
      unmount();
      runtime.session.stop();
    };
    await applyChange(() => runtime.start());
    // Screens mount when the step above ends; this completes the requests that they start.
    await applyChange(() => undefined);
  }
}
