import { finishReading } from '../../../src/domain/cvImport/finish';
import { withScheme } from '../../../src/domain/cvImport/text/addresses';
import { headingKind } from '../../../src/domain/cvImport/text/headings';
import { tidy, withoutBullet } from '../../../src/domain/cvImport/text/line';
import { findPeriod, type FoundPeriod } from '../../../src/domain/cvImport/text/periods';
import { splitSentences } from '../../../src/domain/text/sentences';
import type { CvReading } from '../../../src/types/callables/readCv';
import type { Contact } from '../../../src/types/profile';
import type { CvReply } from './question';

/** Words with one space around each, so that "Java" is not found in "JavaScript", nor "5" in "15" or "2.5". */
function spaced(text: string): string {
  return ` ${(
    tidy(text)
      .toLowerCase()
      .match(/\d+(?:[.,]\d+)+|[\p{L}\p{N}]+[#+]*/gu) ?? []
  ).join(' ')} `;
}

function periodsIn(line: string): FoundPeriod[] {
  const periods: FoundPeriod[] = [];
  for (
    let period = findPeriod(line);
    period && periods.length < 8;
    period = findPeriod(`${period.before} | ${period.after}`)
  ) {
    periods.push(period);
  }
  return periods;
}

/** Keeps the values of a model's reply that stand in the CV's text. Lines that no value covers become unplaced text. */
export function groundReply(
  reply: CvReply,
  text: string,
  contact: Pick<Contact, 'email' | 'phone'>,
): CvReading {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => withoutBullet(tidy(line)))
    .filter((line) => spaced(line).trim());
  const source = spaced(lines.join(' '));
  const covered = new Uint8Array(source.length);
  const periods = text.split(/[\r\n\t]+/).flatMap((cell) => periodsIn(tidy(cell)));

  function keep(value: string): string {
    const words = spaced(value);
    let at = words.trim() ? source.indexOf(words) : -1;
    if (at < 0) return '';
    for (; at >= 0; at = source.indexOf(words, at + 1)) covered.fill(1, at, at + words.length);
    return withoutBullet(value.trim());
  }

  const keepProse = (value: string): string => keep(value) || splitSentences(value).filter(keep).join(' ');

  /** Half of a period is in the text too, but would turn a finished job into an ongoing one. */
  function keepPeriod(value: string): FoundPeriod | undefined {
    const { startDate, endDate } = findPeriod(tidy(value)) ?? {};
    const period = periods.find((found) => found.startDate === startDate && found.endDate === endDate);
    if (period) keep(value);
    return period;
  }

  const draft = {
    profile: {
      fullName: keep(reply.fullName),
      email: keep(contact.email),
      phone: keep(contact.phone) && contact.phone,
      location: keep(reply.location),
      headline: keep(reply.headline),
      summary: keepProse(reply.summary),
    },
    experience: reply.experience.map((job) => {
      const { startDate, endDate } = keepPeriod(job.period) ?? {};
      const details = {
        description: keepProse(job.description),
        achievements: job.achievements.map(keep).filter(Boolean),
      };
      return { role: keep(job.role), employer: keep(job.employer), startDate, endDate, ...details };
    }),
    education: reply.education.map((entry) => {
      const period = keepPeriod(entry.period);
      const dates = { startDate: period?.isRange ? period.startDate : null, endDate: period?.endDate };
      return { institution: keep(entry.institution), degree: keep(entry.degree), ...dates };
    }),
    items: reply.items.map(({ kind, label, detail, url }) => {
      const address = keep(url) || keep(url.replace(/^https?:\/\//i, ''));
      return {
        kind,
        label: keep(label) || address,
        detail: keepProse(detail),
        url: address && withScheme(address),
      };
    }),
  };

  let start = 1;
  const unplaced = lines.filter((line) => {
    const { length } = spaced(line).trim();
    const loose = source
      .slice(start, start + length)
      .replace(/./g, (letter, index: number) => (covered[start + index] ? ' ' : letter));
    start += length + 1;
    return /\S{4}|\d/.test(loose) || loose.trim().length === length;
  });
  return finishReading({ draft, unplaced: unplaced.filter((line) => !headingKind(line)) });
}
