import { describe, expect, it } from 'vitest';
import { faithfulReplies } from '../../../../dev/model/replays/replies';
import type { Cue } from '../../../../dev/model/script';
import type { Model } from '../../../../functions/src/model/client';
import { writeDocument } from '../../../../functions/src/tailoring/writeDocument';
import { example, generate, standIn, wordsOf } from './generate';

const OWN_WORDS = 'Automated joiners and leavers in PowerShell';
const INVENTED = '[f10] Automated 900 joiners and leavers in PowerShell';

const latestJob = (...bullets: string[]): Cue => ({
  task: 'experience',
  contains: '"h2":',
  reply: { h2: bullets },
});
const rewrite = (line: string | null): Cue => ({ task: 'rewrite', reply: { L1: line } });
const stop = (contains: string, line = 'L1'): Cue => ({
  task: 'reading',
  contains,
  reply: { stopped: [{ line, why: 'Says more.' }] },
});

async function bulletsAfter(...cues: Cue[]) {
  return (await generate(example('en-same-level'), cues)).content.experience[0].lines;
}

describe('a stopped line', () => {
  it('is rewritten once, knowing what both checks found', async () => {
    const cues = [
      latestJob(INVENTED),
      stop('900'),
      rewrite('[f10] Scripted joiners and leavers in PowerShell'),
    ];
    const { content, requests, progress } = await generate(example('en-same-level'), cues);

    expect(content.experience[0].lines).toMatchObject([
      { text: 'Scripted joiners and leavers in PowerShell', origin: 'mended', sourceIds: ['f10'] },
    ]);
    const rewrites = requests
      .filter(({ task }) => task === 'rewrite')
      .map(({ data }) => JSON.parse(data).stopped.L1.faults);
    expect(rewrites).toEqual([[expect.stringContaining('900'), 'Says more.']]);
    expect(progress.map(({ experience }) => experience)).toContain('mending');
  });

  it.each<[string, Cue[]]>([
    ['the rules stop the rewrite', [latestJob(INVENTED), rewrite(INVENTED.replace('900', '800'))]],
    [
      'the reading stops the rewrite',
      [latestJob(INVENTED), rewrite(`[f10] ${OWN_WORDS}, happily`), stop('happily')],
    ],
    ['the model gives it up', [latestJob(INVENTED), rewrite(null)]],
    [
      'it comes back unchanged',
      [
        latestJob(`[f10] ${OWN_WORDS}, happily`),
        { ...stop('happily'), times: 1 },
        rewrite(`[f10] ${OWN_WORDS}, happily`),
      ],
    ],
    ['it cites an unknown id', [latestJob(`[f10 f999] ${OWN_WORDS}`)]],
    ['it cites another job', [latestJob(`[f10 f17] ${OWN_WORDS} and wrote knowledge base articles`)]],
    ['it cites the ad', [latestJob(`[f10 a17] ${OWN_WORDS}`)]],
    ['it has a placeholder', [latestJob(`[f10] ${OWN_WORDS} for [removed]`)]],
  ])('gives way to the user’s own words when %s', async (_when, cues) => {
    expect(await bulletsAfter(...cues)).toMatchObject([
      { text: OWN_WORDS, origin: 'own_words', sourceIds: ['f10'] },
    ]);
  });

  it('is left out where another line already says its own words', async () => {
    expect(await bulletsAfter(latestJob(INVENTED, `[f10] ${OWN_WORDS}`))).toMatchObject([
      { origin: 'copied' },
    ]);
  });

  it('is left out, and noted, where the own words are in another language', async () => {
    const { content } = await generate(example('da-to-en-same-field'), [
      latestJob('[f5] Handle 5,000 supplier invoices a month'),
    ]);
    expect(content.experience[0].lines).toEqual([]);
    expect(content.omissions).toEqual([
      { section: 'experience', entryId: content.experience[0].id, sourceIds: ['f5'] },
    ]);
  });

  it('takes along a sentence that would otherwise read as being about another job', async () => {
    const sentences = [
      '[h2] I am a bookkeeper at Fynsk Emballage.',
      '[h3] I spent 19 years at Munkebo Maskinfabrik.',
      '[f15] I introduced electronic approval of invoices.',
      '[f26] My English is fluent.',
    ];
    const reply = { headline: '[h1] Bookkeeper', sentences };
    const { content } = await generate(example('da-to-en-same-field'), [{ task: 'summary', reply }]);
    expect(content.summary.map(({ text }) => text)).toEqual([
      'I am a bookkeeper at Fynsk Emballage.',
      'My English is fluent.',
    ]);
    expect(content.omissions.map(({ sourceIds }) => sourceIds)).toEqual([['h3'], ['f15']]);
  });

  it('has own words stand in for a sentence that leaned on it', async () => {
    const sentences = [
      '[h4] I spent 19 years at Northgrid Services.',
      '[f17] There I wrote knowledge base articles.',
    ];
    const reply = { headline: '[h1] Systems Administrator', sentences };
    const { content } = await generate(example('en-same-level'), [{ task: 'summary', reply }]);
    expect(content.summary).toMatchObject([{ sourceIds: ['f17'], origin: 'own_words' }]);
  });

  it('may not put one job’s work at another employer by citing both', async () => {
    const moved = '[h2 f17] At Airedale Housing Trust I wrote knowledge base articles.';
    const reply = { headline: '[h1] Systems Administrator', sentences: [moved] };
    const { content } = await generate(example('en-same-level'), [{ task: 'summary', reply }]);
    expect(content.summary).toMatchObject([
      {
        text: 'Wrote knowledge base articles (Service Desk Analyst, Northgrid Services Ltd).',
        origin: 'own_words',
      },
    ]);
  });

  it('keeps the user’s own title, and leaves out an item, where a translation fails', async () => {
    const raised = JSON.stringify(faithfulReplies('da-to-en-same-field'))
      .replace('Accounts assistant', 'Finance director')
      .replace('German | a little', 'German');
    const { content } = await generate(example('da-to-en-same-field'), [
      stop('Finance director', 'L2'),
      ...JSON.parse(raised),
    ]);
    expect(content.experience[1]).toMatchObject({ title: 'Regnskabsassistent', origin: 'own_words' });
    expect(content.languages.map(({ label }) => label)).toEqual(['Danish', 'English']);
    expect(content.omissions).toContainEqual(expect.objectContaining({ section: 'languages' }));
  });
});

