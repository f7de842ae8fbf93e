import { namesCompany } from '../../../src/domain/generation/company';
import { asSentence } from '../../../src/domain/text/sentences';
import type { Line, Omission } from '../../../src/types/content';
import type { Brief } from './brief';
import { placeholdersIn, stockPhrasesIn } from './checks/wording';
import { addressesEmployer, sourcesOf, type Place, type Verdict } from './draft';
import { employerOf, withHeadings, type Fact } from './material/facts';

interface PlacedLine {
  place: Place;
  line: Line;
}

const POINTS_BACK =
  /^(there|here|that|those|it|they|(before|after) that|her|dér|derfor|sådan|den|det|dem|dette|disse) /i;

function canStandIn(fact: Fact, place: Place, { isPrivate }: Brief): boolean {
  const isProse = fact.kind === 'statement' && (fact.section === 'summary' || fact.section === 'experience');
  const isHeadline = fact.kind === 'heading' && fact.section === 'summary' && place.section === 'summary';
  return (
    (place.form === 'headline' ? isHeadline : isProse) &&
    !fact.foreign &&
    !isPrivate(fact.text) &&
    placeholdersIn(fact.text, fact.text).length === 0 &&
    !(addressesEmployer(place) && stockPhrasesIn(fact.text).length > 0)
  );
}

/** In running text a job's own words say which job they are from: the sentence before may name another. */
function ownWords(fact: Fact, { form }: Place): string {
  if (form !== 'sentence') return fact.text;
  return asSentence(fact.label ? `${fact.text.replace(/\.$/, '')} (${fact.label})` : fact.text);
}

/** Without the sentence before it, "There I led the team" would read as being about another job. */
function leansOnGap(verdict: Verdict, gap: Verdict[], { facts }: Brief): boolean {
  const gone = gap.filter(({ place }) => place === verdict.place && place.form === 'sentence');
  if (gone.length === 0) return false;
  const employers = withHeadings(sourcesOf(verdict), facts).map(employerOf);
  const lostName = (employer: string): boolean =>
    !namesCompany(verdict.text, employer) && gone.some(({ text }) => namesCompany(text, employer));
  return POINTS_BACK.test(verdict.text) || employers.some(lostName);
}

/** Turns verdicts into lines. For a failed line the user's own words stand in, or else it is left out. */
export function settle(verdicts: Verdict[], brief: Brief): { lines: PlacedLine[]; omissions: Omission[] } {
  const lines: PlacedLine[] = [];
  const omissions: Omission[] = [];
  // The lines just left out, with no line kept since.
  let gap: Verdict[] = [];

  function standIn(verdict: Verdict): Omit<Line, 'id'> | undefined {
    const { place } = verdict;
    const isAlike = (other: { place: Place }): boolean =>
      other.place.section === place.section && other.place.form === place.form;
    const said = [
      ...verdicts
        .filter((other) => other !== verdict && other.outcome !== 'failed' && isAlike(other))
        .flatMap((other) => other.citedIds),
      ...lines.filter(isAlike).flatMap(({ line }) => line.sourceIds),
    ];
    const candidates = place.form === 'headline' ? place.citable : sourcesOf(verdict);
    const own = candidates.find((fact) => canStandIn(fact, place, brief) && !said.includes(fact.id));
    return own && { text: ownWords(own, place), sourceIds: [own.id], origin: 'own_words' };
  }

  verdicts.forEach((verdict, index) => {
    const { place, outcome, text } = verdict;
    const sourceIds = sourcesOf(verdict).map((fact) => fact.id);
    const line =
      outcome === 'failed' || leansOnGap(verdict, gap, brief)
        ? standIn(verdict)
        : { text: place.form === 'sentence' ? asSentence(text) : text, sourceIds, origin: outcome };
    if (line) lines.push({ place, line: { id: `line-${index + 1}`, ...line } });
    else omissions.push({ section: place.section, entryId: place.entryId, sourceIds });
    gap = line ? [] : [...gap, verdict];
  });
  return { lines, omissions };
}
