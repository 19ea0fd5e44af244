import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import axios from 'axios';

import type { MessageSendRequest } from '@/types/api.generated';

import { registerCleanup } from './cleanup';

/** The response to one `message:send`. */
export interface ScriptedSend {
  acknowledgement: object | null;
  events?: { name: string; payload: object }[];
  disconnect?: boolean;
}

export interface ReplayServer {
  url: string;
  listReceived(): Promise<MessageSendRequest[]>;
}

/** Starts the python-socketio server that replays `sends`, on a free loopback port. */
export async function startReplayServer(
  token: string,
  sends: ScriptedSend[],
): Promise<ReplayServer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'deskmates-replay-'));
  const scriptPath = path.join(directory, 'script.json');
  writeFileSync(
    scriptPath,
    JSON.stringify({
      token,
      sends: sends.map((send) => ({ events: [], disconnect: false, ...send })),
    }),
  );

  const child = spawn('.venv/bin/python', ['-m', 'dev.replay_server', scriptPath], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  registerCleanup(async () => {
    child.kill('SIGKILL');
    await exit;
    rmSync(directory, { recursive: true });
  });

  const [port] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (child.exitCode !== null)
    throw new Error(`dev.replay_server exited with code=${child.exitCode}`);
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    listReceived: async () =>
      (await axios.get(`${url}/received`, { adapter: 'http', proxy: false })).data,
  };
}
