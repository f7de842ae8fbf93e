import type { CvContent, CvEntry, DocumentContent } from '../../types/content';
import { claimedTerms, companyTest } from '../claims/stance';
import { splitSentences } from '../text/sentences';
import { EVIDENCE_SECTIONS, itemText, readBackground, type EntryText } from './background';
import { matchRequirement, type RequirementMatch } from './match';

/** Prose to the company repeats the ad, so only what it says about the applicant counts. */
function addressedText(lines: string[], company: string): EntryText {
  return {
    section: 'motivation',
    id: null,
    lines,
    ownTerms: ({ terms, language }) =>
      claimedTerms(terms, { language, isCompany: companyTest(company), cites: true }),
  };
}

function historyText(section: 'experience' | 'education', entry: CvEntry): EntryText {
  return { ...entry, section, period: entry, lines: entry.lines.flatMap(({ text }) => splitSentences(text)) };
}

function cvTexts(cv: CvContent): EntryText[] {
  return [
    ...cv.experience.map((entry) => historyText('experience', entry)),
    ...EVIDENCE_SECTIONS.flatMap((section) => cv[section].map((item) => itemText(section, item))),
    ...cv.education.map((entry) => historyText('education', entry)),
    ...[cv.headline, ...cv.summary].map((line): EntryText => ({
      section: 'summary',
      id: null,
      lines: [line?.text ?? ''],
    })),
    addressedText(
      cv.motivation.map(({ text }) => text),
      cv.target.company,
    ),
  ];
}

/** Which requirements a reader of the document, as it now stands, would find answered. */
export function matchDocument(
  requirements: readonly string[],
  content: DocumentContent,
  today: string,
): RequirementMatch[] {
  const background = readBackground(
    content.type === 'cv'
      ? cvTexts(content)
      : content.body
          .split('\n')
          .map((paragraph) => addressedText(splitSentences(paragraph), content.target.company)),
    today,
  );
  return requirements.map((requirement) => matchRequirement(requirement, background, today));
}
