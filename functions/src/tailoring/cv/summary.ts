import { z } from 'zod';
import type { Brief } from '../brief';
import { vet } from '../checks/vet';
import { readDraft, someLines, type Place, type Verdict } from '../draft';
import { adExcerpt, type AdBudget } from '../material/ad';
import { evidenceOf, type Evidence } from '../material/evidence';
import { overview } from '../material/overview';
import { summaryPrompt } from '../prompts/summary';

interface SummaryData extends Evidence {
  /** What the ad asks for. It has no ids, so no line about the applicant can rest on it. */
  wanted: string[];
}

const FACT_CHARACTERS = 1_900;
const AD: AdBudget = { requirement: 700, work: 250, employer: 0 };
const MOST_SENTENCES = 5;

/** The headline under the name, and the profile text. */
export async function writeSummary(brief: Brief): Promise<Verdict[]> {
  if (!brief.choices.sections.includes('summary')) return [];
  const advance = brief.follow('summary');
  const citable = overview(brief, FACT_CHARACTERS);
  const wanted = adExcerpt(brief.ad, citable, AD).map((part) => part.text);
  const { headline, sentences } = await brief.ask({
    name: 'summary',
    instructions: summaryPrompt(brief.choices),
    data: { wanted, ...evidenceOf(citable) } satisfies SummaryData,
    reply: z.object({ headline: z.string(), sentences: someLines }),
  });

  const place: Place = { section: 'summary', entryId: null, form: 'sentence', citable };
  const drafts = [
    readDraft(headline, { ...place, form: 'headline' }),
    ...sentences.slice(0, MOST_SENTENCES).map((sentence) => readDraft(sentence, place)),
  ];
  return vet(drafts, brief, advance);
}
