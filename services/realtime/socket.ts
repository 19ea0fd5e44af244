import { io } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { ErrorAcknowledgement, ErrorResponse } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';

export interface SocketListener {
  onConnect(): void;
  onDisconnect(): void;
  /** `code` is the server's reason for refusing the handshake, or `server_unreachable`. */
  onConnectError(code: string): void;
  onEvent(name: string, payload: unknown): void;
}

export interface RealtimeSocket {
  /** Connects and keeps reconnecting, with backoff, until `close`. */
  open(listener: SocketListener): void;
  /** Skips the backoff delay. Does nothing while connected or closed. */
  reconnect(): void;
  close(): void;
  /** Resolves with the acknowledgement or rejects with an `AppError`. Nothing is buffered. */
  request<Acknowledgement>(name: string, payload: unknown): Promise<Acknowledgement>;
}

export type SocketFactory = (serverUrl: string, token: string) => RealtimeSocket;

export function createSocket(serverUrl: string, token: string): RealtimeSocket {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  let isOpen = false;

  return {
    open(listener) {
      isOpen = true;
      socket.on('connect', listener.onConnect);
      socket.on('connect_error', (error: Error & { data?: Partial<ErrorResponse> }) =>
        listener.onConnectError(error.data?.code ?? 'server_unreachable'),
      );
      socket.on('disconnect', (reason) => {
        listener.onDisconnect();
        // socket.io does not retry after this reason. The handshake tells whether the session ended.
        if (reason === 'io server disconnect') socket.connect();
      });
      socket.onAny(listener.onEvent);
      socket.connect();
    },

    reconnect() {
      if (isOpen && !socket.connected) socket.disconnect().connect();
    },

    close() {
      isOpen = false;
      socket.off().offAny().disconnect();
    },

    async request<Acknowledgement>(name: string, payload: unknown) {
      if (!socket.connected) {
        throw new AppError({ code: 'server_unreachable', message: `event=${name}: not connected` });
      }
      const acknowledgement: unknown = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(name, payload)
        .catch(() => {
          throw new AppError({
            code: 'request_timeout',
            message: `event=${name}: no acknowledgement`,
          });
        });
      const error = (acknowledgement as Partial<ErrorAcknowledgement> | undefined)?.error;
      if (error) throw new AppError(error);
      return acknowledgement as Acknowledgement;
    },
  };
}
