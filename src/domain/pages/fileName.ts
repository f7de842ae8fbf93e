import type { Choices } from '../../types/choices';
import type { JobPosting } from '../../types/job';
import { WORDING } from './wording';

const FORBIDDEN = /[/\\:*?"<>|]/g;
/** Line breaks, control codes, half surrogate pairs and the marks that reverse how a name is shown. */
const UNPRINTABLE = /[\s\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]+/gu;
/** File systems allow 255 bytes. The rest is for the extension and what a browser adds while it downloads. */
const STEM_BYTES = 230;
const DASH = ' – ';

/** iOS stores names decomposed, which takes more bytes. */
function storedBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

function lettersOf(text: string): string[] {
  const clean = text.replace(FORBIDDEN, '').replace(UNPRINTABLE, ' ').trim().normalize('NFC');
  return [...clean].slice(0, STEM_BYTES);
}

/** "CV – {company} – {title}.pdf". Where that is too long, the longer of the two is shortened. */
export function documentFileName(
  { type, language }: Pick<Choices, 'type' | 'language'>,
  job: Pick<JobPosting, 'company' | 'title'>,
  extension: 'pdf' | 'docx' = 'pdf',
): string {
  const [company, title] = [lettersOf(job.company), lettersOf(job.title)];
  const stem = (): string =>
    [WORDING[language].types[type], company.join('').trim(), title.join('').trim()]
      .filter(Boolean)
      .join(DASH);
  while (storedBytes(stem()) > STEM_BYTES) (company.length > title.length ? company : title).pop();
  return `${stem()}.${extension}`;
}
