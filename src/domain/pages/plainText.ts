import { BULLET, SEPARATOR, type Outline, type Paragraph, type Role } from './outline';

const AFTER_BLANK_LINE: readonly Role[] = ['heading', 'entry', 'date', 'recipient', 'subject', 'letter'];

function textOf({ role, phrases }: Paragraph): string {
  const text = phrases.map((phrase) => phrase.map((span) => span.text).join(' ')).join(SEPARATOR);
  return role === 'bullet' ? `${BULLET} ${text}` : text;
}

/** For pasting into an application form. */
export function plainText({ header, body }: Outline): string {
  return [...header, ...body]
    .map((paragraph, index, all) => {
      const apart =
        AFTER_BLANK_LINE.includes(paragraph.role) &&
        !paragraph.continues &&
        all[index - 1]?.role !== 'heading';
      return apart ? `\n${textOf(paragraph)}` : textOf(paragraph);
    })
    .join('\n')
    .trim();
}
