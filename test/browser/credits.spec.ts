import type { Page } from '@playwright/test';
import { localUrl } from '../../dev/addresses';
import { sampleLetter, storeDraft } from '../support/documents';
import { createApplicant, storedRecords, storeRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const STORE = `${localUrl('stores')}/device`;
const packs = (page: Page) => page.getByRole('button', { name: /^Buy \d+ credits/ });
const smallPack = (page: Page) => page.getByRole('button', { name: 'Buy 3 credits for 39,00 kr.' });

async function openCredits(page: Page, user: { email: string }) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Credits/ }).click();
}

test('a pack shows its price first, and a purchase reaches the balance and the history', async ({ page }) => {
  const user = await createApplicant();
  const job = user.jobs[0]!;
  const { id } = await storeDraft(user.uid, job.id, sampleLetter('en'));
  await storeRecords(user.uid, 'ledger', [
    { id, documentId: id, userId: user.uid, delta: -0.5, reason: 'generate', createdAt: Date.now() },
  ]);
  await openCredits(page, user);
  await expect(shown(page, 'Enough for 1 document')).toBeVisible();

  await smallPack(page).dblclick();

  await expect(shown(page, '3 credits were added to your balance.')).toBeVisible();
  await expect(shown(page, /^3\.5 credits$/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /Credits bought.*\+3\.0/,
    new RegExp(`Cover letter – ${job.company}.*−0\\.5`),
    /Credits bought.*\+1\.0/,
  ]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(shown(page, 'Nothing to restore.')).toBeVisible();
  expect(await storedRecords(user.uid, 'ledger')).toHaveLength(3);
});

test('missing prices, no connection, and a cancelled or pending payment are said plainly', async ({
  page,
  context,
}) => {
  const user = await createApplicant('en', { credits: 0 });
  await page.route(`${STORE}/open`, (route) => route.abort(), { times: 1 });
  await openCredits(page, user);
  await expect(shown(page, 'Prices unavailable, try again')).toBeVisible();
  await expect(packs(page)).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(packs(page)).toHaveCount(3);

  for (const [status, message] of [
    ['cancelled', "Purchase cancelled. You haven't been charged."],
    ['pending', 'Your payment is pending.'],
  ] as const) {
    await page.route(`${STORE}/purchases`, (route) => route.fulfill({ json: { status } }), { times: 1 });
    await smallPack(page).click();
    await expect(shown(page, message)).toBeVisible();
  }
  expect(await storedRecords(user.uid, 'ledger')).toEqual([]);

  await context.setOffline(true);
  await expect(page.getByRole('main').getByText("You're offline")).toBeVisible();
  await expect(packs(page)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  await context.setOffline(false);
  await expect(packs(page)).toHaveCount(3);
});

for (const start of ['/', '/settings/credits']) {
  test(`a purchase that was cut off is credited at the next start, on ${start}`, async ({ page }) => {
    const user = await createApplicant('en', { credits: 0 });
    await openCredits(page, user);
    await page.route('**/verifyPurchase', (route) => route.abort());
    await smallPack(page).click();
    await expect(shown(page, 'Your purchase is safe')).toBeVisible();
    await page.unroute('**/verifyPurchase');

    await page.goto(start);

    await expect(shown(page, '3 credits from your purchase were added')).toBeVisible();
    expect(await storedRecords(user.uid, 'ledger')).toMatchObject([{ delta: 3 }]);
  });
}
