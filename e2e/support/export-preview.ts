import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

export const PREVIEW_DIRECTORY = 'dev/preview/dist';

/** Exports the browser preview, unless E2E_REUSE_EXPORT is set and an export exists. */
export default function exportPreview(): void {
  if (process.env.E2E_REUSE_EXPORT && existsSync(`${PREVIEW_DIRECTORY}/index.html`)) return;
  execFileSync('npm', ['run', 'export:preview'], { stdio: ['ignore', 'ignore', 'inherit'] });
}
