import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDFDocument } from 'pdf-lib';
import { Modal, Platform } from 'react-native';
import { localPdfStore } from '../../dev/pdfStore/localPdfStore';
import { sampleCv } from '../../dev/printer/sampleDocuments';
import { newDocument } from '../../src/domain/generation/newDocument';
import { SECTION_KEYS } from '../../src/types/choices';
import { JOB, openApp } from './openApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const target = { company: 'Grønhøj A/S', title: 'Planlægger [50 %] #2 🚀', contactPerson: null };
const FILE_NAME = 'CV – Grønhøj AS – Planlægger [50 %] #2 🚀';
const choices = {
  type: 'cv',
  language: 'da',
  positioning: 'same_level',
  sections: SECTION_KEYS,
  theme: 'classic',
};
const DRAFT = {
  ...newDocument(JOB, choices, 'cv-1', 1),
  state: 'draft',
  content: { ...sampleCv('da'), target },
};

const printed = new File(Paths.cache, 'printed.pdf');
const put = jest.spyOn(localPdfStore, 'put');

beforeEach(async () => {
  jest.clearAllMocks();
  const font = new File(Paths.cache, 'font.ttf');
  font.write('font');
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, { downloaded: true, localUri: font.uri });
  });

  const blank = await PDFDocument.create();
  const bytes = await blank.save();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    printed.write(bytes);
    return { uri: printed.uri, numberOfPages: 1 };
  });
});

const open = (url: string) =>
  openApp(url, { records: { documents: [DRAFT] }, services: { pdfStore: localPdfStore } });
const inPreview = (name: string) => within(screen.UNSAFE_getByType(Modal)).getByLabelText(name);
const sharedUri = () => jest.mocked(shareAsync).mock.lastCall![0];
const nameIn = (uri: string) => decodeURIComponent(uri.split('/').at(-1)!);

async function openPreview() {
  fireEvent.press(await screen.findByLabelText('Export PDF'));
  return screen.findByLabelText('The document as it will be printed');
}

async function exportPdf() {
  fireEvent(await openPreview(), 'load');
  fireEvent.press(inPreview('Export PDF'));
  await waitFor(() => expect(screen.queryByText('Preview')).not.toBeOnTheScreen());
}

test('nothing can be exported before the pages are shown, and they lead nowhere', async () => {
  await open('/editor/cv-1');
  const pages = await openPreview();
  for (const name of ['Export PDF', 'Word', 'Copy text']) expect(inPreview(name)).toBeDisabled();
  expect(pages.props.javaScriptEnabled).toBe(false);
  expect(pages.props.onShouldStartLoadWithRequest({ url: 'https://example.com/signe' })).toBe(false);
  fireEvent(pages, 'load');
  expect(inPreview('Export PDF')).toBeEnabled();
});

test('offline, expo-print gets A4 pages with their margins, and expo-sharing the file under its name', async () => {
  await open('/editor/cv-1');
  await exportPdf();

  const { html, ...options } = jest.mocked(printToFileAsync).mock.lastCall![0]!;
  expect(options).toEqual({
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
  expect(html).toContain('@page{size:A4;margin:0}');
  expect(html).toContain(`url(data:font/ttf;base64,${btoa('font')})`);
  const firstTexts = html!
    .split('<div class="page">')
    .slice(1)
    .map((page) => page.split('\n')[1]);
  const insideMargins = expect.stringContaining('left:63pt;top:54pt;width:469pt');
  expect(firstTexts).toEqual([insideMargins, insideMargins]);

  expect(shareAsync).toHaveBeenCalledWith(expect.not.stringMatching(/[[\]# ]/), {
    mimeType: 'application/pdf',
    dialogTitle: `${FILE_NAME}.pdf`,
  });
  expect(nameIn(sharedUri())).toBe(`${FILE_NAME}.pdf`);
  const shared = await new File(sharedUri()).bytes();
  expect((await PDFDocument.load(shared)).getTitle()).toBe('CV – Signe Bækgaard Møller – Grønhøj A/S');
  expect(await localPdfStore.get(put.mock.lastCall![0])).toEqual(shared);
  expect(printed.exists).toBe(false);

  fireEvent.press(await screen.findByLabelText('Open the document'));
  if (Platform.OS === 'ios') await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  else {
    const intent = { data: new File(sharedUri()).contentUri, type: 'application/pdf', flags: 1 };
    await waitFor(() =>
      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent),
    );
  }
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test('the Word file is shared under its name', async () => {
  await open('/editor/cv-1');
  fireEvent(await openPreview(), 'load');
  fireEvent.press(inPreview('Word'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 60_000 });
  expect(nameIn(sharedUri())).toBe(`${FILE_NAME}.docx`);
  expect(await new File(sharedUri()).text()).toContain('word/document.xml');
});

test('deleting a document removes its PDFs once Undo has gone', async () => {
  await open('/documents');
  fireEvent.press(await screen.findByText('CV – Nordlys Booking'));
  await exportPdf();
  const [key] = put.mock.lastCall!;
  fireEvent.press(screen.getByLabelText('Back'));

  fireEvent.press(await screen.findByLabelText('Delete CV – Nordlys Booking'));
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(await localPdfStore.get(key)).not.toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.queryByText('Undo')).toBeNull();
  expect(await localPdfStore.get(key)).toBeNull();
  expect(new File(sharedUri()).exists).toBe(false);
});

test('one Undo restores consecutively deleted documents', async () => {
  await openApp('/documents', { records: { documents: [DRAFT, { ...DRAFT, id: 'cv-2' }] } });
  const deleteButtons = await screen.findAllByLabelText('Delete CV – Nordlys Booking');
  for (const deleteButton of deleteButtons) fireEvent.press(deleteButton);
  expect(await screen.findByText('2 documents deleted')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Undo'));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getAllByText('CV – Nordlys Booking')).toHaveLength(2);
});

test('deleting the last document shows the empty state even with a type filter selected', async () => {
  await open('/documents');
  fireEvent.press(await screen.findByLabelText('CVs'));
  fireEvent.press(await screen.findByLabelText('Delete CV – Nordlys Booking'));

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
