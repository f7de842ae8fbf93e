import { maxBy, sumBy, uniq } from 'es-toolkit';
import { namesCompany } from '../../../../src/domain/generation/company';
import { formatGreeting } from '../../../../src/domain/generation/greeting';
import { countWords } from '../../../../src/domain/text/sentences';
import type { LetterContent, Line } from '../../../../src/types/content';
import type { Brief } from '../brief';
import type { Verdict } from '../draft';
import { frameOf } from '../frame';
import { thePosition, withCompanyNamed } from '../opening';
import { mostPages } from '../pages';
import { settle } from '../settle';

const MOST_WORDS = 400;

function getStandardPhrases({ job, choices }: Brief): { signOff: string; subject: string } {
  const position = thePosition(job.title, choices.language);
  return {
    da: {
      signOff: 'Med venlig hilsen',
      subject: `Ansøgning til ${position}`,
    },
    en: {
      signOff: 'Kind regards,',
      subject: `Application for ${position}`,
    },
  }[choices.language];
}

/** Drops the last sentence of the longest paragraph: no later sentence leans on it. The company stays named. */
function shortened(paragraphs: Line[][], company: string): Line[][] | undefined {
  const naming = paragraphs[0]?.find((line) => namesCompany(line.text, company));
  const spare = paragraphs.map((lines) => lines.filter((line) => line !== naming));
  const dropped = maxBy(spare, (lines) => sumBy(lines, (line) => line.text.length))?.at(-1);
  return dropped && paragraphs.map((lines) => lines.filter((line) => line !== dropped));
}

/** Adds the greeting and the name, and keeps the letter to 400 words and one page in every theme. */
export function assembleLetter(verdicts: Verdict[], brief: Brief): LetterContent {
  const { lines, omissions } = settle(verdicts, brief);
  const frame = frameOf(brief, verdicts);
  const greeting = formatGreeting(frame.target, brief.choices.language);
  const { signOff, subject } = getStandardPhrases(brief);
  // The headline and each paragraph have a place of their own.
  const [headline = [], opening = [], ...rest] = uniq(verdicts.map(({ place }) => place)).map((place) =>
    lines.filter((placed) => placed.place === place).map(({ line }) => line),
  );

  function letterOf(paragraphs: Line[][]): LetterContent {
    const texts = paragraphs.map((sentences) => sentences.map((line) => line.text).join(' ')).filter(Boolean);
    const letter: LetterContent = {
      type: 'letter',
      ...frame,
      omissions,
      date: brief.today,
      headline: headline[0]?.text ?? subject,
      body: [greeting, ...texts, `${signOff}\n${frame.contact.fullName}`.trim()].join('\n\n'),
      lines: [...headline, ...paragraphs.flat()],
    };
    const fits =
      countWords(`${letter.headline} ${letter.body}`) <= MOST_WORDS && mostPages(letter, brief) === 1;
    const shorter = fits ? undefined : shortened(paragraphs, brief.job.company);
    return shorter ? letterOf(shorter) : letter;
  }

  return letterOf([withCompanyNamed(opening, brief), ...rest]);
}
