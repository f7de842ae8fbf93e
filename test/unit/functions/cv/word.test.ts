import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readDocument } from '../../../../functions/src/cv/readCv';
import type { TextReading } from '../../../../src/types/callables/readCv';

const NAMESPACES = [
  'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"',
  'xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"',
  'xmlns:wp="http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing"',
  'xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main"',
  'xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006"',
  'xmlns:wps="http://schemas.microsoft.com/office/word/2010/wordprocessingShape"',
  'xmlns:v="urn:schemas-microsoft-com:vml"',
].join(' ');
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const EMU_PER_POINT = 12_700;

const createRun = (text: string): string => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;
const createParagraphs = (...texts: string[]): string =>
  texts.map((text) => `<w:p>${createRun(text)}</w:p>`).join('');

function createTableRow(...texts: string[]): string {
  return `<w:tbl><w:tr>${texts.map((text) => `<w:tc>${createParagraphs(text)}</w:tc>`).join('')}</w:tr></w:tbl>`;
}

function createTextBox(x: number, y: number, ...texts: string[]): string {
  return `<w:drawing><wp:anchor>
    <wp:positionH relativeFrom="page"><wp:posOffset>${x * EMU_PER_POINT}</wp:posOffset></wp:positionH>
    <wp:positionV relativeFrom="page"><wp:posOffset>${y * EMU_PER_POINT}</wp:posOffset></wp:positionV>
    <a:graphic><a:graphicData><wps:wsp><wps:txbx>
      <w:txbxContent>${createParagraphs(...texts)}</w:txbxContent>
    </wps:txbx></wps:wsp></a:graphicData></a:graphic>
  </wp:anchor></w:drawing>`;
}

function createVmlTextBox(text: string): string {
  return `<w:pict><v:oval><v:textbox><w:txbxContent>${createParagraphs(text)}</w:txbxContent></v:textbox></v:oval></w:pict>`;
}

function readWord(body: string, header: string = ''): Promise<TextReading> {
  return readDocument(
    zipSync({
      'word/document.xml': strToU8(
        `${XML_DECLARATION}<w:document ${NAMESPACES}><w:body>${body}</w:body></w:document>`,
      ),
      'word/header1.xml': strToU8(`${XML_DECLARATION}<w:hdr ${NAMESPACES}>${header}</w:hdr>`),
    }),
  );
}

const EXPERIENCE = createParagraphs('Erfaring', 'Kok, Søkroen, 2019 - 2021');

describe('text boxes', () => {
  it.each([
    ['DrawingML', createTextBox(0, 0, 'Ida Krogh')],
    ['VML', createVmlTextBox('Ida Krogh')],
  ])('reads a name in a %s box', async (_format, box) => {
    const { draft } = await readWord(`<w:p><w:r>${box}</w:r></w:p>${EXPERIENCE}`);
    expect(draft.profile.fullName).toBe('Ida Krogh');
  });

  it('reads a box once when the file has it in both formats', async () => {
    const { text } = await readWord(`<w:p><w:r><mc:AlternateContent>
      <mc:Choice Requires="wps">${createTextBox(0, 0, 'Ida Krogh')}</mc:Choice>
      <mc:Fallback>${createVmlTextBox('Ida Krogh')}</mc:Fallback>
    </mc:AlternateContent></w:r></w:p>`);
    expect(text).toBe('Ida Krogh');
  });

  it('reads boxes by column and from the top, whatever their order in the file', async () => {
    const boxes = [
      createTextBox(220, 130, 'Kok, Søkroen'),
      createTextBox(30, 130, 'Bagning'),
      createTextBox(220, 100, 'Erfaring'),
      createTextBox(30, 100, 'Kompetencer'),
    ];
    const { text } = await readWord(`<w:p><w:r>${boxes.join('')}</w:r></w:p>`);
    expect(text).toBe('Kompetencer\nBagning\nErfaring\nKok, Søkroen');
  });

  it('does not let a sidebar interrupt the section that it is anchored in', async () => {
    const sidebar = `<w:p><w:r>${createTextBox(0, 0, 'Kompetencer', 'Bagning')}</w:r></w:p>`;
    const { draft } = await readWord(
      EXPERIENCE + sidebar + createParagraphs('Tjener, Kringlen, 2017 - 2019'),
    );
    expect(draft).toMatchObject({
      experience: [{ role: 'Kok' }, { role: 'Tjener' }],
      items: [{ kind: 'skill', label: 'Bagning' }],
    });
  });
});

describe('a page header', () => {
  const name = createRun('Ida Krogh');

  it.each([
    ['in a text box', `<w:r>${createTextBox(0, 0, 'Ida Krogh')}</w:r>`],
    ['in a field', `<w:fldSimple w:instr="AUTHOR">${name}</w:fldSimple>`],
    ['in a link', `<w:hyperlink r:id="rId1" w:anchor="top">${name}</w:hyperlink>`],
    ['beside a photo', `<w:r><w:pict><v:shape><v:imagedata r:id="rId1"/></v:shape></w:pict></w:r>${name}`],
    ['before a page number', `${name}<w:r><w:ptab w:alignment="right"/></w:r>${createRun('Side 1 af 2')}`],
  ])('gives the name that stands %s', async (_position, content) => {
    expect(await readWord(EXPERIENCE, `<w:p>${content}</w:p>`)).toMatchObject({
      draft: { profile: { fullName: 'Ida Krogh', headline: '' } },
      unplaced: [],
    });
  });

  it('keeps a phone number that has a line to itself', async () => {
    const { draft } = await readWord(EXPERIENCE, createParagraphs('Ida Krogh', '20 00 00 09'));
    expect(draft.profile.phone).toBe('20 00 00 09');
  });
});

it('removes a CPR number that is split across table cells', async () => {
  const { text } = await readWord(
    createParagraphs('Ida Krogh') + createTableRow('CPR-nr.', '120385', '-', '0000'),
  );
  expect(text).toBe('Ida Krogh');
});

it.each([
  ['too many XML elements', '<w:p/>'.repeat(150_000)],
  ['one very long word', createParagraphs('a'.repeat(200_000))],
])('refuses a document with %s', async (_cause, body) => {
  await expect(readWord(body)).rejects.toMatchObject({ reason: 'too_much_text' });
});
