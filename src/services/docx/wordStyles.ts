import type { IParagraphStyleOptions, IRunStylePropertiesOptions, IStylesOptions } from 'docx';
import type { Design } from '../../domain/pages/designs/design';
import type { Role } from '../../domain/pages/outline';
import type { Ink } from '../../domain/pages/page';
import type { Language } from '../../types/common';

const PROOFING: Record<Language, string> = { da: 'da-DK', en: 'en-GB' };

/** Word's own style names where it has one, since recruiting systems and its navigation pane go by them. */
const STYLE_NAMES: Record<Role, string> = {
  name: 'Title',
  tagline: 'Subtitle',
  contact: 'Contact Details',
  heading: 'Heading 1',
  text: 'Body Text',
  entry: 'Heading 2',
  entryDetail: 'Entry Details',
  bullet: 'List Bullet',
  item: 'List',
  date: 'Date',
  recipient: 'Recipient',
  subject: 'Subject',
  letter: 'Letter Text',
  pageNumber: 'Footer',
};

export function styleId(role: Role): string {
  return STYLE_NAMES[role].replace(' ', '');
}

/** Word measures in twentieths of a point. */
export function twips(points: number): number {
  return Math.round(points * 20);
}

export function wordInk({ face, colour }: Ink): IRunStylePropertiesOptions {
  return { color: colour, bold: face.endsWith('Bold'), italics: face.endsWith('Italic') };
}

function paragraphStyle(role: Role, design: Design): IParagraphStyleOptions {
  const { size, leading, before, capitals, tracking = 0, ...ink } = design.styles[role];
  const rule = { bottom: { style: 'single', size: 4, space: 1, color: design.word.rule } } as const;
  return {
    id: styleId(role),
    name: STYLE_NAMES[role],
    quickFormat: true,
    run: {
      ...wordInk(ink),
      font: design.word.font,
      size: Math.round(size * 2),
      allCaps: capitals,
      characterSpacing: twips(tracking * size),
    },
    paragraph: {
      spacing: { before: twips(before), after: 0, line: twips(leading), lineRule: 'atLeast' },
      ...(role === 'heading' && { border: rule, outlineLevel: 0 }),
      ...(role === 'entry' && { outlineLevel: 1 }),
    },
  };
}

export function wordStyles(design: Design, language: Language): IStylesOptions {
  const { name, heading, entry, ...others } = STYLE_NAMES;
  return {
    default: {
      document: { run: { font: design.word.font, language: { value: PROOFING[language] } } },
      title: paragraphStyle('name', design),
      heading1: paragraphStyle('heading', design),
      heading2: paragraphStyle('entry', design),
    },
    paragraphStyles: (Object.keys(others) as Role[]).map((role) => paragraphStyle(role, design)),
  };
}
