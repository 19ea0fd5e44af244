import { randomUUID } from 'node:crypto';

import { buildAgent } from '@/tests/support/builders';
import type { MessagePublic, MessageSendRequest } from '@/types/api.generated';

import type { FakeServer } from '.';

function storeUserMessage(
  server: FakeServer,
  { agentId, clientMessageId, text, attachmentIds = [] }: MessageSendRequest,
): MessagePublic {
  const duplicate = server
    .list('messages')
    .find((message) => message.clientMessageId === clientMessageId);
  if (duplicate) return duplicate;
  const turnId = randomUUID();
  server.update('agents', agentId, { activeTurnId: turnId });
  return server.addMessage(agentId, {
    role: 'user',
    status: 'sent',
    text,
    attachments: attachmentIds,
    clientMessageId,
    turnId,
  });
}

/** The routes that most screens need. A feature's test adds its own with `server.onRequest`. */
export function addDefaultHandlers(server: FakeServer): void {
  for (const path of ['/auth/signup', '/auth/login', '/auth/magic/verify']) {
    server.onRequest(`POST ${path}`, () => server.createSession());
  }
  server.onRequest('POST /auth/magic', () => null);
  server.onRequest('POST /auth/logout', () => null);
  server.onRequest<object>('PATCH /me', ({ body }) => server.updateUser(body));
  server.onRequest('PUT /me/password', () => server.updateUser({ hasPassword: true }));
  server.onRequest('PUT /devices/current', () => null);
  server.onRequest('GET /sync', ({ query }) =>
    server.getSyncPage(query.cursor === undefined ? undefined : Number(query.cursor)),
  );

  for (const name of ['agents', 'tasks', 'reminders', 'routines', 'notes', 'memories'] as const) {
    server.onRequest(`GET /${name}`, () => ({ items: server.list(name), nextCursor: null }));
    server.onRequest<object>(`PATCH /${name}/:id`, ({ params, body }) =>
      server.update(name, params.id, body),
    );
    server.onRequest(`DELETE /${name}/:id`, ({ params }) => server.remove(name, params.id));
  }
  server.onRequest<object>('POST /agents', ({ body }) => server.save('agents', buildAgent(body)));
  server.onRequest('POST /agents/:id/read', ({ params }) =>
    server.update('agents', params.id, { unreadCount: 0 }),
  );
  server.onRequest('GET /agents/:id/messages', ({ params, query }) => {
    const messages = server
      .list('messages')
      .filter(
        ({ agentId, sequence }) =>
          agentId === params.id && sequence < Number(query.cursor ?? Infinity),
      )
      .reverse();
    const items = messages.slice(0, Number(query.limit));
    return {
      items,
      nextCursor: items.length < messages.length ? String(items.at(-1)?.sequence) : null,
    };
  });

  server.onSocketRequest<MessageSendRequest>('message:send', (request) => {
    const message = storeUserMessage(server, request);
    return { message, turnId: message.turnId };
  });
}
