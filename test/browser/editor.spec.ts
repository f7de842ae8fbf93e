import type { Page } from '@playwright/test';
import { readProfile } from '../../functions/src/generation/readProfile';
import { LIMITS } from '../../src/types/limits';
import { storeDraft } from '../support/documents';
import { tracedCv, tracedLetter } from '../support/tracedContent';
import { createApplicant, storedRecords, storeRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const sheet = (page: Page) => page.getByRole('dialog');
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const tap = (page: Page, name: string) => sheet(page).getByRole('button', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openDraft(page: Page, contentOf: typeof tracedCv | typeof tracedLetter, overrides = {}) {
  const user = await createApplicant();
  const draft = await storeDraft(
    user.uid,
    user.jobs[0].id,
    contentOf(await readProfile(user.uid)),
    overrides,
  );
  await signIn(page, user, `/editor/${draft.id}`);
  await expect(button(page, 'Export PDF')).toBeVisible();
  const stored = async () => (await storedRecords(user.uid, 'documents')).find(({ id }) => id === draft.id)!;
  return { user, draft, stored };
}

test('a CV shows where each line came from, and goes back to own words with a tap', async ({ page }) => {
  await openDraft(page, tracedCv);
  await expect(shown(page, '7 lines checked against your profile')).toBeVisible();
  await expect(button(page, /Own a portfolio.*Mended/)).toBeVisible();
  await expect(button(page, /Run onboarding.*Your own words/)).toBeVisible();
  await expect(shown(page, 'was left out. It drew on').locator('..')).toContainText(
    'Mentored two new colleagues',
  );
  await expectAccessible(page);

  await button(page, /Grew the renewal rate.*Checked/).click();
  await expect(sheet(page)).toContainText('Customer Success Specialist, Rotaly ApS');
  await expect(sheet(page)).toContainText('Raised the renewal rate in my portfolio');
  await expectAccessible(page);
  await field(page, 'Text').fill('Grew the renewal rate to 100%');
  await expect(sheet(page)).toContainText('Edited by you');
  await tap(page, 'Undo changes');
  await expect(field(page, 'Text')).toHaveValue('Grew the renewal rate from 84% to 93% in two years');
  await expect(sheet(page)).toContainText('Checked');
  await tap(page, 'Use my own words');
  await tap(page, 'Done');
  await expect(button(page, /^Raised the renewal rate.*From your profile/)).toBeVisible();

  await page.getByRole('tab', { name: 'Before and after' }).click();
  await page.getByRole('radio', { name: 'Experience' }).click();
  await expect(shown(page, 'Look after 65 hotel and restaurant customers')).toBeVisible();
  await expect(shown(page, 'Own a portfolio').locator('span')).toContainText(['SaaS']);
  await expectAccessible(page);
});

test('every part of a CV can be edited, moved, removed and added', async ({ page }) => {
  const { user, stored } = await openDraft(page, tracedCv);

  await button(page, 'Own a portfolio').click();
  await tap(page, 'Move up');
  await tap(page, 'Remove');
  await expect(button(page, 'Own a portfolio')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, 'Own a portfolio')).toBeVisible();
  await button(page, '3 not used').first().click();
  await button(page, 'Bring in: Mentored two new colleagues').click();
  await button(page, 'Add line').nth(2).click();
  await page.keyboard.type('<b>Won</b> a prize');
  await tap(page, 'Done');

  await button(page, 'Support Agent').click();
  await field(page, 'End').fill('2017');
  await field(page, 'Role').fill('Support');
  await field(page, 'Role').pressSequentially(' Specialist');
  await tap(page, 'Done');
  await expect(sheet(page)).toContainText('The end date is before the start date');
  await expectAccessible(page);
  await field(page, 'End').fill('08/2022');
  await tap(page, 'Done');

  await button(page, 'SQL (basic queries)').click();
  await field(page, 'Skill').fill('PostgreSQL');
  await tap(page, 'Use my own words');
  await expect(field(page, 'Skill')).toHaveValue('SQL');
  await tap(page, 'Done');
  await button(page, 'Add a section').click();
  await button(page, 'Add interest').click();
  await field(page, 'Interest').fill('Chess');
  await tap(page, 'Done');
  await button(page, 'Tom Adeyemi').click();
  await field(page, 'Phone').fill('+45 00 00');
  await expect.poll(async () => (await stored()).content.contact.phone).toBe('+45 00 00');
  const elsewhere = await stored();
  Object.assign(elsewhere.content.contact, { phone: '', location: 'Odense' });
  await storeRecords(user.uid, 'documents', [{ ...elsewhere, updatedAt: elsewhere.updatedAt + 1 }]);
  await expect(field(page, 'Town or address')).toHaveValue('Odense');
  await page.keyboard.type(' 00 01');

  // With no Save, and the sheet still open.
  await page.reload();
  await expect(shown(page, '+45 00 00 00 01')).toBeVisible();
  await expect
    .poll(async () => (await stored()).content)
    .toMatchObject({
      contact: { phone: '+45 00 00 00 01', location: 'Odense' },
      skills: [{}, {}, { label: 'SQL', origin: 'copied' }],
      interests: [{ label: 'Chess', origin: 'user' }],
      experience: [
        {
          lines: [
            { origin: 'mended' },
            { origin: 'written' },
            { origin: 'own_words' },
            { text: 'Mentored two new colleagues', origin: 'copied' },
            { text: '<b>Won</b> a prize', origin: 'user' },
          ],
        },
        { title: 'Support Specialist', startDate: '2018-06', endDate: '2022-08', origin: 'user' },
        { title: 'Receptionist', origin: 'copied' },
      ],
    });
});

test("a letter's sources and length follow its text as it is edited", async ({ page }) => {
  const { draft, stored } = await openDraft(page, tracedLetter);
  const body = field(page, 'Letter text');
  await expect(shown(page, 'Fits on one page')).toBeVisible();
  await expect(shown(page, '52 words')).toBeVisible();
  await expectAccessible(page);

  await body.fill(draft.content.body.replace('93%', '99%'));
  await page.getByRole('tab', { name: 'Sources' }).click();
  await expect(shown(page, '3 lines checked against your profile')).toBeVisible();
  await expect(shown(page, 'from 84% to 99%').locator('..')).toContainText('Edited by you');
  await expect(shown(page, 'Raised the renewal rate')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Use my own words').click();
  await page.getByRole('tab', { name: 'Letter' }).click();
  await expect(body).toHaveValue(
    /99%\. Cut onboarding from six weeks to four with a new checklist and webinars\./,
  );

  await button(page, 'Date, recipient and sender').press('Enter');
  await field(page, 'Date').fill('1 March 2027');
  await field(page, 'Contact person').fill('Freja Lindholm');
  await expectAccessible(page);
  await tap(page, 'Done');

  const twoPages = 'A paragraph of my own.\n\n'.repeat(40);
  await body.fill(twoPages);
  await expect(shown(page, 'Fits on one page')).toHaveCount(0);
  await expect(shown(page, /one page/)).toBeVisible();
  const tooLong = 'word '.repeat(LIMITS.letterBody / 5 + 1);
  await body.fill(tooLong);
  await expect(page.getByRole('alert')).toContainText("Your changes aren't saved until it is shorter");
  await body.blur();
  await expect(body).toHaveValue(tooLong);
  await expect(button(page, 'Save')).toBeDisabled();
  await expect
    .poll(async () => (await stored()).content)
    .toMatchObject({ body: twoPages, date: '2027-03-01', target: { contactPerson: 'Freja Lindholm' } });
});

test("acceptance 12: an edit made offline syncs, and another device's edit joins the typing", async ({
  page,
  context,
}) => {
  const { user, draft, stored } = await openDraft(page, tracedLetter);
  const body = field(page, 'Letter text');
  await context.setOffline(true);
  const offline = draft.content.body.replace('Hiring Manager', 'Freja');
  await body.fill(offline);
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  expect((await stored()).content.body).toBe(draft.content.body);
  await context.setOffline(false);
  await expect.poll(async () => (await stored()).content.body).toBe(offline);

  await body.fill(`${offline}\n\nPS`);
  const elsewhere = {
    ...draft.content,
    headline: 'From the tablet',
    body: offline.replace('Freja', 'Freja Lindholm'),
  };
  await storeRecords(user.uid, 'documents', [
    { ...draft, content: elsewhere, updatedAt: Date.now() + 60_000 },
  ]);
  await expect(field(page, 'Headline')).toHaveValue('From the tablet');
  await page.keyboard.type(' I can start in May.');
  const joined = `${elsewhere.body}\n\nPS I can start in May.`;
  await expect(body).toHaveValue(joined);
  await expect
    .poll(async () => (await stored()).content)
    .toMatchObject({ headline: 'From the tablet', body: joined });
});

test('an exported CV offers to mark the job applied, an edit makes it a draft, and Regenerate keeps it', async ({
  page,
}) => {
  const { user, stored } = await openDraft(page, tracedCv, { state: 'exported', pdfKey: 'earlier.pdf' });
  await button(page, 'Mark as applied').click();
  await expect.poll(() => storedRecords(user.uid, 'jobs')).toMatchObject([{ status: 'applied' }]);
  await button(page, 'for hotel software').press('Enter');
  await field(page, 'Text').fill('My own headline');
  await tap(page, 'Done');
  await expect(shown(page, 'Edited since the export')).toBeVisible();

  await button(page, 'Regenerate').click();
  await expect(sheet(page)).toContainText('Costs 0.5 credits. Balance 1.0');
  await expectAccessible(page);
  await tap(page, 'Regenerate');
  await expect(page.getByRole('heading', { name: 'Interests' })).toBeVisible();
  expect(await storedRecords(user.uid, 'documents')).toHaveLength(2);
  expect(await stored()).toMatchObject({
    state: 'draft',
    pdfKey: null,
    content: { headline: { text: 'My own headline' } },
  });
  expect(await storedRecords(user.uid, 'jobs')).toMatchObject([{ status: 'applied' }]);
});
