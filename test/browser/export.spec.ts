import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import mammoth from 'mammoth';
import { localUrl } from '../../dev/addresses';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { letterOfWords } from '../../dev/printer/longDocuments';
import type { DocumentContent } from '../../src/types/content';
import type { Profile } from '../../src/types/profile';
import { sampleCv, sampleLetter, storeDraft } from '../support/documents';
import { PHOTO, popplerPages } from '../support/pdf';
import { createApplicant, storedRecords, storeRecords } from '../support/users';
import { expect, expectAccessible, shown, signIn, test } from './fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const preview = (page: Page) => page.getByRole('dialog', { name: 'Preview' });
const sheets = (page: Page) => preview(page).frameLocator('iframe').locator('.page');
const hasPicture = (pdf: Buffer) => pdf.includes('/Subtype /Image');

const storedPdfs = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('lapel-pdfs')).keys()).length);

async function openDraft(page: Page, content: DocumentContent) {
  const user = await createApplicant();
  await storeDraft(user.uid, user.jobs[0]!.id, content);
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await page.getByRole('button', { name: /^(CV|Cover letter) – / }).click();
  return user;
}

async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await preview(page).getByRole('button', { name }).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function exportPdf(page: Page) {
  await button(page, 'Export PDF').click();
  const file = await download(page, 'Export PDF');
  await expect(preview(page)).toBeHidden();
  return file;
}

/** Returns the bytes that would open in a new tab. The click is intercepted: the headless shell has no PDF viewer. */
async function openDocument(page: Page) {
  const interceptor = await page.evaluateHandle(() => ({
    url: new Promise<string>((resolve) => {
      const originalClick = HTMLAnchorElement.prototype.click;
      HTMLAnchorElement.prototype.click = function () {
        HTMLAnchorElement.prototype.click = originalClick;
        if (this.target === '_blank') resolve(this.href);
      };
    }),
  }));
  await button(page, 'Open the document').click();
  const bytes = await interceptor.evaluate(async ({ url }) => {
    const response = await fetch(await url);
    return response.bytes();
  });
  return Buffer.from(bytes);
}

async function setPhoto(uid: string, photo: string | null) {
  const [profile] = await storedRecords(uid, 'profile');
  await storeRecords(uid, 'profile', [{ ...(profile as Profile), photo, updatedAt: Date.now() }]);
}

test('acceptance 10: the file name keeps the "ø" of the company', async ({ page }) => {
  const user = await createApplicant('en', { jobs: [SAMPLE_JOBS.en[1]!] });
  await signIn(page, user);
  await shown(page, 'Tørring Payments').click();
  await button(page, 'Tailor CV').click();
  for (const step of [1, 2, 3, 4]) {
    await expect(shown(page, `Step ${step} of 5`)).toBeVisible();
    await button(page, 'Next').click();
  }
  await button(page, 'Generate').click();

  const { name, bytes } = await exportPdf(page);
  expect(name).toBe('CV – Tørring Payments – Support Team Lead.pdf');
  expect(popplerPages(bytes)[0]).toMatch(/Tom Adeyemi.*Tørring\sPayments/s);
  await expect
    .poll(() => storedRecords(user.uid, 'documents'))
    .toMatchObject([{ state: 'exported', fileName: name, pdfKey: expect.any(String) }]);
  expect(await storedPdfs(page)).toBe(1);

  await button(page, 'Back').click();
  await button(page, 'Delete job').click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(() => storedPdfs(page)).toBe(0);
});

