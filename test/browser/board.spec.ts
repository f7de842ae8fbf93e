import { readFileSync } from 'node:fs';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { sampleCv, storeDraft } from '../support/documents';
import { createApplicant, createUser, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

test('acceptance 1: a fresh account sees the empty Board, with Add job and Import', async ({ page }) => {
  await signIn(page, await createUser());
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(shown(page, 'No jobs yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add job' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeVisible();
  await expect(shown(page, 'Add your experience to start tailoring')).toBeVisible();
  await expectAccessible(page);
});

test('the Board groups, searches and filters jobs, and counts applications', async ({ page }) => {
  await signIn(page, await createApplicant('en', { jobs: SAMPLE_JOBS.en }));
  const groups = page.getByRole('heading', { level: 2 });
  await expect(groups).toHaveText(['Saved · 1', 'Applying · 1', 'Applied · 1']);
  await expect(shown(page, /^Due in \d days$/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('torring');
  await expect(groups).toHaveText(['Applying · 1']);
  await page.getByRole('button', { name: 'Status: Applying. Change' }).click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('radio', { name: 'Applied' }).click();
  await page.getByRole('button', { name: 'Clear the search' }).click();
  await page.getByRole('radio', { name: 'Applied' }).click();
  await expect(groups).toHaveText(['Applied · 2']);
  await expect(shown(page, 'Applied this week').locator('..')).toHaveText(/^2/);
});

test('a job keeps its notes, and deleting it deletes its documents', async ({ page }) => {
  const user = await createApplicant();
  await storeDraft(user.uid, user.jobs[0].id, sampleCv('en'));
  await signIn(page, user);
  await page.getByRole('button', { name: /Customer Success Manager.*CV/ }).click();
  await page.getByLabel('Notes').pressSequentially('Call Freja');
  await expectAccessible(page);
  await expect.poll(() => storedRecords(user.uid, 'jobs')).toMatchObject([{ notes: 'Call Freja' }]);

  await page.getByRole('button', { name: 'Delete job' }).click();
  await expectAccessible(page);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'No jobs yet')).toBeVisible();
  await expect.poll(() => storedRecords(user.uid, 'jobs')).toEqual([]);
  await expect.poll(() => storedRecords(user.uid, 'documents')).toEqual([]);
});

test('the job log copies a field, follows a corrected day and exports a period', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await createApplicant('en', { jobs: SAMPLE_JOBS.en });
  await signIn(page, user, `/job/${user.jobs[2].id}`);
  await page.getByRole('button', { name: 'Change the day you applied' }).click();
  await page.getByRole('textbox', { name: 'Applied on' }).fill('3/11-25');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(shown(page, '3 November 2025')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Job log', exact: true }).click();
  await expect(shown(page, 'No applications in this period')).toBeVisible();
  await page.getByRole('radio', { name: 'Other dates' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill('1 nov 2025');
  await page.getByRole('textbox', { name: 'To' }).fill('30.11.2025');
  await page.getByRole('button', { name: 'Done' }).click();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Onboarding Consultant/ }).click();
  await page.getByRole('button', { name: 'Copy: Company' }).click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Harbourline Software');
  await page.getByRole('button', { name: 'Close' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('Job log 2025-11-01 – 2025-11-30.csv');
  expect(readFileSync(await download.path(), 'utf8')).toContain(
    '"03-11-2025";"Onboarding Consultant";"Harbourline Software"',
  );
});
