import type { Page } from '@playwright/test';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { sampleCv, storeDraft } from '../support/documents';
import { createApplicant, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test('a gap is filled in the user’s own words, and the match follows', async ({ page }) => {
  const user = await createApplicant();
  await signIn(page, user);
  await page.getByRole('button', { name: /Customer Success Manager.*3 of 6/ }).click();
  await expect(group(page, 'Met')).toContainText('Track account health and renewals in HubSpot.');
  await expect(group(page, 'Not counted')).toContainText('You are curious');
  await expectAccessible(page);

  await group(page, 'Not found')
    .getByRole('button', { name: /contract negotiation/ })
    .click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Add to profile' }).click();
  await expect(sheet.getByRole('alert')).toHaveText('Fill in this field');
  await sheet.getByRole('radio', { name: /Rotaly/ }).click();
  const answer = 'Negotiated yearly contracts and upsold the payroll module';
  await sheet.getByLabel('What did you do in this job?').fill(answer);
  await expect(sheet).toContainText('This meets the requirement.');
  await expectAccessible(page);

  await sheet.getByRole('button', { name: 'Close' }).click();
  await sheet.getByRole('button', { name: 'Keep editing' }).click();
  await sheet.getByRole('button', { name: 'Add to profile' }).click();
  await expect(shown(page, /^4 of 6$/)).toBeVisible();
  await expect
    .poll(
      async () =>
        (await storedRecords(user.uid, 'experience')).find(({ employer }) => employer === 'Rotaly ApS')
          ?.achievements,
    )
    .toEqual([expect.any(String), expect.any(String), 'Mentored two new colleagues', answer]);

  await group(page, 'Not found')
    .getByRole('button', { name: /Fluent Danish/ })
    .click();
  await sheet.getByRole('textbox', { name: 'Language' }).fill('danish');
  await sheet.getByLabel('Level').fill('C1');
  await sheet.getByRole('button', { name: 'Add to profile' }).click();
  await expect(shown(page, /^5 of 6$/)).toBeVisible();
  await expect
    .poll(async () =>
      (await storedRecords(user.uid, 'profileItems')).filter(({ label }) => /danish/i.test(label)),
    )
    .toMatchObject([{ kind: 'language', label: 'Danish', detail: 'C1' }]);
});

test('a job without requirements leads to where they are added', async ({ page }) => {
  const text = 'We bake bread by the harbour and sell it from a small hatch. '.repeat(5);
  const user = await createApplicant('en', { jobs: [{ ...SAMPLE_JOBS.en[0], text }] });
  await signIn(page, user, `/job/${user.jobs[0].id}`);
  await page.getByRole('button', { name: 'Add requirements' }).click();
  await expect(page).toHaveURL(`/job/edit?id=${user.jobs[0].id}`);
});

test('the Editor shows what the document answers, and what it leaves in the profile', async ({ page }) => {
  const user = await createApplicant();
  const draft = await storeDraft(user.uid, user.jobs[0].id, { ...sampleCv('en'), languages: [] });
  await signIn(page, user, `/editor/${draft.id}`);
  await page.getByRole('button', { name: 'Requirements answered: 2 of 6' }).click();
  await expect(group(page, 'Answered')).toContainText('HubSpot');
  await expect(group(page, 'Not answered')).toContainText(/Fluent English.*leaves it out.*English: native/);
  await expectAccessible(page);
});
