import { readPassage } from '../text/passage';
import { remember } from '../text/remember';
import { isSpecific, type Term } from '../text/terms';
import { LIMITS } from '../../types/limits';

export interface Run {
  text: string;
  fromAd: boolean;
}

/** The word in any inflection. A synonym is not the ad's wording. */
function spellingsOf(term: Term): string[] {
  return term.ids.length > 0 ? [term.form] : term.keys;
}

const spellingsIn = remember(
  (adText) => new Set(readPassage(adText, 'en').terms.filter(isSpecific).flatMap(spellingsOf)),
  LIMITS.ad,
);

/** Cuts a text into runs that join up to it again, marking the trade words that the ad uses too. */
export function markAdWording(text: string, adText: string): Run[] {
  const adSpellings = spellingsIn(adText);
  const marks: { start: number; end: number }[] = [];
  for (const term of readPassage(text, readPassage(adText, 'en').language).terms) {
    if (!isSpecific(term) || !spellingsOf(term).some((spelling) => adSpellings.has(spelling))) continue;
    const last = marks[marks.length - 1];
    if (last && term.start - last.end <= 1) last.end = term.end;
    else marks.push({ start: term.start, end: term.end });
  }
  const runs = marks.flatMap(({ start, end }, index) => [
    { text: text.slice(marks[index - 1]?.end ?? 0, start), fromAd: false },
    { text: text.slice(start, end), fromAd: true },
  ]);
  return [...runs, { text: text.slice(marks[marks.length - 1]?.end ?? 0), fromAd: false }].filter(
    (run) => run.text,
  );
}
