import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const serverPort = process.env.SERVER_PORT ?? '8000';
const phonePort = process.env.PHONE_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

if (!existsSync('server/.venv/bin/python')) {
  console.error("server/.venv does not exist. Install the server's packages first; see README.md.");
  process.exit(1);
}

const host = process.env.DEV_HOST ?? getLanAddress();
const serverUrl = `http://${host}:${serverPort}`;

console.log(`
Deskmates
  Phone (development build)  http://${host}:${phonePort}
  Browser preview            http://localhost:${previewPort}
  Server                     ${serverUrl}
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: `.venv/bin/python -m dev --host 0.0.0.0 --port ${serverPort}`,
      env: {
        DESKMATES_PUBLIC_URL: process.env.DESKMATES_PUBLIC_URL ?? serverUrl,
        PYTHONUNBUFFERED: '1',
      },
    },
    {
      name: 'phone',
      command: `expo start --port ${phonePort} --dev-client dev`,
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    {
      name: 'preview',
      command: `expo start --port ${previewPort} --web dev/preview`,
      env: { EXPO_PUBLIC_SERVER_URL: `http://localhost:${serverPort}`, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan', 'green'] },
);

result.catch(() => {
  process.exitCode = 1;
});
