import type { BrowserContext, Page } from '@playwright/test';
import { PORTS } from '../../dev/addresses';
import { FEEDS } from '../../src/services/sync/model';
import { sampleLetter, storeDraft } from '../support/documents';
import { createApplicant, storedRecords, storeRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const isServer = (url: URL) => [PORTS.auth, PORTS.firestore, PORTS.functions].includes(Number(url.port));

/** The page itself needs the network, so only the servers are cut off, and the browser says that it is offline. */
async function startOffline(context: BrowserContext, page: Page) {
  await context.route(isServer, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.reload();
  return async function reconnect() {
    await context.unroute(isServer);
    await page.evaluate(() => {
      Object.defineProperty(navigator, 'onLine', { value: true });
      dispatchEvent(new Event('online'));
    });
  };
}

async function untilCached(page: Page) {
  await page.waitForFunction(
    (feeds) => Object.keys(localStorage).filter((key) => key.includes('/cursor/')).length === feeds,
    FEEDS.length,
  );
}

test('a cold start without a network shows everything, and edits from both sides meet afterwards', async ({
  page,
  context,
}) => {
  const user = await createApplicant();
  const [job] = user.jobs;
  const content = sampleLetter('en');
  const letter = await storeDraft(user.uid, job.id, content);
  await signIn(page, user);
  await untilCached(page);
  const reconnect = await startOffline(context, page);

  await expect(shown(page, job.title)).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(page, 'Tom Adeyemi')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('status')).toContainText("You're offline · 1 change waiting");
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: /Cover letter.*Draft/s }).click();
  await expect(page).toHaveURL(new RegExp(letter.id));
  await expect(page.locator('textarea').last()).toHaveValue(content.body);
  await page.getByRole('button', { name: 'Back' }).click();

  await storeRecords(user.uid, 'jobs', [{ ...job, title: 'Changed on the tablet', updatedAt: Date.now() }]);
  await reconnect();
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByRole('button', { name: 'Changed on the tablet' }).first()).toBeVisible();
  await expect.poll(() => storedRecords(user.uid, 'settings')).toMatchObject([{ appearance: 'dark' }]);
});

test('a start does not wait for a silent sign-in server, and a body given up comes back', async ({
  page,
  context,
}) => {
  const user = await createApplicant();
  const content = sampleLetter('en');
  const letter = await storeDraft(user.uid, user.jobs[0].id, content);
  await signIn(page, user);
  await untilCached(page);
  await page.evaluate(() => {
    const caughtUp = JSON.stringify({ newest: Date.now() * 1000, since: Date.now() * 1000 });
    for (const [key, text] of Object.entries(localStorage)) {
      localStorage.setItem(key, key.includes('/cursor/') ? caughtUp : text.split('\n')[0]);
    }
  });
  let answer = () => {};
  const silence = new Promise<void>((resolve) => (answer = resolve));
  await context.route(/accounts:lookup/, (route) => silence.then(() => route.continue()));
  await page.goto(`/editor/${letter.id}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  answer();
  await expect(page.locator('textarea').last()).toHaveValue(content.body);
});

test("two tabs that are offline build on each other's edits", async ({ page, context }) => {
  const user = await createApplicant();
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  const otherTab = await context.newPage();
  await otherTab.goto('/settings');
  await expect(shown(otherTab, 'Balance 1.0')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(otherTab.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await otherTab.getByRole('radio', { name: 'Dansk' }).click();
  await otherTab.close();
  await context.setOffline(false);
  await expect
    .poll(() => storedRecords(user.uid, 'settings'))
    .toMatchObject([{ appearance: 'dark', appLanguage: 'da' }]);
});

test('a refused edit is shown with its text, which can be copied and sent again, and is not logged', async ({
  page,
  context,
}) => {
  const user = await createApplicant();
  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, user);
  await shown(page, user.jobs[0].title).click();
  await page.route(/documents:commit/, (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED', message: 'Denied' } } }),
  );
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask about the night shifts');
  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await page.getByRole('button', { name: 'Copy text' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Ask about the night shifts');
  await expectAccessible(page);

  await page.unroute(/documents:commit/);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'Everything is saved')).toBeVisible();
  expect(await storedRecords(user.uid, 'jobs')).toMatchObject([{ notes: 'Ask about the night shifts' }]);
  expect(logged.join()).not.toContain('night shifts');
});
