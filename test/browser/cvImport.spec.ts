import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { SAMPLE_PEOPLE } from '../../dev/cv/samples/people';
import { packWord, WORD_LAYOUTS } from '../../dev/cv/samples/wordLayouts';
import { SAMPLE_PROFILES } from '../../dev/logins/profiles';
import { createUser, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function paste(page: Page, text: string) {
  await page.getByRole('radio', { name: 'Paste text' }).click();
  await page.getByLabel('The text of your CV').fill(text);
  await button(page, 'Read the text').click();
}

async function stored(uid: string, collection: 'experience' | 'profileItems' | 'profile', field: string) {
  return (await storedRecords(uid, collection)).map((record) => record[field]).sort();
}

test('a Word file is reviewed, corrected and saved, and a second import adds nothing twice', async ({
  page,
}) => {
  const user = await createUser({ consent: false });
  const file = await packWord(WORD_LAYOUTS['a table with dates first'](SAMPLE_PEOPLE[0]));
  await signIn(page, user);
  await button(page, 'Import your CV').click();

  await chooseFile(page, 'gammelt.doc', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(page.getByRole('alert')).toContainText('This is an old Word file (.doc). Save it as .docx');
  await expectAccessible(page);

  await chooseFile(page, 'Åses CV.docx', file);
  await checkbox(page, 'Social- og sundhedshjælper').click();
  await expectAccessible(page);
  await button(page, 'Correct Afdelingssygeplejerske').click();
  await page.getByRole('textbox', { name: 'Employer' }).fill('Ravnsø Hospital');
  await expectAccessible(page);
  // Closing the sheet keeps the correction.
  await page.keyboard.press('Escape');
  await expect(checkbox(page, 'Ravnsø Hospital')).toBeChecked();
  expect(await storedRecords(user.uid, 'experience')).toEqual([]);
  await button(page, 'Save to profile').click();

  await expect(page).toHaveURL('/');
  await expect
    .poll(() => stored(user.uid, 'experience', 'employer'))
    .toEqual(['Hjemmeplejen Øst', 'Ravnsø Hospital']);
  await expect.poll(() => stored(user.uid, 'profile', 'fullName')).toEqual(['Åse Bækgaard Sørensen']);

  await page.goto('/profile/import');
  await chooseFile(page, 'Åses CV.docx', file);
  await expect(shown(page, /already in your profile/)).toBeVisible();
  await expect(checkbox(page, /Ravnsø Sygehus.*May be a duplicate/)).not.toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Social- og sundhedshjælper/]);
});

test('pasted text is read offline, and replaces only what is ticked', async ({ page, context }) => {
  const user = await createUser({ profile: SAMPLE_PROFILES.en, consent: false });
  const { fullName, email } = SAMPLE_PROFILES.en.profile;
  await signIn(page, user, '/profile');
  await expect(shown(page, fullName).first()).toBeVisible();
  await page.getByRole('button', { name: 'Import your CV' }).click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await context.setOffline(true);

  await chooseFile(page, 'cv.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert').filter({ hasText: 'cv.pdf' })).toContainText("You're offline");
  await paste(page, `${fullName}\nnew@example.org | 20 00 00 07\n\nAwards\nBarista of the year`);
  await expect(checkbox(page, `In your profile: ${email}`)).not.toBeChecked();
  await checkbox(page, '20 00 00 07').click();
  await button(page, /^Add to the profile: Awards/).click();
  await button(page, 'Certificates').click();
  await button(page, 'Done').click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save to profile').click();
  await expect(page).toHaveURL('/profile');
  await context.setOffline(false);
  await expect
    .poll(() => storedRecords(user.uid, 'profile'))
    .toMatchObject([{ email, phone: '20 00 00 07' }]);
  await expect.poll(() => stored(user.uid, 'profileItems', 'label')).toContain('Awards: Barista of the year');
});

test('"Read it with AI" says what is sent, and waits for consent', async ({ page }) => {
  await signIn(page, await createUser({ consent: false }), '/profile/import');
  await paste(page, 'Ida Krogh\nida@example.com\n\nErfaring\nKok hos Søkroen, aug. 2019 - nu');
  await expect(shown(page, /phone numbers and CPR numbers are taken out first/)).toBeVisible();
  await expect(button(page, 'Read it with AI')).toBeHidden();

  await button(page, 'Correct Kok').click();
  await button(page, 'Swap role and employer').click();
  await button(page, 'Done').click();

  await button(page, 'Review consent').click();
  await button(page, 'Agree').click();
  await button(page, 'Read it with AI').click();
  await expect(shown(page, /^Read with AI/)).toBeVisible();
  await expect(checkbox(page, /Kok.*Søkroen.*Aug 2019 - present/)).toBeChecked();

  await button(page, 'Use the first reading').click();
  await expect(button(page, 'Correct Søkroen')).toBeVisible();
});

test('the JSON Resume export holds the whole profile', async ({ page }) => {
  await signIn(page, await createUser({ profile: SAMPLE_PROFILES.da, consent: false }), '/profile');
  await expect(shown(page, 'Havkajak')).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as JSON Resume' }).click();
  const file = await readFile(await (await download).path());
  expect(JSON.parse(file.toString()).work).toHaveLength(SAMPLE_PROFILES.da.experience.length);

  await page.getByRole('button', { name: 'Import your CV' }).click();
  await chooseFile(page, 'resume.json', file);
  await expect(shown(page, 'Your profile already has everything that was found.')).toBeVisible();
});
