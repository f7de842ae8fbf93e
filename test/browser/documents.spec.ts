import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { sampleCv, sampleLetter, storeDraft } from '../support/documents';
import { createApplicant, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const rows = (page: Page) => page.getByRole('button', { name: /^(CV|Cover letter) – / });
const storedCount = async (uid: string) => (await storedRecords(uid, 'documents')).length;

async function openDocuments(page: Page, user: { email: string }) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Documents' }).click();
}

async function userWithDocuments() {
  const user = await createApplicant('en', { jobs: SAMPLE_JOBS.en });
  const [nordlys, torring] = user.jobs;
  await storeDraft(user.uid, nordlys!.id, sampleCv('en'), { createdAt: 1_000, state: 'exported' });
  await storeDraft(user.uid, nordlys!.id, sampleLetter('en'), { createdAt: 2_000 });
  await storeDraft(user.uid, torring!.id, sampleCv('en'), {
    createdAt: 3_000,
    state: 'generating',
    content: null,
  });
  return user;
}

async function swipeLeft(row: Locator, distance: number) {
  const { mouse } = row.page();
  const box = (await row.boundingBox())!;
  const [x, y] = [box.x + box.width - 60, box.y + box.height / 2];
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - distance, y, { steps: 10 });
  await mouse.up();
}

test('with no documents, the tab leads to the Board', async ({ page }) => {
  await openDocuments(page, await createApplicant());
  await expect(shown(page, 'No documents yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to the Board' }).click();
  await expect(page).toHaveURL('/');
});

test('documents are listed newest first, filtered by type and job, and reopened', async ({ page }) => {
  await openDocuments(page, await userWithDocuments());
  await expect(rows(page)).toHaveText([
    /CV – Tørring Payments.*Failed/,
    /Cover letter – Nordlys Booking.*Draft/,
    /CV – Nordlys Booking.*Exported/,
  ]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Letters' }).click();
  await expect(rows(page)).toHaveText([/Cover letter/]);

  await page.getByRole('button', { name: 'Filter by job' }).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/All jobs/, /Tørring/, /Nordlys/]);
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Tørring/ }).click();
  await expect(shown(page, 'No documents match')).toBeVisible();

  await page.getByRole('button', { name: 'Show all' }).click();
  await rows(page).nth(1).click();
  await expect(page).toHaveURL(/\/editor\//);
  await expect(shown(page, 'Fits on one page')).toBeVisible();
});

test('a swipe or the bin deletes a document, and Undo brings it back', async ({ page }) => {
  const user = await userWithDocuments();
  await page.clock.install();
  await openDocuments(page, user);
  await expect(rows(page)).toHaveCount(3);

  await swipeLeft(rows(page).first(), 60);
  await swipeLeft(rows(page).nth(1), 220);
  await expect(rows(page)).toHaveText([/CV – Tørring/, /CV – Nordlys/]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(rows(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Delete CV – Tørring Payments' }).click();
  await page.getByRole('button', { name: 'Delete CV – Nordlys Booking' }).click();
  await expect(rows(page)).toHaveText([/Cover letter/]);
  await expect(async () => {
    await page.clock.fastForward(4_000);
    expect(await storedCount(user.uid)).toBe(1);
  }).toPass();
  expect(await storedRecords(user.uid, 'documents')).toMatchObject([{ type: 'letter' }]);

  // Leaving while Undo is still on offer does not bring the document back.
  await page.getByRole('button', { name: 'Delete Cover letter' }).click();
  await page.reload();
  await expect(shown(page, 'No documents yet')).toBeVisible();
});

test('a long list draws only the rows near the screen, and its jobs can be searched', async ({ page }) => {
  const user = await createApplicant('en', {
    jobs: range(50).map((number) => ({ ...SAMPLE_JOBS.en[0], company: `Værft no${number}` })),
  });
  await Promise.all(
    user.jobs.map((job, createdAt) => storeDraft(user.uid, job.id, sampleLetter('en'), { createdAt })),
  );
  await openDocuments(page, user);
  await expect(rows(page).first()).toContainText('Værft no49');
  expect(await rows(page).count()).toBeLessThan(25);

  await page.getByRole('button', { name: 'Filter by job' }).click();
  await page.getByRole('dialog').getByLabel('Search by title or company').fill('vaerft no0');
  await page.getByRole('radio', { name: /Værft no0/ }).click();
  await expect(rows(page)).toHaveText([/Værft no0/]);
});
