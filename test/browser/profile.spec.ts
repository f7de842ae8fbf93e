import { createApplicant, createUser, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const save = (page) => page.getByRole('button', { name: 'Save', exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a profile is typed in, with its email, dates and photo checked', async ({ page }) => {
  const user = await createUser({ consent: false });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Add your name and contact details' }).click();
  await field(page, 'Full name').fill('Åse Møller');
  await field(page, 'Email').fill('aase@');
  await save(page);
  await expect(page.getByRole('alert')).toHaveText(/Enter an email address/);
  await field(page, 'Email').fill('aase@example.com');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose photo' }).click(),
  ]);
  await chooser.setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await expectAccessible(page);
  await save(page);

  await page.getByRole('button', { name: /Add a job/ }).click();
  await field(page, 'Role').fill('Chef');
  await field(page, 'Employer').fill('Søkroen');
  await field(page, 'Start').fill('aug 2019');
  await field(page, 'End').fill('2018');
  await field(page, 'What you did').fill('Cooked lunch for 80 guests.');
  await save(page);
  await expect(page.getByRole('alert')).toHaveText('The end date is before the start date');
  await expectAccessible(page);
  await field(page, 'End').fill('2021');
  await save(page);

  await expect(shown(page, /Aug 2019 - 2021/)).toBeVisible();
  await expect(shown(page, 'Add an achievement from Søkroen')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => storedRecords(user.uid, 'experience'))
    .toMatchObject([{ startDate: '2019-08', endDate: '2021' }]);
  await expect
    .poll(() => storedRecords(user.uid, 'profile'))
    .toMatchObject([{ fullName: 'Åse Møller', photo: expect.stringMatching(/^data:image\/jpeg/) }]);
});

test('leaving a form asks before typed text is lost, and an entry can be deleted', async ({ page }) => {
  const user = await createApplicant();
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /BA Business Management/ }).click();
  await page.getByRole('button', { name: 'Pick from a calendar: End' }).click();
  await page.getByTestId('react-native-paper-dates-day-2018-0-15').click();
  await page.getByTestId('react-native-paper-dates-save').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(field(page, 'End')).toHaveValue('Jan 2018');

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Add a degree or training')).toBeVisible();
  await expect.poll(() => storedRecords(user.uid, 'education')).toEqual([]);
});
