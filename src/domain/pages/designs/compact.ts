import { widthOf } from '../breakLines';
import type { Ink } from '../page';
import type { Design } from './design';

const BLUE = '#1B478F';
const RULE = '#B8C2D3';
const text: Ink = { face: 'FiraSans-Regular', colour: '#171A21' };
const strong: Ink = { ...text, face: 'FiraSans-SemiBold' };
const quiet: Ink = { ...text, colour: '#565D6B' };
const body = { ...text, size: 9.5, leading: 12.75 };
const RULE_GAP = 7;

/** A long career on few pages: narrow margins, one line for each job's heading, and rules beside the headings. */
export const compact: Design = {
  margins: { top: 42, bottom: 48, side: { cv: 45, letter: 66 } },
  styles: {
    name: { ...strong, size: 21, leading: 25, before: 0, indent: 14, tracking: -0.01 },
    tagline: { ...text, colour: BLUE, size: 11, leading: 15, before: 0, indent: 14 },
    contact: { ...quiet, size: 9.5, leading: 13, before: 2, indent: 14 },
    heading: { ...strong, colour: BLUE, size: 9.5, leading: 13, before: 12, capitals: true, tracking: 0.05 },
    text: { ...body, before: 3 },
    entry: { ...strong, size: 10, leading: 13.5, before: 6 },
    entryDetail: { ...body, before: 0 },
    bullet: { ...body, before: 1.5, indent: 9 },
    item: { ...body, before: 1.5 },
    date: { ...quiet, size: 10.5, leading: 15, before: 14 },
    recipient: { ...text, size: 10.5, leading: 15, before: 8 },
    subject: { ...strong, colour: BLUE, size: 12.5, leading: 16, before: 19 },
    letter: { ...text, size: 10.5, leading: 15, before: 8 },
    pageNumber: { ...quiet, size: 8, leading: 11, before: 11 },
  },
  inks: { strong, quiet, organisation: text, link: { ...text, colour: BLUE } },
  header: { centred: false, after: 17 },
  photo: { width: 63, height: 63, radius: 4 },
  afterHeading: 4,
  bulletHang: 9,
  entryOnOneLine: true,
  runIn: ['skills', 'languages', 'interests'],
  word: { font: 'Calibri', rule: RULE, afterHeader: 18 },
  ornaments(blocks, header) {
    const rules = blocks
      .filter(({ role }) => role === 'heading')
      .map(({ x, y, width, height, lines }) => {
        const taken = widthOf(lines.flat()) + RULE_GAP;
        return { x: x + taken, y: y + height / 2, width: width - taken, height: 0.6, colour: RULE };
      });
    return header ? [{ ...header, width: 4, colour: BLUE }, ...rules] : rules;
  },
};