describe('an untidy reply', () => {
  it('is read with its ids anywhere, and without its markup', async () => {
    expect(
      await bulletsAfter(latestJob('- Automated joiners and leavers in **PowerShell** [f10, h2]')),
    ).toMatchObject([{ text: OWN_WORDS, origin: 'copied' }]);
  });

  it('does not leave a job that it passed over without a line', async () => {
    expect(await bulletsAfter(latestJob())).toMatchObject([{ origin: 'own_words' }]);
  });

  it('does not get the same line in twice', async () => {
    expect(await bulletsAfter(latestJob(`[f10] ${OWN_WORDS}`, `[f10] ${OWN_WORDS}`))).toHaveLength(1);
  });

  it('loses no item by naming an unknown one', async () => {
    const { content } = await generate(example('en-same-level'), [
      { task: 'order', reply: { first: ['f999', 'f22'] } },
    ]);
    expect(content.skills.map(({ label }) => label)).toEqual([
      'Intune',
      'Linux',
      'VMware',
      'Veeam',
      'PowerShell',
      'Networking',
    ]);
    expect(wordsOf(content)).not.toContain('f999');
  });
});

describe('a generation', () => {
  it('fails once over a third of its lines have failed', async () => {
    const assignment = example('en-same-level');
    assignment.profile.experience.length = 1;
    assignment.choices.sections = ['summary', 'experience'];
    const summary = {
      task: 'summary',
      reply: { headline: '[h1] Systems Administrator', sentences: ['[f6] Third-line support.'] },
    };
    await expect(generate(assignment, [summary, latestJob(INVENTED)])).resolves.toMatchObject({
      content: { type: 'cv' },
    });
    await expect(
      generate(assignment, [summary, latestJob(INVENTED, '[f7] On call 52 weeks a year')]),
    ).rejects.toMatchObject({ reason: 'unfaithful' });
  });

  it('fails rather than go without its second reading', async () => {
    await expect(generate(example('en-same-level'), [stop('', 'L99')])).rejects.toMatchObject({
      reason: 'reply_invalid',
    });
  });

  it('ends its other calls when one fails for good', async () => {
    const { model } = await standIn([{ task: 'summary', refusal: 'No.' }, { stall: 'body' }]);
    const calls: Promise<unknown>[] = [];
    const watched: Model = {
      ask(question, signal) {
        const call = model.ask(question, signal);
        calls.push(call.catch((error) => error.reason));
        return call;
      },
    };
    const writing = writeDocument(example('en-same-level'), {
      model: watched,
      signal: new AbortController().signal,
    });
    await expect(writing).rejects.toMatchObject({ reason: 'model_refused' });
    expect(new Set(await Promise.all(calls))).toEqual(new Set(['model_refused', 'timeout']));
  });

  it('ends as a timeout when its signal aborts during a stall', async () => {
    const { model, requests } = await standIn([{ stall: 'headers' }]);
    const deadline = new AbortController();
    const failure = writeDocument(example('en-same-level', 'letter'), {
      model,
      signal: deadline.signal,
    }).catch((error) => error);
    await expect.poll(requests, { timeout: 20_000 }).toHaveLength(1);
    deadline.abort();
    expect(await failure).toMatchObject({ reason: 'timeout' });
  });
});
