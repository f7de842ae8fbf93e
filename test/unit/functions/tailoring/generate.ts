import { onTestFinished } from 'vitest';
import { assignmentOf, CASES, type CaseName } from '../../../../dev/model/replays/cases/cases';
import type { Cue } from '../../../../dev/model/script';
import { startModelServer } from '../../../../dev/model/server';
import { createModel } from '../../../../functions/src/model/client';
import type { Assignment } from '../../../../functions/src/tailoring/brief';
import { writeDocument } from '../../../../functions/src/tailoring/writeDocument';
import { estimatePages } from '../../../../src/domain/pages/estimatePages';
import { THEMES, type DocumentType } from '../../../../src/types/choices';
import type { Language } from '../../../../src/types/common';
import {
  ITEM_SECTIONS,
  type CvContent,
  type DocumentContent,
  type ItemSection,
  type Traced,
} from '../../../../src/types/content';
import type { Progress } from '../../../../src/types/document';
import { modelRequests, scriptModel } from '../../../support/model';

export function example(name: CaseName, type: DocumentType = 'cv'): Assignment {
  return assignmentOf(CASES[name], type);
}

/** The real client, and a stand-in of the test's own that follows the cues and otherwise answers by rule. */
export async function standIn(cues: Cue[]) {
  const server = await startModelServer(0);
  onTestFinished(() => server.close());
  await scriptModel('', cues, server.url);
  return {
    model: createModel({ url: server.url, key: 'key', name: 'name' }),
    requests: () => modelRequests('', server.url),
  };
}

export async function generate<Content extends DocumentContent = CvContent>(
  assignment: Assignment,
  cues: Cue[] = [],
) {
  const { model, requests } = await standIn(cues);
  const progress: Progress[] = [];
  const content = await writeDocument(assignment, {
    model,
    signal: new AbortController().signal,
    onProgress: (stages) => progress.push(stages),
  });
  return { content: content as Content, requests: await requests(), progress };
}

/** All that the document says, without the sources that it keeps. */
export function wordsOf({ sources, ...shown }: DocumentContent): string {
  return JSON.stringify(shown).replaceAll('","detail":"', ' | ');
}

export function tracedIn(content: DocumentContent): Traced[] {
  if (content.type === 'letter') return content.lines;
  const entries = [...content.experience, ...content.education];
  return [
    ...(content.headline ? [content.headline] : []),
    ...content.summary,
    ...content.motivation,
    ...entries.flatMap((entry) => [entry, ...entry.lines]),
    ...Object.keys(ITEM_SECTIONS).flatMap((section) => content[section as ItemSection]),
  ];
}

export function pagesByTheme(content: DocumentContent, language: Language): number[] {
  return THEMES.map((theme) => estimatePages({ content, language, theme }).pages);
}
