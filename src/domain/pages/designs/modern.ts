import { A4, type Block, type Ink, type Shape } from '../page';
import type { Design } from './design';

const PETROL = '#0B6470';
const DEEP = '#0E3540';
const TINT = '#E8F2F2';
const THREAD = '#BBD6D8';
const text: Ink = { face: 'Inter-Regular', colour: '#1E282C' };
const strong: Ink = { face: 'Inter-SemiBold', colour: DEEP };
const quiet: Ink = { ...text, colour: '#53636A' };
const accent: Ink = { ...text, colour: PETROL };
const body = { ...text, size: 9.5, leading: 14.25 };
const TIMELINE_INDENT = 16;
const DOT = 6;
const BAND_BELOW_HEADER = 28;

/** A dot beside each job or education, on a thread that runs down its section. */
function timeline(blocks: Block[]): Shape[] {
  return blocks.flatMap((block, index) => {
    if (!block.style.indent) return [];
    const middle = block.x - block.style.indent + DOT / 2;
    const next = blocks[index + 1];
    const top = block.role === 'entry' ? block.y + block.style.leading / 2 + 0.5 : block.y;
    const end = next?.style.indent ? next.y + next.style.leading / 2 : block.y + block.height - 2;
    const thread = { x: middle - 0.5, y: top, width: 1, height: end - top, colour: THREAD };
    const dot = {
      x: middle - DOT / 2,
      y: top - DOT / 2,
      width: DOT,
      height: DOT,
      radius: DOT / 2,
      colour: PETROL,
    };
    return block.role === 'entry' ? [thread, dot] : [thread];
  });
}

/** An airy sans serif in petrol, with a tinted letterhead and the career on a timeline. */
export const modern: Design = {
  margins: { top: 45, bottom: 56, side: { cv: 57, letter: 63 } },
  styles: {
    name: { ...strong, size: 27, leading: 34, before: 0, tracking: -0.02 },
    tagline: { ...accent, size: 12.5, leading: 18, before: 1 },
    contact: { ...quiet, size: 9.5, leading: 14, before: 7 },
    heading: { ...strong, colour: PETROL, size: 13, leading: 18, before: 17, tracking: -0.01 },
    text: { ...body, before: 4 },
    entry: { ...strong, size: 10.5, leading: 15, before: 10, indent: TIMELINE_INDENT },
    entryDetail: { ...body, before: 0, indent: TIMELINE_INDENT },
    bullet: { ...body, before: 2, indent: TIMELINE_INDENT + 10 },
    item: { ...body, before: 2 },
    date: { ...quiet, size: 10, leading: 15, before: 9 },
    recipient: { ...text, size: 10, leading: 15, before: 9 },
    subject: { ...strong, colour: PETROL, size: 14, leading: 19, before: 21, tracking: -0.01 },
    letter: { ...text, size: 10, leading: 15.5, before: 9 },
    pageNumber: { ...quiet, size: 8, leading: 12, before: 15 },
  },
  inks: { strong, quiet, organisation: accent, link: accent },
  header: { centred: false, after: BAND_BELOW_HEADER + 23 },
  photo: { width: 87, height: 87, radius: 43.5 },
  afterHeading: 5,
  bulletHang: 10,
  entryOnOneLine: false,
  runIn: ['skills', 'interests'],
  word: { font: 'Arial', rule: THREAD, afterHeader: 24 },
  ornaments(blocks, header) {
    if (!header) return timeline(blocks);
    const height = header.y + header.height + BAND_BELOW_HEADER;
    return [{ x: 0, y: 0, width: A4.width, height, colour: TINT }, ...timeline(blocks)];
  },
};
