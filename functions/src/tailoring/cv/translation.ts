import { keyBy, mapValues, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { SectionKey } from '../../../../src/types/choices';
import type { ProgressPart } from '../../../../src/types/document';
import type { Brief } from '../brief';
import { vet } from '../checks/vet';
import { readDraft, type Draft, type Verdict } from '../draft';
import { batches } from '../material/budget';
import { evidenceOf, joinParts } from '../material/evidence';
import { ownParts, type Fact } from '../material/facts';
import { translationPrompt } from '../prompts/translation';

const CHARACTERS_PER_CALL = 600;
const MOST_HEADINGS = 100;

function partOf({ section }: Fact): ProgressPart {
  return section === 'experience' || section === 'education' ? section : 'skills';
}

async function translate(facts: Fact[], brief: Brief): Promise<Verdict[]> {
  const advance = brief.follow(...uniq(facts.map(partOf)));
  const reply = await brief.ask({
    name: 'translation',
    instructions: translationPrompt(brief.choices.language),
    data: evidenceOf(facts.map((fact) => ({ ...fact, parts: ownParts(fact) }))),
    reply: z.object(
      mapValues(
        keyBy(facts, (fact) => fact.id),
        () => z.string(),
      ),
    ),
  });
  const drafts = facts.map((fact): Draft => {
    const { id, section, entryId } = fact;
    const place = { section: section as SectionKey, entryId, form: 'label' as const, citable: [fact] };
    return { ...readDraft(reply[id] ?? '', place), citedIds: [id] };
  });
  return vet(drafts, brief, advance);
}

/** Roles, degrees and items that are not in the document's language, checked like any line. */
export async function translateLabels(items: Fact[], brief: Brief): Promise<Verdict[]> {
  const headings = brief.facts.filter((fact) => fact.kind === 'heading' && fact.entryId !== null);
  const labels = [...headings.slice(0, MOST_HEADINGS), ...items]
    .map((fact) => ({ fact, text: joinParts(ownParts(fact)) }))
    .filter(({ fact, text }) => fact.foreign && text !== '' && !brief.isPrivate(text));
  const calls = batches(labels, CHARACTERS_PER_CALL, ({ text }) => text.length);
  return (
    await Promise.all(
      calls.map((call) =>
        translate(
          call.map(({ fact }) => fact),
          brief,
        ),
      ),
    )
  ).flat();
}
