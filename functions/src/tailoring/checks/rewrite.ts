import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Brief } from '../brief';
import { readDraft, showDraft, sourcesOf, type Draft, type Place } from '../draft';
import { evidenceOf, type Evidence } from '../material/evidence';
import { isFromAd, withHeadings } from '../material/facts';
import { rewritePrompt } from '../prompts/rewrite';

export interface RewriteData extends Evidence {
  stopped: Record<string, { form: Place['form']; line: string; faults: string[] }>;
  /** The lines around them, which stay. */
  kept: string[];
}

/** One new wording for each stopped line, unless the model finds nothing true to say in its place. */
export async function rewrite(
  section: Draft[],
  faults: Map<Draft, string[]>,
  brief: Brief,
): Promise<Map<Draft, Draft>> {
  const stopped = [...faults].map(([draft, found]) => ({
    draft,
    found,
    key: `L${section.indexOf(draft) + 1}`,
  }));
  const places = new Set(stopped.map(({ draft }) => draft.place));
  // All facts that the lines may cite, since a true line is often stopped only for citing too little.
  // No more of the ad can make a line true, so only an opening that cites none of it gets it all.
  const citable = stopped.flatMap(({ draft }) => {
    const needsAd = draft.opens && !sourcesOf(draft).some(isFromAd);
    return draft.place.citable.filter(
      (fact) => needsAd || !isFromAd(fact) || draft.citedIds.includes(fact.id),
    );
  });
  const data: RewriteData = {
    ...evidenceOf(withHeadings(citable, [...brief.facts, ...brief.ad])),
    stopped: Object.fromEntries(
      stopped.map(({ draft, found, key }) => [
        key,
        { form: draft.place.form, line: showDraft(draft), faults: found },
      ]),
    ),
    kept: section.filter((draft) => places.has(draft.place) && !faults.has(draft)).map((draft) => draft.text),
  };
  const reply = await brief.ask({
    name: 'rewrite',
    instructions: rewritePrompt(brief.choices),
    data,
    reply: z.object(mapValues(data.stopped, () => z.string().nullable())),
  });

  return new Map(
    stopped.flatMap(({ draft, key }) => {
      const written = reply[key];
      if (!written) return [];
      const { text, citedIds } = readDraft(written, draft.place);
      return [
        [draft, { ...draft, text, citedIds: draft.place.form === 'label' ? draft.citedIds : citedIds }],
      ];
    }),
  );
}
