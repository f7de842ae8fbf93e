import type { Page } from '@playwright/test';

/** Signs a browser in with a test Google account, then opens `path`. */
export async function signIn(page: Page, user: { email: string }, path?: string): Promise<void> {
  await page.goto('/sign-in');
  const account = page.getByLabel('Test Google account');
  await account.fill(user.email);
  await account.press('Enter');
  await page.waitForURL((url) => !url.pathname.includes('sign-in'));
  await account.waitFor({ state: 'hidden' });
  if (path) await page.goto(path);
}
