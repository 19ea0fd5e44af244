import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function listBundleFiles(outputDirectory: string, platform: string, extension: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(bundleDirectory, fileName));
}

function readBundleSources(outputDirectory: string, platform: string): string[] {
  return listBundleFiles(outputDirectory, platform, '.map')
    .flatMap((filePath) => {
      const sourceMap = readFileSync(filePath, 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    })
    .map((source) => source.replace(`${process.cwd()}/`, '').replace(/^\//, ''));
}

function checkSources(outputDirectory: string, platform: string): void {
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

function checkBytecodeSize(outputDirectory: string, platform: string): void {
  if (!HAS_HERMES_COMPILER) {
    console.log(`${platform}: bytecode size not checked, Hermes has no compiler for this machine`);
    return;
  }
  const [bytecodePath] = listBundleFiles(outputDirectory, platform, '.hbc');
  if (!bytecodePath) throw new Error(`platform=${platform}: the export has no .hbc file`);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode, limit ${MAX_BYTECODE_BYTES}`);
  if (byteCount >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `platform=${platform}: byteCount=${byteCount} is not under MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
    );
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'deskmates-bundles-'));
try {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...options],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: 'https://deskmates.example.com' },
    },
  );
  for (const platform of PLATFORMS) {
    checkSources(outputDirectory, platform);
    checkBytecodeSize(outputDirectory, platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
