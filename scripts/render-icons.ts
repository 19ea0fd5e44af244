// Renders the PNG icons from assets/mark.svg: npx tsx scripts/render-icons.ts
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const GRADIENT = 'linear-gradient(145deg, #A855F7, #7E22CE)';
const ICONS = [
  { name: 'icon', size: 1024, markWidth: '64%', background: GRADIENT, radius: '0' },
  { name: 'logo', size: 480, markWidth: '64%', background: GRADIENT, radius: '26%' },
  { name: 'adaptive-icon', size: 1024, markWidth: '48%', background: 'none', radius: '0' },
  { name: 'notification-icon', size: 96, markWidth: '90%', background: 'none', radius: '0' },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, markWidth, background, radius } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { height: 100vh; display: grid; place-items: center; background: ${background}; border-radius: ${radius} }
        svg { width: ${markWidth} }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
