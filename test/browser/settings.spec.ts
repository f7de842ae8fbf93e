import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { hasValidConsent } from '../../src/domain/consent';
import { sampleLetter, storeDraft } from '../support/documents';
import { createApplicant, createUser, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

function leftOnDevice(page: Page) {
  return page.evaluate(async () => [
    ...Object.keys(localStorage),
    ...(await (await caches.open('lapel-pdfs')).keys()).map(({ url }) => url),
  ]);
}

test('consent, help, privacy, the data download, appearance and language', async ({ page }) => {
  const user = await createApplicant();
  const consentOnServer = async () => hasValidConsent((await storedRecords(user.uid, 'consent'))[0]);
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, 'Balance 1.0')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Help' }).click();
  await page.getByRole('button', { name: 'What does it cost?' }).click();
  await expect(shown(page, 'costs 0.5 credits')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(shown(page, 'stored with Google Firebase')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    account: { email: user.email },
    profile: [{ fullName: 'Tom Adeyemi' }],
    jobs: user.jobs,
    ledger: [{ delta: 1 }],
  });

  const consent = page.getByRole('switch', { name: 'AI consent' });
  await consent.click();
  await expect.poll(consentOnServer).toBe(false);
  await consent.click();
  await page.getByRole('button', { name: 'Agree' }).click();
  await expect(consent).toBeChecked();
  await expect.poll(consentOnServer).toBe(true);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Dansk' }).click();
  await expect(page.getByRole('heading', { name: 'Indstillinger' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Indstillinger' })).toHaveCSS('color', 'rgb(230, 233, 242)');
  await expect
    .poll(() => storedRecords(user.uid, 'settings'))
    .toMatchObject([{ appLanguage: 'da', appearance: 'dark' }]);
});

test('signing out asks about unsent edits, and leaves nothing for the next user', async ({
  page,
  context,
}) => {
  const [user, next] = await Promise.all([createApplicant(), createUser({ consent: true })]);
  await signIn(page, user);
  await expect(shown(page, 'Nordlys Booking')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByLabel('Email address')).toHaveValue('');
  expect(await leftOnDevice(page)).toEqual([]);

  // Without a reload, so that what is in memory would show.
  await context.setOffline(false);
  await page.getByLabel('Test Google account').fill(next.email);
  await page.getByLabel('Test Google account').press('Enter');
  await expect(shown(page, 'No jobs yet')).toBeVisible();
  await expect(page.getByText('Nordlys Booking')).toHaveCount(0);
});

test('deleting the account can be tried again, and clears both devices', async ({ page, browser }) => {
  const user = await createApplicant();
  await storeDraft(user.uid, user.jobs[0].id, sampleLetter('en'), { state: 'exported', pdfKey: 'letter' });
  const tablet = await browser.newPage();
  await Promise.all([signIn(page, user), signIn(tablet, user)]);
  for (const device of [page, tablet]) {
    await device.evaluate(async () =>
      (await caches.open('lapel-pdfs')).put('/pdfs/letter', new Response('%PDF')),
    );
  }
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expectAccessible(page);

  await page.route('**/deleteAccount', (route) => route.abort());
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('profile and credits that you share');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(shown(page, "We couldn't confirm that everything was deleted")).toBeVisible();
  await page.unroute('**/deleteAccount');
  await page.getByRole('button', { name: 'Try again' }).click();

  for (const device of [page, tablet]) {
    await expect(shown(device, 'Your account has been deleted')).toBeVisible();
    expect(await leftOnDevice(device)).toEqual([]);
  }
  expect(await storedRecords(user.uid, 'jobs')).toEqual([]);
  await tablet.close();
});
