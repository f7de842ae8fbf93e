import type { Page } from '@playwright/test';
import { localUrl } from '../../dev/addresses';
import { createUser, storedRecords, storeRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const ADS = localUrl('ads');
const JOB_DETAIL = /\/job\/[\da-f-]{36}$/;
const AD = `Kok til strandhotel

Klitgården ApS søger en kok, som vil lave mad af det, fiskerne lander om morgenen.

Vi forventer, at du
- er uddannet kok
- har erfaring med selskaber

Send din ansøgning senest 1. marts 2031. Kontakt køkkenchef Søren Bæk på 00 00 00 00.`;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });

async function importLink(page: Page, link: string) {
  await field(page, 'Link to the job ad').fill(link);
  await button(page, 'Import').click();
}

async function open(page: Page, action: 'Import' | 'Add job') {
  const user = await createUser({ consent: true });
  await signIn(page, user);
  await button(page, action).click();
  return user;
}

test('acceptance 6: an eleventh import shows the limit and creates no job', async ({ page }) => {
  const { uid } = await open(page, 'Import');
  const day = new Date().toLocaleDateString('sv', { timeZone: 'Europe/Copenhagen' });
  await storeRecords(uid, 'importLog', [{ id: day, userId: uid, day, count: 10 }]);
  const reply = page.waitForResponse(
    (response) => response.url().endsWith('/importJob') && response.request().method() === 'POST',
  );
  await importLink(page, `${ADS}/jobs/sygeplejerske`);

  expect(await (await reply).text()).toContain('limit_reached');
  await expect(shown(page, 'Daily import limit reached (10). Resets at midnight')).toBeVisible();
  expect(await storedRecords(uid, 'jobs')).toEqual([]);
  await expectAccessible(page);

  await button(page, 'Enter manually').click();
  await expect(field(page, 'Link (optional)')).toHaveValue(`${ADS}/jobs/sygeplejerske`);
});

test('acceptance 7: importing a posting twice opens the one job', async ({ page }) => {
  const { uid } = await open(page, 'Import');
  await importLink(page, `${ADS}/jobs/sygeplejerske`);
  await expect(page).toHaveURL(JOB_DETAIL);
  await expect(shown(page, 'Søndervig Kommune').first()).toBeVisible();
  const address = page.url();

  await button(page, 'Back').click();
  await button(page, 'Import').click();
  await importLink(page, `Se her: ${ADS}/jobs/sygeplejerske?utm_source=mail.`);
  await expect(shown(page, 'This job is already on your Board')).toBeVisible();
  await expect(page).toHaveURL(address);
  expect(await storedRecords(uid, 'jobs')).toMatchObject([{ contactPerson: 'Birgitte Kjær' }]);
  expect(await storedRecords(uid, 'importLog')).toMatchObject([{ count: 1 }]);
});

test('a refused link says why, and a call that times out gets one retry', async ({ page }) => {
  await page.clock.install();
  await open(page, 'Import');
  await importLink(page, 'kok i Skagen');
  await expect(shown(page, 'There is no web address here')).toBeVisible();
  await importLink(page, ADS);
  await expect(shown(page, 'The link leads to a list of jobs')).toBeVisible();

  await page.route('**/importJob', () => {});
  await importLink(page, `${ADS}/jobs/lagerkoordinator`);
  await expect(shown(page, 'Reading the ad')).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(shown(page, 'That took too long')).toBeVisible();
  await page.route('**/importJob', (route) => route.abort());
  await button(page, 'Try again').click();
  await expect(shown(page, "That didn't work the second time either")).toBeVisible();
  await expect(button(page, 'Try again')).toBeDisabled();
  await expect(button(page, 'Paste the text')).toBeVisible();
});

test('offline, a pasted ad fills in the form, is saved, and is known when pasted again', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { uid } = await open(page, 'Import');
  await field(page, 'Link to the job ad').fill(`${ADS}/jobs/kok`);
  await context.setOffline(true);
  await expect(page.getByRole('main').getByText("You're offline")).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await button(page, 'Paste the text').click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), AD);
  await button(page, 'Paste').click();
  await expect(field(page, 'Job title')).toHaveValue('Kok til strandhotel');
  await expect(field(page, 'Company')).toHaveValue('Klitgården ApS');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(JOB_DETAIL);
  const address = page.url();

  await button(page, 'Back').click();
  await button(page, 'Add job').click();
  await field(page, 'Description').fill(AD.replaceAll('\n', '\n\n  '));
  await button(page, 'Save').click();
  await expect(page).toHaveURL(address);

  await context.setOffline(false);
  await expect
    .poll(() => storedRecords(uid, 'jobs'))
    .toMatchObject([
      {
        deadline: '2031-03-01',
        contactPerson: 'Søren Bæk',
        requirements: ['Er uddannet kok', 'Har erfaring med selskaber'],
      },
    ]);
});

test('typed text is kept through errors, a paste and going back, and the job can be corrected', async ({
  page,
}) => {
  const { uid } = await open(page, 'Add job');
  await field(page, 'Job title').fill('Souschef');
  await field(page, 'Description').fill('For kort');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use at least 200 characters')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Description').fill(AD);
  await expect(field(page, 'Job title')).toHaveValue('Souschef');
  await button(page, 'Save').click();

  await button(page, 'Edit job').click();
  await field(page, 'Company').fill('Klitgården');
  await field(page, 'Contact person').fill('');
  await field(page, 'Deadline').fill('15/3-31');
  await field(page, 'Requirements').fill('• Uddannet kok\n\nHygiejnebevis');
  await expect.poll(() => storedRecords(uid, 'jobs')).toHaveLength(1);
  const [saved] = await storedRecords(uid, 'jobs');
  await storeRecords(uid, 'jobs', [{ ...saved, title: 'From another device', updatedAt: Date.now() }]);
  await expect(field(page, 'Job title')).toHaveValue('From another device');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(JOB_DETAIL);
  await expect
    .poll(() => storedRecords(uid, 'jobs'))
    .toMatchObject([
      {
        title: 'From another device',
        company: 'Klitgården',
        contactPerson: null,
        deadline: '2031-03-15',
        requirements: ['Uddannet kok', 'Hygiejnebevis'],
      },
    ]);
});
