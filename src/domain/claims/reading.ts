import type { Language } from '../../types/common';
import { likelyLanguage, readPassage, type Passage } from '../text/passage';
import { readTerms, type Term } from '../text/terms';
import { support, unionOf, withSpellings, type Wording } from '../text/wording';
import type { Finding } from './finding';
import { claimedTerms, companyTest } from './stance';

export interface LineToCheck {
  line: string;
  language: Language;
  /** The profile's facts that the line cites. */
  sources: string[];
  otherProfile: string[];
  company: string;
  /** Evidence about the company, never about the applicant. */
  ad: string;
  jobTitle?: string;
  /** Ends the periods that are still running. The clock's day if left out. */
  today?: string;
}

/** A line and its evidence, read once for all the rules. */
export interface Reading {
  line: string;
  language: Language;
  terms: Term[];
  /** The terms that are about the applicant. */
  claimed: Term[];
  sources: Passage[];
  cited: Wording;
  others: Passage[];
  /** The ad, the company's name and the job's title. */
  vacancy: Passage[];
  isTranslated: boolean;
  today: Date;
}

export function readLine(input: LineToCheck): Reading {
  const { line, language, company } = input;
  const profileLanguage = likelyLanguage(
    [...input.sources, ...input.otherProfile.slice(0, 5)].join('\n'),
    language,
  );
  const sources = input.sources.map((text) => readPassage(text, profileLanguage));
  const terms = withSpellings(readTerms(line, language), 'asked');
  const cited = unionOf(sources);
  const isCompany = companyTest(company);
  const namesCompany = terms.some((term) => isCompany(term) && support(term, cited) < 1);
  return {
    line,
    language,
    terms,
    claimed: claimedTerms(terms, {
      language,
      isCompany: (term) => namesCompany && isCompany(term),
      cites: sources.length > 0,
    }),
    sources,
    cited,
    others: input.otherProfile.map((text) => readPassage(text, profileLanguage)),
    vacancy: [input.ad, company, input.jobTitle ?? ''].map((text) => readPassage(text, language)),
    isTranslated: sources.some((source) => source.language !== language),
    today: input.today ? new Date(input.today) : new Date(),
  };
}

export function isIn(passages: Passage[], term: Term): boolean {
  return passages.some(({ wording }) => support(term, wording) === 1);
}

/** A finding that quotes the line from the first of the terms to the last. */
export function findingAt(kind: Finding['kind'], terms: Term[], { line }: Reading): Finding {
  return { kind, text: line.slice(terms[0]?.start, terms[terms.length - 1]?.end) };
}
