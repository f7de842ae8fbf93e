import { randomUUID } from 'node:crypto';
import { STAND_IN_PROVIDER } from '../../dev/standInProvider';
import { signInMail } from '../support/mail';
import { createUser, storedRecords } from '../support/users';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a magic link signs in once, leads to Consent, and the sign-in survives a restart', async ({ page }) => {
  const { uid, email } = await createUser();
  await page.goto('/settings');
  await expectAccessible(page);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(shown(page, 'Check your mail')).toBeVisible();

  const { link, token } = await signInMail(email);
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Lapel' }).click();
  await expect(shown(page, STAND_IN_PROVIDER)).toBeVisible();
  await expect(page).not.toHaveURL(/token/);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Agree' }).click();
  await expect(shown(page, 'No jobs yet')).toBeVisible();
  await expect.poll(() => storedRecords(uid, 'consent')).toMatchObject([{ aiGrantedAt: expect.any(Number) }]);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await page.goto(`/sign-in?token=${token}`);
  await expect(shown(page, 'That link has expired or has been used')).toBeVisible();
});

test('errors keep what was typed, the mailed code signs in, and "Not now" leads to the Board', async ({
  page,
}) => {
  const email = `${randomUUID()}@example.com`;
  const address = page.getByLabel('Email address');
  await page.goto('/');
  await address.fill('nobody');
  await address.press('Enter');
  await expect(shown(page, 'Enter an email address such as')).toBeVisible();

  await page.route('**/sendMagicLink', (route) => route.abort());
  await address.fill(email);
  await address.press('Enter');
  await expect(shown(page, "Lapel's server can't be reached")).toBeVisible();
  await page.unroute('**/sendMagicLink');
  await address.press('Enter');

  const code = page.getByLabel('Code from the mail');
  await code.fill('123');
  await code.press('Enter');
  await expect(shown(page, 'The code has 8 digits')).toBeVisible();
  await code.fill('0000 0000');
  await code.press('Enter');
  await expect(shown(page, 'That code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);
  await code.fill((await signInMail(email)).code);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(shown(page, 'No jobs yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'AI consent' })).not.toBeChecked();
});
