import type { Language } from '../../types/common';
import type { LetterContent } from '../../types/content';
import { formatDay } from '../dates/format';
import { prose } from './links';
import { leadInto, paragraphOf, printable, type Paragraph, type Role } from './outline';
import { WORDING } from './wording';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** The last words, the close and the name. */
const CLOSING_PARAGRAPHS = 3;

/** A blank line starts a new paragraph, and any other line break is kept. */
function typedParagraphs(role: Role, lines: string[]): Paragraph[] {
  return lines.flatMap((line, index) => {
    const continues = printable(lines[index - 1] ?? '') !== '';
    return paragraphOf(role, [prose(line)]).map((paragraph) => ({ ...paragraph, continues }));
  });
}

export function letterBody({ date, target, headline, body }: LetterContent, language: Language): Paragraph[] {
  const person = printable(target.contactPerson ?? '');
  const text = typedParagraphs('letter', body.split(LINE_BREAK));
  return [
    ...paragraphOf('date', [[{ text: formatDay(date, language) }]]),
    ...typedParagraphs('recipient', [target.company, person && `${WORDING[language].attention} ${person}`]),
    ...paragraphOf('subject', [[{ text: headline }]]),
    ...text.slice(0, -CLOSING_PARAGRAPHS),
    ...leadInto(text.slice(-CLOSING_PARAGRAPHS, -1), text.slice(-1)),
  ];
}
