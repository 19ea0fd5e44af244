import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    })
    .map((source) => source.replace(`${process.cwd()}/`, '').replace(/^\//, ''));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = readBundleSources(outputDirectory, platform);
  if (!sources.includes('app/_layout.tsx')) {
    throw new Error(`platform=${platform}: the source map does not list app/_layout.tsx`);
  }
  const forbiddenSources = sources.filter((source) => /^(dev|tests|e2e)\//.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`platform=${platform}: the bundle includes ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'deskmates-bundles-'));
try {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...options],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://deskmates.example.com' },
    },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
