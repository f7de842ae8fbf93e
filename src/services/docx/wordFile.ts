import {
  Document,
  ExternalHyperlink,
  ImageRun,
  Packer,
  Paragraph as WordParagraph,
  TextRun,
  TextWrappingType,
  type IParagraphOptions,
  type ParagraphChild,
} from 'docx';
import { mapValues } from 'es-toolkit';
import type { Design } from '../../domain/pages/designs/design';
import { DESIGNS } from '../../domain/pages/designs/designs';
import { adjusted } from '../../domain/pages/flow';
import { BULLET, SEPARATOR, type Outline, type Paragraph } from '../../domain/pages/outline';
import { bestFlow } from '../../domain/pages/typeset';
import { styleId, twips, wordInk, wordStyles } from './wordStyles';

const BULLETS = { reference: 'bullets', level: 0 };
const PIXELS_PER_POINT = 4 / 3;

function runsOf({ phrases }: Paragraph, { inks }: Design): ParagraphChild[] {
  return phrases.flatMap((phrase, nth) => [
    ...(nth > 0 ? [new TextRun({ text: SEPARATOR, ...wordInk(inks.quiet) })] : []),
    ...phrase.flatMap(({ text, emphasis, href }, index) => {
      const run = new TextRun({ text, ...(emphasis && wordInk(inks[emphasis])) });
      const span = href ? new ExternalHyperlink({ link: href, children: [run] }) : run;
      return index > 0 ? [new TextRun(' '), span] : [span];
    }),
  ]);
}

function optionsOf(paragraph: Paragraph, design: Design): IParagraphOptions {
  return {
    style: styleId(paragraph.role),
    keepNext: paragraph.keepWithNext,
    widowControl: true,
    numbering: paragraph.role === 'bullet' ? BULLETS : undefined,
    children: runsOf(paragraph, design),
  };
}

function photoRun(data: string, name: string, { photo }: Design): ImageRun {
  return new ImageRun({
    type: 'jpg',
    data,
    altText: { name, description: name },
    transformation: { width: photo.width * PIXELS_PER_POINT, height: photo.height * PIXELS_PER_POINT },
    floating: {
      horizontalPosition: { relative: 'margin', align: 'right' },
      verticalPosition: { relative: 'margin', align: 'top' },
      wrap: { type: TextWrappingType.SQUARE },
    },
  });
}

function headerParagraphs({ header, photo, author }: Outline, design: Design): IParagraphOptions[] {
  return header.map((paragraph, index) => ({
    ...optionsOf(paragraph, design),
    alignment: design.header.centred && !photo ? 'center' : undefined,
    ...(photo &&
      index === 0 && { children: [...runsOf(paragraph, design), photoRun(photo, author, design)] }),
  }));
}

function bodyParagraphs({ body }: Outline, design: Design): IParagraphOptions[] {
  return body.map((paragraph, index) => {
    const options = optionsOf(paragraph, design);
    if (index === 0) return { ...options, spacing: { before: twips(design.word.afterHeader) } };
    if (body[index - 1]?.role === 'heading')
      return { ...options, spacing: { before: twips(design.afterHeading) } };
    return paragraph.continues ? { ...options, spacing: { before: 0 } } : options;
  });
}

/** Tightened where the PDF is, but never spread out: Word's fonts may need that room for the same page count. */
function fittedDesign(outline: Outline): Design {
  const design = DESIGNS[outline.theme];
  const { setting } = bestFlow(outline);
  if (setting.leading >= 1) return design;
  return { ...design, styles: mapValues(design.styles, (style) => adjusted(style, setting)) };
}

/** Flowing text in named styles, so that it can be edited. `docx` is large: import this file when it is needed. */
export async function wordFile(outline: Outline): Promise<Uint8Array> {
  const design = fittedDesign(outline);
  const { top, bottom, side } = design.margins;
  const [across, hang] = [twips(side[outline.type]), twips(design.bulletHang)];
  const bullet = { run: wordInk(design.inks.link), paragraph: { indent: { left: hang, hanging: hang } } };
  const file = new Document({
    title: outline.title,
    creator: outline.author,
    lastModifiedBy: outline.author,
    styles: wordStyles(design, outline.language),
    numbering: {
      config: [
        { ...BULLETS, levels: [{ level: BULLETS.level, format: 'bullet', text: BULLET, style: bullet }] },
      ],
    },
    sections: [
      {
        properties: {
          page: { margin: { top: twips(top), bottom: twips(bottom), left: across, right: across } },
        },
        children: [...headerParagraphs(outline, design), ...bodyParagraphs(outline, design)].map(
          (options) => new WordParagraph(options),
        ),
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
