import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Screens beneath the current one stay in the document, so a plain text query finds them too. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
