import type { Period } from '../../types/common';
import { LIMITS } from '../../types/limits';
import {
  profileFieldsSchema,
  type EducationEntry,
  type EducationFields,
  type ExperienceEntry,
  type ExperienceFields,
  type FullProfile,
  type ItemFields,
  type ProfileDraft,
  type ProfileFields,
  type ProfileItem,
} from '../../types/profile';
import { fold } from './text/words';

/**
 * How a value from the CV stands to the profile. `fuller` only fills blanks in a stored entry, `different`
 * would change it, and `similar` may be a stored entry under another name.
 */
export type Standing = 'new' | 'known' | 'fuller' | 'different' | 'similar';

interface EntryProposal<Part, Fields, Stored> {
  part: Part;
  key: number;
  value: Fields;
  standing: Standing;
  stored?: Stored;
}

export type Proposal =
  | { part: 'profile'; key: keyof ProfileFields; value: string; standing: Standing; stored: string }
  | EntryProposal<'experience', ExperienceFields, ExperienceEntry>
  | EntryProposal<'education', EducationFields, EducationEntry>
  | EntryProposal<'items', ItemFields, ProfileItem>;

type Value = string | string[] | null | undefined;
type Entry = Record<string, Value>;

/** Whether the stored value already says all that the found one does. "2019-08" says "2019". */
function says(field: string, stored: Value, found: Value): boolean {
  const comparable = (text: string): string => fold(text.replace(/^https?:\/\/(?:www\.)?/i, ''));
  const have = [stored ?? []].flat().map(comparable);
  const covers = (text: string, wanted: string): boolean =>
    field.endsWith('Date') ? text.startsWith(wanted) : text === wanted;
  return [found || []].flat().every((text) => have.some((known) => covers(known, comparable(text))));
}

/** What the found entry would change in the stored one. It blanks and renames nothing, and lists only grow. */
export function changesTo<Fields extends Entry>(stored: Fields, found: Fields): Partial<Fields> {
  const changed = Object.entries(found).filter(
    ([field, value]) => field !== 'label' && !says(field, stored[field], value),
  );
  return Object.fromEntries(
    changed.map(([field, value]) => {
      const known = stored[field];
      return [
        field,
        Array.isArray(value)
          ? [known ?? [], value.filter((text) => !says(field, known, text))].flat()
          : value,
      ];
    }),
  ) as Partial<Fields>;
}

function overlap(a: Period, b: Period): boolean {
  const startsBeforeEnd = ({ startDate }: Period, { endDate }: Period): boolean =>
    !startDate || !endDate || startDate < endDate;
  const startsWith = (one: Period, other: Period): boolean =>
    says('startDate', one.startDate, other.startDate);
  return startsWith(a, b) || startsWith(b, a) || (startsBeforeEnd(a, b) && startsBeforeEnd(b, a));
}

type Likeness = 'same' | 'similar' | 'other';

function historyLikeness<Fields extends Period>(
  names: (entry: Fields) => string[],
): (a: Fields, b: Fields) => Likeness {
  return (stored, found) => {
    const [have, got] = [names(stored).map(fold), names(found).map(fold)];
    if (got.every((name, index) => name === have[index])) return overlap(stored, found) ? 'same' : 'other';
    const year = ({ startDate, endDate }: Period): string | undefined => (startDate ?? endDate)?.slice(0, 4);
    const sharesName = got.some(
      (name) => name && have.some((known) => known && (known.includes(name) || name.includes(known))),
    );
    return sharesName && (!year(found) || year(found) === year(stored)) ? 'similar' : 'other';
  };
}

function itemLikeness(stored: ItemFields, found: ItemFields): Likeness {
  if (stored.kind !== found.kind) return 'other';
  const field = found.kind === 'link' && found.url ? 'url' : 'label';
  return says(field, stored[field], found[field]) ? 'same' : 'other';
}

function propose<Part, Fields extends Entry, Stored extends Fields>(
  part: Part,
  found: Fields[],
  records: Stored[],
  likeness: (stored: Fields, found: Fields) => Likeness,
): EntryProposal<Part, Fields, Stored>[] {
  const changed = (stored: Fields, value: Fields): string[] => Object.keys(changesTo(stored, value));
  const twins = found.map((value) => records.filter((record) => likeness(record, value) === 'same'));
  const known = found.map((value, key) => twins[key]?.find((record) => changed(record, value).length === 0));
  // Each stored entry answers for one found entry, so that two never write over each other.
  const free = new Set(records.filter((record) => !known.includes(record)));
  return found.map((value, key) => {
    if (known[key]) return { part, key, value, standing: 'known', stored: known[key] };
    const fits = (record: Fields): boolean =>
      (changesTo(record, value).achievements?.length ?? 0) <= LIMITS.achievements;
    const stored = twins[key]?.find((record) => fits(record) && free.delete(record));
    if (stored) {
      // An end date changes something even where there was none: the entry was ongoing.
      const isBlank = (field: string): boolean =>
        !stored[field]?.length && !(field === 'endDate' && stored.startDate);
      return {
        part,
        key,
        value,
        standing: changed(stored, value).every(isBlank) ? 'fuller' : 'different',
        stored,
      };
    }
    const similar = [...free].find((record) => likeness(record, value) !== 'other');
    return { part, key, value, standing: similar ? 'similar' : 'new', stored: similar };
  });
}

/** Everything in the draft, each with what saving it would do to the profile. */
export function proposalsOf(draft: ProfileDraft, current: FullProfile): Proposal[] {
  const fields = profileFieldsSchema.keyof().options.flatMap((key): Proposal[] => {
    const [value, stored] = [draft.profile[key], current.profile[key]];
    const standing = !stored ? 'new' : says(key, stored, value) ? 'known' : 'different';
    return value ? [{ part: 'profile', key, value, standing, stored }] : [];
  });
  return [
    ...fields,
    ...propose(
      'experience' as const,
      draft.experience,
      current.experience,
      historyLikeness((job) => [job.role, job.employer]),
    ),
    ...propose(
      'education' as const,
      draft.education,
      current.education,
      historyLikeness((entry) => [entry.degree, entry.institution]),
    ),
    ...propose('items' as const, draft.items, current.items, itemLikeness),
  ];
}

/** Only what changes nothing and repeats nothing is ticked without asking. */
export function isTickedAtFirst({ standing }: Proposal): boolean {
  return standing === 'new' || standing === 'fuller';
}
