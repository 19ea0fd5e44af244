import { AxiosError, type AxiosAdapter } from 'axios';

import type { RealtimeSocket, SocketListener } from '@/services/realtime/socket';
import { AppError } from '@/utils/app-error';

export interface FakeRequest<Body = unknown> {
  /** The method and path, such as `POST /agents`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string | number | undefined>;
  body: Body;
  timeoutMs: number | undefined;
}

/** Thrown by a handler to answer with an error, over HTTP or as a socket acknowledgement. */
export class FakeApiError extends AppError {
  constructor(
    readonly status: number,
    code: string,
  ) {
    super({ code, message: code });
  }
}

/** In-memory HTTP and socket connections. A later handler replaces an earlier one. */
export class FakeTransport {
  readonly requests: FakeRequest[] = [];
  readonly socketRequests: { name: string; payload: unknown }[] = [];
  readonly validTokens = new Set<string>();
  private isReachable = true;
  private readonly routes: {
    pattern: RegExp;
    handler: (request: FakeRequest<never>) => unknown;
  }[] = [];
  private readonly socketHandlers = new Map<string, (payload: never) => unknown>();
  private readonly connections = new Set<SocketListener>();

  /** Answers a route such as `PATCH /tasks/:id` with what `handler` returns. */
  onRequest<Body>(route: string, handler: (request: FakeRequest<Body>) => unknown): void {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ pattern, handler });
  }

  failRequest(route: string, status: number, code: string): void {
    this.onRequest(route, () => {
      throw new FakeApiError(status, code);
    });
  }

  onSocketRequest<Payload>(name: string, handler: (payload: Payload) => unknown): void {
    this.socketHandlers.set(name, handler);
  }

  getRequestBodies(route: string): unknown[] {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  emit(name: string, payload: unknown): void {
    this.connections.forEach((listener) => listener.onEvent(name, payload));
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) this.dropConnections('server_unreachable');
  }

  revokeSessions(): void {
    this.validTokens.clear();
    this.dropConnections('invalid_session');
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const match = this.routes.find(({ pattern }) => pattern.test(route));
    const request: FakeRequest<never> = {
      route,
      params: { ...match?.pattern.exec(route)?.groups },
      query: config.params ?? {},
      body: (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as never,
      timeoutMs: config.timeout,
    };
    this.requests.push(request);

    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      if (!route.includes(' /auth/') && !this.validTokens.has(token))
        throw new FakeApiError(401, 'invalid_session');
      if (!match) throw new FakeApiError(404, 'not_found');
      return { ...response, data: JSON.stringify(await match.handler(request)) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message } = error;
      throw new AxiosError(message, 'ERR_BAD_RESPONSE', config, null, {
        ...response,
        status,
        data: { code, message },
      });
    }
  };

  readonly createSocket = (_serverUrl: string, token: string): RealtimeSocket => {
    let listener: SocketListener | null = null;
    const connect = (): void => {
      if (!listener || this.connections.has(listener)) return;
      if (!this.isReachable) return listener.onConnectError('server_unreachable');
      if (!this.validTokens.has(token)) return listener.onConnectError('invalid_session');
      this.connections.add(listener);
      listener.onConnect();
    };

    return {
      open: (newListener) => {
        listener = newListener;
        void Promise.resolve().then(connect);
      },
      reconnect: connect,
      close: () => {
        if (listener) this.connections.delete(listener);
        listener = null;
      },
      request: async <Acknowledgement>(name: string, payload: unknown) => {
        if (!listener || !this.connections.has(listener))
          throw new FakeApiError(503, 'server_unreachable');
        this.socketRequests.push({ name, payload });
        return (await this.socketHandlers.get(name)?.(payload as never)) as Acknowledgement;
      },
    };
  };

  private dropConnections(code: string): void {
    for (const listener of [...this.connections]) {
      this.connections.delete(listener);
      listener.onDisconnect();
      listener.onConnectError(code);
    }
  }
}
