import { z } from 'zod';
import type { Brief } from '../brief';
import { showDraft, sourcesOf, type Draft } from '../draft';
import { evidenceOf, type Evidence, type TextsById } from '../material/evidence';
import { withHeadings } from '../material/facts';
import { readingPrompt } from '../prompts/reading';

interface ReadingData extends Evidence {
  lines: TextsById;
}

/** A fresh call sees only the lines and their sources, and gives its objections to each line that it stops. */
export async function secondReading(drafts: Draft[], brief: Brief): Promise<Map<Draft, string[]>> {
  if (drafts.length === 0) return new Map();
  const numbered = drafts.map((draft, index) => ({ draft, key: `L${index + 1}` }));
  const data: ReadingData = {
    ...evidenceOf(withHeadings(drafts.flatMap(sourcesOf), [...brief.facts, ...brief.ad])),
    lines: Object.fromEntries(numbered.map(({ draft, key }) => [key, showDraft(draft)])),
  };
  const { stopped } = await brief.ask({
    name: 'reading',
    instructions: readingPrompt(brief.choices.language),
    data,
    reply: z.object({
      stopped: z.array(z.object({ line: z.enum(Object.keys(data.lines)), why: z.string() })),
    }),
  });
  return new Map(
    numbered.map(({ draft, key }) => [
      draft,
      stopped.filter(({ line }) => line === key).map(({ why }) => why),
    ]),
  );
}
