import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

/** Sends each of `texts` as a message of its own turn. */
export async function fillThread(
  serverUrl: string,
  token: string,
  agentId: string,
  texts: string[],
): Promise<void> {
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'] });
  for (const text of texts) {
    const turnEnd = new Promise((resolve) => socket.once('message:done', resolve));
    const request = { agentId, clientMessageId: randomUUID(), text };
    const { turnId } = await socket.emitWithAck('message:send', request);
    // Stopping each reply fills the thread sooner than waiting for it to stream.
    await socket.emitWithAck('message:cancel', { turnId });
    await turnEnd;
  }
  socket.close();
}
