import type { CvReply } from '../../functions/src/cv/question';
import { readPastedText } from '../../src/domain/cvImport/formats/pastedText';
import { findPeriod } from '../../src/domain/cvImport/text/periods';
import { REDACTED } from '../../src/domain/privacy/redact';
import type { Period } from '../../src/types/common';

/** The stand-in model's answer: the rule reader's, with each period in the CV's own words. It reads no better. */
export function answerCv({ cv }: { cv: string }): CvReply {
  const { profile, experience, education, items } = readPastedText(cv.replaceAll(REDACTED, '')).draft;
  const periods = cv.split(/[\n\t]/).flatMap((cell) => findPeriod(cell) ?? []);
  const asWritten = ({ startDate, endDate }: Period): string =>
    periods.find((period) => period.startDate === (startDate ?? endDate) && period.endDate === endDate)
      ?.written ?? '';
  const { email, phone, ...person } = profile;
  return {
    ...person,
    experience: experience.map(({ startDate, endDate, ...job }) => ({
      ...job,
      period: asWritten({ startDate, endDate }),
    })),
    education: education.map(({ startDate, endDate, ...entry }) => ({
      ...entry,
      period: asWritten({ startDate, endDate }),
    })),
    items: items.map((item) => ({ ...item, detail: item.detail ?? '', url: item.url ?? '' })),
  };
}