test('the preview shows the pages that are printed, in the chosen theme and with the present photo', async ({
  page,
}) => {
  const user = await openDraft(page, sampleCv('en'));
  await setPhoto(user.uid, PHOTO);
  await button(page, 'Export PDF').click();
  await expect(sheets(page)).toHaveCount(2);
  await expectAccessible(page);

  await preview(page).getByRole('radio', { name: 'Compact' }).click();
  await preview(page).getByRole('switch', { name: 'Show my photo' }).click();
  await expect(sheets(page).locator('img')).toBeVisible();
  await expect(sheets(page)).toHaveCount(1);
  const previewed = await preview(page).locator('iframe').getAttribute('srcdoc');
  const printing = page.waitForRequest(`${localUrl('printer')}/`);
  const { bytes } = await download(page, 'Export PDF');
  expect((await printing).postData()).toBe(previewed);
  expect(hasPicture(bytes)).toBe(true);
  expect((await openDocument(page)).equals(bytes)).toBe(true);

  await setPhoto(user.uid, null);
  await expect.poll(async () => hasPicture(await openDocument(page))).toBe(false);

  await button(page, 'Export PDF').click();
  await preview(page).getByRole('radio', { name: 'Modern' }).click();
  await expect
    .poll(() => storedRecords(user.uid, 'documents'))
    .toMatchObject([{ state: 'draft', theme: 'modern' }]);
  expect(await storedPdfs(page)).toBe(0);
  expect(await storedRecords(user.uid, 'ledger')).toHaveLength(1);
});

test('a letter is exported after a failed try, and also as a Word file and as text', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openDraft(page, sampleLetter('en'));
  await button(page, 'Export PDF').click();

  const word = await download(page, 'Word');
  expect(word.name).toBe('Cover letter – Nordlys Booking – Customer Success Manager.docx');
  expect((await mammoth.extractRawText({ buffer: word.bytes })).value).toContain('Dear Freja Lindholm,');

  await preview(page).getByRole('button', { name: 'Copy text' }).click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(sampleLetter('en').body);

  await page.route(`${localUrl('printer')}/`, (route) => route.abort(), { times: 1 });
  await preview(page).getByRole('button', { name: 'Export PDF' }).click();
  await expect(preview(page).getByRole('alert')).toContainText("The PDF couldn't be exported.");
  await download(page, 'Export PDF');
  expect(await storedPdfs(page)).toBe(1);

  await page.getByLabel('Letter text').fill(letterOfWords('en', 700).body);
  await expect(shown(page, 'Longer than one page')).toBeVisible();
  await page.getByLabel('Letter text').fill('Dear Freja,\n\nA second version.');
  await expect(shown(page, 'Fits on one page')).toBeVisible();
  await expect.poll(() => storedPdfs(page)).toBe(0);
  await exportPdf(page);
  await page.evaluate(() => caches.delete('lapel-pdfs'));
  expect(popplerPages(await openDocument(page))[0]).toContain('A second version.');
  expect(await storedPdfs(page)).toBe(1);
});

test("the release's web printer opens the print dialog for the document alone, under its file name", async ({
  page,
}) => {
  const bundle = await build({
    entryPoints: ['src/services/pdf/systemPrinter.web.ts'],
    bundle: true,
    write: false,
    globalName: 'lapel',
  });
  await page.setContent('<title>Lapel</title><body></body>');
  await page.addScriptTag({ content: bundle.outputFiles[0]!.text });
  const dialogs = await page.evaluate(async () => {
    const seen: string[][] = [];
    const watch = ({ target }: Event) => {
      const view = (target as HTMLIFrameElement).contentWindow!;
      view.print = () => seen.push([document.title, view.document.body.textContent]);
    };
    document.addEventListener('load', watch, true);
    await Reflect.get(window, 'lapel').systemPrinter.print({
      html: '<p>Kære Mette</p>',
      fileName: 'CV – Søby.pdf',
    });
    return seen;
  });
  expect(dialogs).toEqual([['CV – Søby', 'Kære Mette']]);

  // `print` is stubbed, so dispatch the event that closing the dialog would.
  await page.frames()[1]!.evaluate(() => window.dispatchEvent(new Event('afterprint')));
  await expect(page).toHaveTitle('Lapel');
  await expect(page.locator('iframe')).toHaveCount(0);
});
