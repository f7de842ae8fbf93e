import type { Face } from './fonts';
import type { Role } from './outline';

/** Every length on a page is in points, counted from its top left corner. */
export const A4 = { width: 595, height: 842 };

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Ink {
  face: Face;
  colour: string;
}

export interface TextStyle extends Ink {
  size: number;
  leading: number;
  /** Space above the paragraph. */
  before: number;
  indent?: number;
  capitals?: boolean;
  /** Letter spacing in ems. Above 0.05, recruiting systems read each letter as a word. */
  tracking?: number;
}

/** A stretch of one line in one ink. */
export interface Run extends Ink {
  text: string;
  width: number;
  href?: string;
}

/** A paragraph, or the part of it that is on one page. */
export interface Block extends Box {
  role: Role;
  style: TextStyle;
  centred: boolean;
  /** It began on the page before. */
  carriedOver?: boolean;
  lines: Run[][];
}

export interface Shape extends Box {
  colour: string;
  radius?: number;
}

export interface Page {
  blocks: Block[];
  shapes: Shape[];
  photo: (Box & { source: string; radius: number }) | null;
}

export interface LinkArea extends Box {
  href: string;
}
