import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from '../../dev/logins/createUser';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { sampleCv, storeDraft } from '../support/documents';
import { failModel, replayModel, stallModel } from '../support/model';
import { createApplicant, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const wizardPath = ({ jobs }: TestUser, type = 'cv') => `/wizard?jobId=${jobs[0].id}&type=${type}`;

async function next(page: Page, times: number, name = 'Next') {
  for (let step = 0; step < times; step++) await button(page, name).click();
}

/** The job's title is the marker by which the stand-in model knows this test's requests. */
async function markedApplicant() {
  const marker = `Manager ${randomUUID().replace(/[\d-]/g, '')}`;
  return { marker, user: await createApplicant('en', { jobs: [{ ...SAMPLE_JOBS.en[0], title: marker }] }) };
}

test('acceptance 2: without consent Generate is disabled, and the prompt leads there and back', async ({
  page,
  context,
}) => {
  const user = await createApplicant('en', { consent: false });
  await signIn(page, user, wizardPath(user));
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(11);
  for (const step of ['Sections', 'Positioning', 'Language', 'Theme']) {
    await expect(heading(page, step)).toBeVisible();
    await expectAccessible(page);
    await next(page, 1);
  }
  await expect(shown(page, 'Your consent is needed')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, 'Generate')).toBeDisabled();

  await button(page, 'Review consent').click();
  await button(page, 'Agree').click();
  await expect(button(page, 'Generate')).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByRole('main').getByText("You're offline", { exact: true })).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
});

test('acceptance 3 and acceptance 8: a CV costs 0.5 and leaves out the switched-off sections', async ({
  page,
}) => {
  const user = await createApplicant();
  await signIn(page, user, `/job/${user.jobs[0].id}`);
  await button(page, 'Tailor CV').click();
  await page.getByRole('switch', { name: 'Interests' }).click();
  await page.getByRole('switch', { name: 'Links' }).click();
  await next(page, 1);
  await page.getByRole('radio', { name: 'Step up' }).click();
  await next(page, 2);
  await page.getByRole('radio', { name: 'Modern' }).click();
  await next(page, 1);
  await expect(shown(page, 'Costs 0.5 credits. Balance 1.0')).toBeVisible();
  await button(page, 'Generate').dblclick();

  await expect(heading(page, 'Projects')).toBeVisible();
  await expect(page.getByRole('heading', { name: /Interests|Links/ })).toHaveCount(0);
  const [cv, ...others] = await storedRecords(user.uid, 'documents');
  expect(others).toEqual([]);
  expect(cv).toMatchObject({ state: 'draft', content: { interests: [], links: [] } });
  expect((await storedRecords(user.uid, 'ledger')).map(({ delta }) => delta).sort()).toEqual([-0.5, 1]);
  await expect.poll(() => storedRecords(user.uid, 'jobs')).toMatchObject([{ status: 'applying' }]);

  await test.step('the matching letter has the same choices and its own cost', async () => {
    await page.getByRole('button', { name: 'Write the matching cover letter' }).click();
    await expect(shown(page, 'Costs 0.5 credits. Balance 0.5')).toBeVisible();
    await button(page, 'Generate').click();
    await expect(page.getByLabel('Letter text')).toHaveValue(/Nordlys Booking/);
    const letter = (await storedRecords(user.uid, 'documents')).find(({ type }) => type === 'letter');
    expect(letter).toMatchObject({ positioning: 'step_up', theme: 'modern', sections: cv.sections });
    await button(page, 'Back').click();
    await expect(button(page, 'Open the cover letter')).toBeVisible();
  });

  await test.step('the next application starts from these sections', async () => {
    await button(page, 'Back').click();
    await button(page, 'Tailor CV').click();
    await expect(page.getByRole('switch', { checked: false })).toHaveText([/Links/, /Interests/]);
    await next(page, 1);
    await page.goBack();
    await expect(button(page, 'Tailor CV')).toBeVisible();
  });
});

test('acceptance 4: a model error marks the document failed at no charge, and a retry replaces it', async ({
  page,
}) => {
  const { user, marker } = await markedApplicant();
  const recover = await failModel(marker);
  await signIn(page, user, wizardPath(user, 'letter'));
  await next(page, 3);
  await button(page, 'Generate').click();

  await expect(heading(page, "The cover letter couldn't be written")).toBeVisible();
  await expect(shown(page, "The AI model didn't answer")).toBeVisible();
  await expect(shown(page, 'No credits were charged')).toBeVisible();
  await expect(shown(page, 'Balance 1.0')).toBeVisible();
  expect(await storedRecords(user.uid, 'documents')).toMatchObject([{ state: 'failed' }]);
  expect(await storedRecords(user.uid, 'ledger')).toMatchObject([{ delta: 1 }]);
  await expectAccessible(page);

  await recover();
  await button(page, 'Try again').click();
  await expect(page.getByLabel('Letter text')).toBeVisible();
  await expect.poll(() => storedRecords(user.uid, 'documents')).toMatchObject([{ state: 'draft' }]);
  const [letter] = await storedRecords(user.uid, 'documents');
  await expect(page).toHaveURL(`/editor/${letter.id}`);
});

