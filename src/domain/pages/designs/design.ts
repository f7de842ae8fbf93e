import type { DocumentType } from '../../../types/choices';
import type { ItemSection } from '../../../types/content';
import type { Emphasis, Role } from '../outline';
import type { Block, Box, Ink, Shape, TextStyle } from '../page';

/** One theme's look, in points. The pages, the page count and the Word file all read these numbers. */
export interface Design {
  margins: { top: number; bottom: number; side: Record<DocumentType, number> };
  styles: Record<Role, TextStyle>;
  inks: Record<Emphasis, Ink>;
  /** `after` is the space under it. Beside a photo, a header is never centred. */
  header: { centred: boolean; after: number };
  photo: { width: number; height: number; radius: number };
  /** Space between a section's heading and its first line. */
  afterHeading: number;
  /** How far a bullet's mark hangs to the left of its text. */
  bulletHang: number;
  entryOnOneLine: boolean;
  /** The sections whose short items stand side by side. */
  runIn: readonly ItemSection[];
  /** A Word file is opened on other people's computers, so it names a font that they have. */
  word: { font: string; rule: string; afterHeader: number };
  /** The rules and tints behind one page's text. Only the first page has a header. */
  ornaments(blocks: Block[], header: Box | null): Shape[];
}
