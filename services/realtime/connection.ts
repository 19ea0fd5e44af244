import { AppState } from 'react-native';

import type { Account } from '@/services/account/account';

import { SOCKET_EVENT_HANDLERS } from './event-handlers';

/** Reconnects without waiting for the backoff, sends what is queued and pulls what changed. */
export async function refreshConnection(account: Account): Promise<void> {
  account.socket.reconnect();
  account.outbox.flush();
  await account.sync.pull();
}

/** Keeps the socket open and the stores current until the returned function is called. */
export function maintainConnection(account: Account): () => void {
  const { connection, socket } = account;

  socket.open({
    onConnect() {
      connection.setState({ socketStatus: 'connected' });
      // Deltas sent while disconnected are lost; sync brings those replies whole.
      const { threads, clearStreams } = account.threads.getState();
      Object.keys(threads).forEach(clearStreams);
      account.outbox.flush();
      void account.sync.pull();
    },
    onDisconnect: () => connection.setState({ socketStatus: 'connecting' }),
    onConnectError(code) {
      if (code === 'invalid_session') account.expireSession();
      else connection.setState({ socketStatus: 'failed' });
    },
    onEvent: (name, payload) => SOCKET_EVENT_HANDLERS[name]?.(account, payload as never),
  });
  void account.sync.pull();

  const unsubscribeFromNetwork = account.services.network.subscribe((isDeviceOnline) => {
    const wasDeviceOnline = connection.getState().isDeviceOnline;
    connection.setState({ isDeviceOnline });
    if (isDeviceOnline && !wasDeviceOnline) void refreshConnection(account);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refreshConnection(account);
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    socket.close();
  };
}
