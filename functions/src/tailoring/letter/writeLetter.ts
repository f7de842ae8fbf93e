import { z } from 'zod';
import { shortSentences } from '../../../../src/domain/text/sentences';
import type { LetterContent } from '../../../../src/types/content';
import type { Brief } from '../brief';
import { requireFaithful, vet } from '../checks/vet';
import { readDraft, someLines, type Place } from '../draft';
import { adExcerpt, type AdBudget } from '../material/ad';
import { bestWithin } from '../material/budget';
import { evidenceOf, type Evidence } from '../material/evidence';
import { overview } from '../material/overview';
import { markOpening } from '../opening';
import { letterPrompt } from '../prompts/letter';
import { assembleLetter } from './assemble';

interface LetterData extends Evidence {
  /** The writing sample. It has no id, so nothing can cite it and the checks stop what is taken from it. */
  voice?: string;
}

const FACT_CHARACTERS = 2_800;
const VOICE_CHARACTERS = 800;
const AD: AdBudget = { requirement: 800, work: 800, employer: 1_100 };
const MOST_SENTENCES_IN_PARAGRAPH = 6;

/** Code adds these, but a model may write them out of habit. */
const COURTESY =
  /^(dear|kære|(kind|best|warm) regards|(yours )?(sincerely|faithfully)|(med )?venlig hilsen)\b[^.]{0,40}\.?$/i;

const replySchema = z.object({
  headline: z.string(),
  opening: someLines,
  match: someLines,
  contribution: z.array(z.string()),
  colleague: z.array(z.string()),
  close: someLines,
});

function voiceOf(sample: string): string | undefined {
  const sentences = shortSentences(sample).map((text) => ({ text }));
  const start = bestWithin(VOICE_CHARACTERS, sentences, (_sentence, index) => -index);
  return start.map(({ text }) => text).join(' ') || undefined;
}

/** One call writes the whole letter, so that it reads as one line of thought. */
export async function writeLetter(brief: Brief): Promise<LetterContent> {
  const advance = brief.follow('letter');
  const facts = overview(brief, FACT_CHARACTERS);
  const citable = [...facts, ...adExcerpt(brief.ad, facts, AD)];
  const { headline, opening, match, contribution, colleague, close } = await brief.ask({
    name: 'letter',
    instructions: letterPrompt(brief.choices),
    data: {
      ...evidenceOf(citable),
      voice: voiceOf(brief.profile.profile.writingSample ?? ''),
    } satisfies LetterData,
    reply: replySchema,
  });

  const placeFor = (form: Place['form']): Place => ({ section: 'letter', entryId: null, form, citable });
  const sentences = [opening, match, contribution, colleague, close].flatMap((paragraph) => {
    const place = placeFor('sentence');
    const drafts = paragraph
      .slice(0, MOST_SENTENCES_IN_PARAGRAPH)
      .map((sentence) => readDraft(sentence, place))
      .filter(({ text }) => !COURTESY.test(text));
    return paragraph === opening ? markOpening(drafts, brief) : drafts;
  });
  const verdicts = await vet([readDraft(headline, placeFor('headline')), ...sentences], brief, advance);
  requireFaithful(verdicts);
  return assembleLetter(verdicts, brief);
}
