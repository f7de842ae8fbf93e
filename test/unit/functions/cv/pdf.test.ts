import { PDFDocument, StandardFonts } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { mendLetters } from '../../../../functions/src/cv/pdf/glyphs';
import { readDocument } from '../../../../functions/src/cv/readCv';

type Text = [x: number, y: number, text: string, size?: number];

/** Draws each text where it is told, in the order given, as a design tool does. Larger text is bold. */
async function read(...pages: Text[][]) {
  const pdf = await PDFDocument.create();
  const [plain, bold] = await Promise.all([
    pdf.embedFont(StandardFonts.Helvetica),
    pdf.embedFont(StandardFonts.HelveticaBold),
  ]);
  for (const texts of pages) {
    const page = pdf.addPage([595, 842]);
    for (const [x, y, text, size = 10] of texts)
      page.drawText(text, { x, y: 842 - y, size, font: size > 10 ? bold : plain });
  }
  return readDocument(await pdf.save());
}

const SIDEBAR: Text[] = [
  [30, 130, 'KONTAKT', 13],
  [30, 149, 'ida.krogh@example.c'],
  [30, 162, 'om'],
  [30, 201, 'UDDANNELSE', 13],
  [30, 219, '2012 - 2015'],
  [30, 233, 'Aarhus Universitet', 11],
  [30, 247, 'BA i historie'],
];
const MAIN: Text[] = [
  [220, 70, 'IDA KROGH', 28],
  [220, 130, 'ERFARING', 13],
  [220, 155, 'Arkivar', 11],
  [490, 155, '2019 - nu'],
  [220, 170, 'Stadsarkivet'],
  [220, 186, '• Digitaliserede 40.000 fotografier fra byens historie'],
  [220, 212, 'Omviser', 11],
  [490, 212, '2015 - 2019'],
  [220, 226, 'Den Gamle Mølle'],
];

describe('a page with a sidebar', () => {
  const all = [...SIDEBAR, ...MAIN];

  it.each([
    ['column by column', all],
    ['row by row', [...all].sort((a, b) => a[1] - b[1])],
    ['backwards', [...all].reverse()],
  ])('reads the same when drawn %s', async (_, texts) => {
    expect((await read(texts)).draft).toMatchObject({
      profile: { fullName: 'Ida Krogh', email: 'ida.krogh@example.com' },
      experience: [
        { role: 'Arkivar', employer: 'Stadsarkivet', startDate: '2019', endDate: null },
        { role: 'Omviser', employer: 'Den Gamle Mølle', startDate: '2015', endDate: '2019' },
      ],
      education: [{ institution: 'Aarhus Universitet', degree: 'BA i historie', endDate: '2015' }],
    });
  });

  it('lets the main column run on to the next page, past footers and headers', async () => {
    const { draft, unplaced } = await read(
      [
        ...all,
        [220, 242, '• Viste skoleklasser rundt i møllen og fortalte om arbejdet med'],
        [270, 815, 'Side 1 af 2'],
      ],
      [
        [220, 30, 'CV - Ida Krogh'],
        [227, 70, 'korn og mel'],
        [220, 100, 'Kustode', 11],
        [490, 100, '2013 - 2015'],
        [220, 114, 'Bymuseet'],
        [270, 815, 'Side 2 af 2'],
      ],
    );
    expect(draft.experience.slice(1)).toMatchObject([
      {
        description: '',
        achievements: ['Viste skoleklasser rundt i møllen og fortalte om arbejdet med korn og mel'],
      },
      { role: 'Kustode', employer: 'Bymuseet', description: '' },
    ]);
    expect(unplaced).toEqual([]);
  });
});

it('refuses a page that is a grid of a thousand cells', async () => {
  const cells = Array.from({ length: 1000 }, (_, index): Text => [
    20 + (index % 20) * 27,
    30 + Math.floor(index / 20) * 15,
    'ab',
  ]);
  await expect(read(cells)).rejects.toMatchObject({ reason: 'too_much_text' });
});

it.each([
  ['Pro\0le, certi\0ed', 'Profile, certified'],
  ['work\0ow in the o\0ce', 'workflow in the office'],
  ['e\0ective sta\0', 'effective staff'],
  ['EducaƟon in soŌware', 'Education in software'],
  ['˚Arhus, Z¨urich', 'Århus, Zürich'],
])('mends the typeset letters of %j', (drawn, meant) => {
  expect(mendLetters(drawn).normalize()).toBe(meant);
});
