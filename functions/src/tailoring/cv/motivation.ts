import { z } from 'zod';
import type { Brief } from '../brief';
import { vet } from '../checks/vet';
import { readDraft, someLines, type Place, type Verdict } from '../draft';
import { adExcerpt, type AdBudget } from '../material/ad';
import { evidenceOf } from '../material/evidence';
import { overview } from '../material/overview';
import { markOpening } from '../opening';
import { motivationPrompt } from '../prompts/motivation';

const FACT_CHARACTERS = 1_300;
const AD: AdBudget = { requirement: 200, work: 400, employer: 700 };
const MOST_SENTENCES = 4;

export async function writeMotivation(brief: Brief): Promise<Verdict[]> {
  if (!brief.choices.sections.includes('motivation')) return [];
  const advance = brief.follow('motivation');
  const facts = overview(brief, FACT_CHARACTERS);
  const citable = [...facts, ...adExcerpt(brief.ad, facts, AD)];
  const { sentences } = await brief.ask({
    name: 'motivation',
    instructions: motivationPrompt(brief.choices),
    data: evidenceOf(citable),
    reply: z.object({ sentences: someLines }),
  });

  const place: Place = { section: 'motivation', entryId: null, form: 'sentence', citable };
  const drafts = sentences.slice(0, MOST_SENTENCES).map((sentence) => readDraft(sentence, place));
  return vet(markOpening(drafts, brief), brief, advance);
}
