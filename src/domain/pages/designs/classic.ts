import type { Ink } from '../page';
import type { Design } from './design';

const CLARET = '#7A1F2B';
const RULE = '#B9AFA6';
const text: Ink = { face: 'EBGaramond-Regular', colour: '#1C1917' };
const strong: Ink = { ...text, face: 'EBGaramond-SemiBold' };
const italic: Ink = { ...text, face: 'EBGaramond-Italic' };
const quiet: Ink = { ...text, colour: '#57504A' };
const body = { ...text, size: 11.5, leading: 15 };

/** A book page: Garamond, a centred letterhead, and claret capitals over hairlines. */
export const classic: Design = {
  margins: { top: 54, bottom: 58, side: { cv: 63, letter: 72 } },
  styles: {
    name: { ...text, size: 30, leading: 36, before: 0, tracking: 0.01 },
    tagline: { ...italic, colour: CLARET, size: 14.5, leading: 18, before: 3 },
    contact: { ...quiet, size: 11.5, leading: 15, before: 4 },
    heading: {
      ...strong,
      colour: CLARET,
      size: 10.5,
      leading: 15,
      before: 17,
      capitals: true,
      tracking: 0.05,
    },
    text: { ...body, before: 4 },
    entry: { ...strong, size: 12.5, leading: 15, before: 10 },
    entryDetail: { ...body, before: 0 },
    bullet: { ...body, before: 2, indent: 12 },
    item: { ...body, before: 2 },
    date: { ...quiet, size: 12, leading: 16, before: 12 },
    recipient: { ...text, size: 12, leading: 16, before: 10 },
    subject: { ...strong, colour: CLARET, size: 15, leading: 19, before: 22 },
    letter: { ...text, size: 12, leading: 16, before: 9 },
    pageNumber: { ...quiet, face: italic.face, size: 9.5, leading: 12, before: 16 },
  },
  inks: { strong, quiet, organisation: italic, link: { ...text, colour: CLARET } },
  header: { centred: true, after: 33 },
  photo: { width: 78, height: 78, radius: 0 },
  afterHeading: 7,
  bulletHang: 10,
  entryOnOneLine: false,
  runIn: ['skills', 'interests'],
  word: { font: 'Garamond', rule: RULE, afterHeader: 24 },
  ornaments(blocks, header) {
    const hairlines = blocks
      .filter(({ role }) => role === 'heading')
      .map(({ x, y, width, height }) => ({ x, y: y + height + 1, width, height: 0.5, colour: RULE }));
    if (!header) return hairlines;
    const y = header.y + header.height + 11;
    const rule = { ...header, colour: CLARET };
    return [{ ...rule, y, height: 1.2 }, { ...rule, y: y + 2.6, height: 0.4 }, ...hairlines];
  },
};
