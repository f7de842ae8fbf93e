import { uniqBy } from 'es-toolkit';
import { Refusal } from '../../../../src/types/refusal';
import type { Brief } from '../brief';
import { isVerbatim, showDraft, sourcesOf, type Draft, type Verdict } from '../draft';
import type { Advance } from '../progress';
import { rewrite } from './rewrite';
import { ruleFaults, UNNAMED_COMPANY } from './ruleFaults';
import { secondReading } from './secondReading';

const MOST_FAILED_SHARE = 1 / 3;

/** A copied sentence is still read, since it takes meaning from those around it. */
function needsReading(draft: Draft): boolean {
  return draft.place.form !== 'bullet' || !isVerbatim(draft) || sourcesOf(draft).some((fact) => fact.foreign);
}

/** Both checks see every line, so that its one rewrite knows all that is wrong with it. */
async function findFaults(drafts: Draft[], brief: Brief): Promise<Map<Draft, string[]>> {
  const objections = await secondReading(drafts.filter(needsReading), brief);
  return new Map(
    drafts.flatMap((draft) => {
      const faults = [...ruleFaults(draft, brief), ...(objections.get(draft) ?? [])];
      return faults.length > 0 ? [[draft, faults]] : [];
    }),
  );
}

/** The rewrites that pass both checks, by the line that each replaces. */
async function mend(
  section: Draft[],
  faults: Map<Draft, string[]>,
  brief: Brief,
): Promise<Map<Draft, Draft>> {
  const rewrites = await rewrite(section, faults, brief);
  const stillFaulty = await findFaults([...rewrites.values()], brief);
  // A stopped line that comes back unchanged does not get a second chance at a kinder reading.
  const isNew = (before: Draft, after: Draft): boolean => showDraft(before) !== showDraft(after);
  return new Map([...rewrites].filter(([before, after]) => isNew(before, after) && !stillFaulty.has(after)));
}

/** Checks a section's lines by rule and by a second reading, and gives each stopped line one rewrite. */
export async function vet(drafts: Draft[], brief: Brief, advance: Advance): Promise<Verdict[]> {
  advance('checking');
  const section = uniqBy(drafts, ({ place, text }) => `${place.form} ${place.entryId} ${text}`);
  const faults = await findFaults(section, brief);
  let mended = new Map<Draft, Draft>();
  if (faults.size > 0) {
    advance('mending');
    mended = await mend(section, faults, brief);
  }
  advance('done');

  return section.map((draft) => {
    if (!faults.has(draft)) return { ...draft, outcome: isVerbatim(draft) ? 'copied' : 'written' };
    const rewritten = mended.get(draft);
    if (rewritten) return { ...rewritten, outcome: 'mended' };
    // A true opening that names the care home and not its council stays: code adds a sentence with the name.
    const isTrue = faults.get(draft)?.every((fault) => fault === UNNAMED_COMPANY);
    return { ...draft, outcome: isTrue ? 'written' : 'failed' };
  });
}

/** The prose is also counted alone, so that a long list of well-translated skills cannot make up for it. */
export function requireFaithful(verdicts: Verdict[]): void {
  for (const lines of [verdicts, verdicts.filter(({ place }) => place.form !== 'label')]) {
    const failed = lines.filter(({ outcome }) => outcome === 'failed');
    if (failed.length > lines.length * MOST_FAILED_SHARE) throw new Refusal('unfaithful');
  }
}