test('acceptance 5: with no credits the wizard sells nothing, and keeps its choices over a visit to Credits', async ({
  page,
}) => {
  const user = await createApplicant('en', { credits: 0 });
  await signIn(page, user, wizardPath(user, 'letter'));
  await page.getByRole('radio', { name: 'Same field' }).click();
  await next(page, 3);
  await expect(shown(page, 'Not enough credits')).toBeVisible();
  await expect(shown(page, 'Costs 0.5 credits. Balance 0.0')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await expect(page.getByRole('button', { name: /buy|purchase/i })).toHaveCount(0);

  await button(page, 'Go to Credits').click();
  await expect(page).toHaveURL('/settings/credits');
  await page.getByRole('button', { name: /^Buy/ }).first().click();
  await expect.poll(() => storedRecords(user.uid, 'ledger')).toHaveLength(1);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Positioning Same field' })).toBeVisible();
  await expect(button(page, 'Generate')).toBeEnabled();
});

test.describe('on a Danish phone', () => {
  test.use({ locale: 'da-DK' });

  test('acceptance 9: Danish is preselected, and switching to English gives an English CV', async ({
    page,
  }) => {
    const { profile, job } = await replayModel('da-to-en-same-field');
    const user = await createApplicant('da', { profile, jobs: [job] });
    await signIn(page, user, wizardPath(user));
    await next(page, 2, 'Næste');
    await expect(page.getByRole('radio', { name: 'Dansk' })).toBeChecked();
    await page.getByRole('radio', { name: 'Engelsk' }).click();
    await expect(shown(page, 'Opslaget er på dansk')).toBeVisible();
    await next(page, 2, 'Næste');
    await expect(shown(page, 'Koster 0,5 kreditter. Saldo 1,0')).toBeVisible();
    await button(page, 'Generér').click();

    await expect(heading(page, 'Experience')).toBeVisible();
    await expect(shown(page, 'Introduced electronic approval of invoices')).toBeVisible();
    await expect(shown(page, /Bogholder|Brætspil/)).toHaveCount(0);
    await page.getByRole('button', { name: 'Board games' }).click();
    await expect(page.getByRole('dialog')).toContainText('Brætspil');
  });
});

test('acceptance 11: after consent is withdrawn in Settings, the wizard cannot generate', async ({
  page,
}) => {
  const user = await createApplicant();
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'AI consent', checked: true }).click();
  await page.getByRole('tab', { name: 'Board' }).click();
  await shown(page, user.jobs[0].title).click();
  await button(page, 'Write cover letter').click();
  await next(page, 3);
  await expect(shown(page, 'Your consent is needed')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
});

test('progress shows by section, and neither lost replies nor a restart lose the document', async ({
  page,
}) => {
  const { user, marker } = await markedApplicant();
  const release = await stallModel(marker, 'motivation');
  const replies: Promise<unknown>[] = [];
  await page.route('**/generateDocument', async (route) => {
    const request = route.request();
    replies.push(
      fetch(request.url(), { method: 'POST', headers: request.headers(), body: request.postData() }),
    );
    await route.abort();
  });
  await signIn(page, user, wizardPath(user));
  await next(page, 4);
  await button(page, 'Generate').click();

  const stage = (part: string) => page.getByRole('status').filter({ hasText: part });
  await expect(stage('Experience')).toContainText('Done');
  await expectAccessible(page);
  await page.reload();
  await expect(stage('Motivation')).toContainText('Writing');
  await release();
  await expect(button(page, 'Export PDF')).toBeVisible();
  await Promise.all(replies);
  expect(await storedRecords(user.uid, 'ledger')).toHaveLength(2);
});

test('a document whose call never arrived is called failed only once the server has been asked', async ({
  page,
  context,
}) => {
  const user = await createApplicant();
  await storeDraft(user.uid, user.jobs[0].id, sampleCv('en'), {
    state: 'generating',
    content: null,
    createdAt: Date.now() - 600_000,
  });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: /CV.*Failed/s })).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: /CV.*Generating/s }).click();
  await expect(shown(page, 'Waiting for a connection')).toBeVisible();
  await expect(shown(page, 'No credits were charged')).toHaveCount(0);

  await context.setOffline(false);
  await expect(shown(page, 'No credits were charged')).toBeVisible();
  expect(await storedRecords(user.uid, 'ledger')).toHaveLength(1);
});
