import { uniq, uniqBy } from 'es-toolkit';
import type { CvReading } from '../../types/callables/readCv';
import type { Period } from '../../types/common';
import { isEmailAddress } from '../../types/formRules';
import { LIMITS } from '../../types/limits';
import type { ItemFields } from '../../types/profile';
import { isInOrder } from '../dates/period';
import { withoutCpr } from './cpr';
import { fold, hasContent } from './text/words';

const CONTROLS = /\p{Cc}+/gu;
const CONTROLS_BUT_LINE_END = /[^\P{Cc}\n]+/gu;
const WEB_ADDRESS = /^https?:\/\/[^\s/:]+\.\S+$/i;

/** Makes any reader's result fit to store: no CPR number, and every value within its limit. What does not fit becomes unplaced text. */
export function finishReading({ draft, unplaced }: CvReading): CvReading {
  const overflow: string[] = [];

  function fit(raw: string, limit: number): string {
    const text = withoutCpr(
      raw.replace(limit === LIMITS.name ? CONTROLS : CONTROLS_BUT_LINE_END, ' '),
    ).trim();
    if (text.length <= limit) return text;
    const end = Math.max(text.lastIndexOf(' ', limit), 0);
    overflow.push(`… ${text.slice(end).trim()}`);
    return text.slice(0, end);
  }

  function whole(text: string, limit: number, isValid: boolean): string {
    if (isValid && text.length <= limit && withoutCpr(text) === text) return text;
    overflow.push(text);
    return '';
  }

  function period({ startDate = null, endDate = null }: Period, owner: string): Period {
    if (isInOrder({ startDate, endDate })) return { startDate, endDate };
    overflow.push(`${owner}: ${startDate} - ${endDate}`);
    return { startDate: null, endDate: null };
  }

  const { fullName, email, phone, location, headline, summary } = draft.profile;
  const profile = {
    fullName: fit(fullName, LIMITS.name),
    email: whole(email, LIMITS.email, isEmailAddress(email)),
    phone: whole(phone, LIMITS.phone, true),
    location: fit(location, LIMITS.name),
    headline: fit(headline, LIMITS.name),
    summary: fit(summary, LIMITS.paragraph),
  };
  const experience = draft.experience.map((job) => {
    for (const line of job.achievements.slice(LIMITS.achievements)) overflow.push(line);
    return {
      role: fit(job.role, LIMITS.name),
      employer: fit(job.employer, LIMITS.name),
      ...period(job, job.employer),
      description: fit(job.description, LIMITS.paragraph),
      achievements: job.achievements
        .slice(0, LIMITS.achievements)
        .map((line) => fit(line, LIMITS.line))
        .filter(hasContent),
    };
  });
  const education = draft.education.map((entry) => ({
    institution: fit(entry.institution, LIMITS.name),
    degree: fit(entry.degree, LIMITS.name),
    ...period(entry, entry.institution),
  }));
  const items = draft.items.map(({ kind, label, detail, url }) => ({
    kind,
    label: fit(label, LIMITS.name),
    detail: fit(detail ?? '', LIMITS.line) || null,
    url: whole(url ?? '', LIMITS.url, WEB_ADDRESS.test(url ?? '')) || null,
  }));

  const nameOf = ({ kind, label }: ItemFields): string => `${kind} ${fold(label)}`;
  const detailed = new Set(items.filter((item) => item.detail || item.url).map(nameOf));

  function named<Entry extends object>(entries: Entry[], titleOf: (entry: Entry) => string): Entry[] {
    for (const entry of entries.filter((candidate) => !titleOf(candidate))) {
      overflow.push(
        Object.entries(entry)
          .flatMap(([key, value]) => (key !== 'kind' && value) || [])
          .join(' · '),
      );
    }
    return uniqBy(entries.filter(titleOf), (entry) => JSON.stringify(entry).toLowerCase());
  }

  return {
    draft: {
      profile,
      experience: named(experience, (job) => job.role || job.employer),
      education: named(education, (entry) => entry.institution || entry.degree),
      items: named(items, (item) => item.label).filter(
        (item) => item.detail || item.url || !detailed.has(nameOf(item)),
      ),
    },
    unplaced: uniq([...unplaced, ...overflow].map((text) => withoutCpr(text).trim()).filter(hasContent)),
  };
}
