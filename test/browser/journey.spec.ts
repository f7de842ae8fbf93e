import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import { localUrl } from '../../dev/addresses';
import { HTML_LAYOUTS } from '../../dev/cv/samples/htmlLayouts';
import { SAMPLE_PEOPLE } from '../../dev/cv/samples/people';
import { signInMail } from '../support/mail';
import { popplerPages } from '../support/pdf';
import { expect, shown, test } from './fixtures';

test('a new user gets from sign-in, a CV file and a job link to a PDF in at most 25 taps', async ({
  page,
  context,
}) => {
  const [person] = SAMPLE_PEOPLE;
  await page.setContent(HTML_LAYOUTS['sidebar on the left'](person));
  const oldCv = { name: 'Mit CV.pdf', mimeType: 'application/pdf', buffer: await page.pdf({ format: 'A4' }) };
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);

  let taps = 0;
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  async function tap(...targets: (string | Locator)[]) {
    for (const target of targets) await (typeof target === 'string' ? button(target) : target).click();
    taps += targets.length;
  }

  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await tap(page.getByRole('textbox', { name: 'Email' }));
  await page.keyboard.insertText(email);
  await tap(button(/sign-in link/));
  await expect(page.getByRole('heading', { name: /Check your/ })).toBeVisible();
  await page.goto((await signInMail(email)).link);
  await tap(page.getByText('Open Lapel'), 'Agree', 'Import your CV');

  const chooser = page.waitForEvent('filechooser');
  await tap('Choose a file');
  await (await chooser).setFiles(oldCv);
  await tap('Save to profile', 'Import');
  await page.evaluate((link) => navigator.clipboard.writeText(link), `${localUrl('ads')}/jobs/sygeplejerske`);
  await tap(
    'Paste',
    'Import',
    'Tailor CV',
    'Next',
    'Next',
    page.getByRole('radio', { name: 'Danish' }),
    'Next',
    'Next',
  );

  // Buying credits is not counted.
  await expect(shown(page, 'Not enough credits')).toBeVisible();
  await button(/Credits/).click();
  await button(/^Buy 3 credits/).click();
  await expect(shown(page, /^3\.0/).first()).toBeVisible();
  await button('Back').click();

  await tap('Generate', 'Export PDF');
  const download = page.waitForEvent('download');
  await tap(page.getByRole('dialog').getByRole('button', { name: 'Export PDF' }));
  const pdf = await download;
  expect(pdf.suggestedFilename()).toBe('CV – Søndervig Kommune – Sygeplejerske til akutteamet.pdf');
  const text = popplerPages(await readFile(await pdf.path()))
    .flat()
    .join(' ')
    .replace(/\s+/g, ' ');
  for (const fact of [person.name, 'Søndervig Kommune', ...person.jobs.map((job) => job.organisation)])
    expect(text).toContain(fact);

  // Three more are outside the app: opening the mail, its link, and the file in the picker.
  expect(taps + 3).toBeLessThanOrEqual(25);
});
