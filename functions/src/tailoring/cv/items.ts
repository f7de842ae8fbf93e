import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { ITEM_SECTION_KEYS } from '../../../../src/domain/profile/facts';
import type { Brief } from '../brief';
import { adExcerpt, type AdBudget } from '../material/ad';
import { bestWithin } from '../material/budget';
import { evidenceOf, type Evidence } from '../material/evidence';
import type { Fact } from '../material/facts';
import { ORDER_PROMPT } from '../prompts/order';

interface OrderData extends Evidence {
  wanted: string[];
}

/** About a page. More of one kind would not be read. */
const CHARACTERS_PER_SECTION = 3_000;
/** Languages, links and interests keep the user's own order. */
const TAILORED_SECTIONS = ['skills', 'certificates', 'projects'];
const AD: AdBudget = { requirement: 700, work: 200, employer: 0 };

export function chooseItems({ facts, relevance }: Brief): Fact[] {
  return ITEM_SECTION_KEYS.flatMap((section) =>
    bestWithin(
      CHARACTERS_PER_SECTION,
      facts.filter((fact) => fact.section === section),
      relevance,
    ),
  );
}

/** The items that answer the ad come first. The model only picks ids, so there is nothing to check. */
export async function orderItems(items: Fact[], brief: Brief): Promise<Fact[]> {
  const candidates = TAILORED_SECTIONS.map((section) => items.filter((item) => item.section === section))
    .filter((list) => list.length > 1)
    .flat();
  if (candidates.length === 0) return items;

  const advance = brief.follow('skills');
  const wanted = adExcerpt(brief.ad, candidates, AD).map((part) => part.text);
  const { first } = await brief.ask({
    name: 'order',
    instructions: ORDER_PROMPT,
    data: { wanted, ...evidenceOf(candidates) } satisfies OrderData,
    reply: z.object({ first: z.array(z.string()) }),
  });
  advance('done');
  return sortBy(items, [({ id }) => (first.includes(id) ? first.indexOf(id) : first.length)]);
}
