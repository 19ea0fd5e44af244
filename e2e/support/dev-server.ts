import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const HOST = '127.0.0.1';
const FIRST_PORT = Number(process.env.E2E_FIRST_PORT ?? 16_000);
const PORTS_PER_WORKER = 20;
const SERVER_DIRECTORY = path.resolve('server');

/**
 * Each worker searches its own range, below the ports that the system assigns, so that nothing
 * takes the port while the server starts or restarts.
 */
async function findFreePort(): Promise<number> {
  const firstPort = FIRST_PORT + Number(process.env.TEST_PARALLEL_INDEX ?? 0) * PORTS_PER_WORKER;
  for (let port = firstPort; port < firstPort + PORTS_PER_WORKER; port++) {
    if (await isPortFree(port)) return port;
  }
  throw new Error(`No free port among the ${PORTS_PER_WORKER} from firstPort=${firstPort}`);
}

async function isPortFree(port: number): Promise<boolean> {
  const listener = createServer().listen(port, HOST);
  try {
    await once(listener, 'listening');
  } catch {
    return false;
  }
  await once(listener.close(), 'close');
  return true;
}

/** The server's dev entry on a free port, with a temporary data directory. */
export class DevServer {
  /** Everything that the process has printed. */
  output = '';
  private port = 0;
  private child: ChildProcess | null = null;
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'deskmates-e2e-'));

  constructor(private readonly environment: Record<string, string>) {}

  get url(): string {
    return `http://${HOST}:${this.port}`;
  }

  /** Resolves when the server is healthy. After `stop`, it keeps its port and its data. */
  async start(): Promise<void> {
    this.port ||= await findFreePort();
    const child = spawn(
      path.join(SERVER_DIRECTORY, '.venv/bin/python'),
      ['-m', 'dev', '--host', HOST, '--port', String(this.port)],
      {
        // In `server/` it would read the developer's `.env` and call their real services.
        cwd: this.dataDirectory,
        env: {
          ...process.env,
          PYTHONPATH: SERVER_DIRECTORY,
          DESKMATES_DATA_DIRECTORY: this.dataDirectory,
          DESKMATES_PUBLIC_URL: this.url,
          DESKMATES_RATE_LIMITS_ENABLED: 'false',
          ...this.environment,
        },
      },
    );
    this.child = child;
    child.on('exit', () => (this.child = null));
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (this.output += chunk));

    while (!(await this.isHealthy())) {
      if (!this.child)
        throw new Error(`The dev server exited with code=${child.exitCode}:\n${this.output}`);
      await sleep(100);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.child) return;
    const exit = once(this.child, 'exit');
    this.child.kill(signal);
    await exit;
  }

  async dispose(): Promise<void> {
    await this.stop();
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }

  async readMagicMail(email: string): Promise<{ code: string; link: string }> {
    return (await this.request(`/dev/mail?${new URLSearchParams({ email })}`)).json();
  }

  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.request('/dev/clock', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ advanceSeconds }),
    });
  }

  private async request(route: string, options?: RequestInit): Promise<Response> {
    const response = await fetch(this.url + route, options);
    if (!response.ok) throw new Error(`route=${route} answered status=${response.status}`);
    return response;
  }

  private isHealthy(): Promise<boolean> {
    return this.request('/health').then(
      () => true,
      () => false,
    );
  }
}
