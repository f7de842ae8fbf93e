import { median } from 'es-toolkit';
import type { RowGroup } from './entryGroups';
import { nameEntry } from './entryNames';
import type { Row, Segment } from './entryRows';
import { hasBothNames } from './entryStarts';
import { endsSentence } from './phrases';
import { placeLikelihood } from './places';
import type { Lexicon } from './vocabulary';

/** Three words or more with a capital only in the first, as no name is written. */
const LOWER_CASE_PHRASE = /^\p{Lu}\S*(?: \p{Ll}\S*){2,}$/u;
/** A Danish duty is a noun and a preposition, as in "Fejlfinding på CTS-anlæg". */
const DUTY_PHRASE = /^\p{L}+ (?:af|på|til|for|med) /iu;

/** A row such as "2019 - 2021 Leeds, England" above one that has both names. A dash may be part of one title. */
function startsWithPeriodAndPlace([first, second]: readonly Row[]): boolean {
  if (!first?.period || !second || / [–-] /.test(second.text)) return false;
  return first.segments.every(({ text }) => placeLikelihood(text) !== 'no') && hasBothNames([second]);
}

export function segmentsOf(group: RowGroup): Segment[] {
  const heading = group.heading.slice(startsWithPeriodAndPlace(group.heading) ? 1 : 0);
  const dated = heading.findIndex((row) => row.period);
  const isComplete =
    dated > 0 && heading[dated]?.segments.length === 0 && hasBothNames(heading.slice(0, dated));
  return heading.flatMap(({ segments }, index) =>
    isComplete && index > dated ? segments.map((segment) => ({ ...segment, trailing: true })) : segments,
  );
}

/** A long title can read as prose, which cuts the organisation under it off from the heading. */
function withStrayOrganisation(group: RowGroup, lexicon: Lexicon): RowGroup {
  const stray = group.details
    .slice(0, 2)
    .find(
      (row) =>
        !row.period &&
        row.segments.some(
          ({ text, labelled }) => labelled === 'organisation' || lexicon.organisation.test(text),
        ),
    );
  if (!stray || nameEntry(segmentsOf(group), lexicon, 0).organisation) return group;
  return { heading: [...group.heading, stray], details: group.details.filter((row) => row !== stray) };
}

function dateIndex({ heading }: RowGroup): number {
  return Math.max(
    heading.findIndex((row) => row.period),
    0,
  );
}

/** Moves the rows from `length` on to the details, if the heading has both its names without them. */
function shortened(group: RowGroup, length: number, lexicon: Lexicon): RowGroup {
  if (length < 1 || length >= group.heading.length) return group;
  const short = {
    heading: group.heading.slice(0, length),
    details: [...group.heading.slice(length), ...group.details],
  };
  const { title, organisation } = nameEntry(segmentsOf(short), lexicon, 0);
  return title && organisation ? short : group;
}

/** How many rows below its date an entry's last name stands. */
function depthOf(group: RowGroup, lexicon: Lexicon): number {
  const { used } = nameEntry(segmentsOf(group), lexicon, 0);
  const last = group.heading.findLastIndex(({ segments }) =>
    segments.some((segment) => used.includes(segment)),
  );
  return Math.max(last - dateIndex(group), 0);
}

function readsAsDetail({ text, indented }: Row, lexicon: Lexicon): boolean {
  const isPhrase =
    LOWER_CASE_PHRASE.test(text) || (DUTY_PHRASE.test(text) && !lexicon.organisation.test(text));
  return indented || endsSentence(text) || (isPhrase && !lexicon.title.test(text));
}

/** A short line of detail can pass for a name. Its own form tells, or else that the other entries have no name so far down. */
export function withHeadingsSettled(groups: readonly RowGroup[], lexicon: Lexicon): RowGroup[] {
  const byForm = groups.map((group) => {
    const end = group.heading.findIndex(
      (row, index) => index > dateIndex(group) && readsAsDetail(row, lexicon),
    );
    return withStrayOrganisation(shortened(group, end, lexicon), lexicon);
  });
  const depths = byForm.map((group) => depthOf(group, lexicon));
  const usual = Math.ceil(median(depths));
  return byForm.map((group, index) =>
    (depths[index] ?? 0) > usual ? shortened(group, dateIndex(group) + usual + 1, lexicon) : group,
  );
}
