import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { assignmentOf } from '../../../../dev/model/replays/cases/cases';
import { longCareer } from '../../../../dev/model/replays/cases/longCareer';
import { POSITIONINGS } from '../../../../src/types/choices';
import { LIMITS } from '../../../../src/types/limits';
import { example, generate, pagesByTheme, tracedIn } from './generate';

describe('a CV', () => {
  it('copies titles, employers, dates and links, newest first, and asks for no translation', async () => {
    const assignment = example('da-same-level');
    const { content, requests } = await generate(assignment);
    expect(content.experience).toMatchObject(
      assignment.profile.experience.map(({ id, role, employer, startDate, endDate }) => ({
        id,
        title: role,
        organisation: employer,
        startDate,
        endDate,
        origin: 'copied',
      })),
    );
    expect(content.links).toMatchObject([{ label: 'Anbefalinger', url: 'https://example.com/jonas-krogh' }]);
    expect(requests.map(({ task }) => task)).not.toContain('translation');
  });

  it('has only the title translated of a job that was typed in the other language', async () => {
    const assignment = example('da-same-level');
    Object.assign(assignment.profile.experience[3], {
      role: 'Shop assistant',
      description: 'I worked at the till and was responsible for cashing up at the end of the day.',
    });
    const { content } = await generate(assignment, [
      { task: 'translation', reply: { h5: 'Butiksassistent' } },
    ]);
    expect(content.experience.map(({ title, origin }) => [title, origin]).slice(2)).toEqual([
      ['Kontorelev', 'copied'],
      ['Butiksassistent', 'written'],
    ]);
  });

  it('is pitched differently for each positioning', async () => {
    const prompts = await Promise.all(
      POSITIONINGS.map(async (positioning) => {
        const assignment = example('en-same-level');
        assignment.choices.positioning = positioning;
        return (await generate(assignment)).requests.find(({ task }) => task === 'summary')?.instructions;
      }),
    );
    expect(uniq(prompts)).toHaveLength(3);
  });

  it('starts all its parts at once, and reports each through its stages', async () => {
    const { progress } = await generate(example('da-to-en-same-field'));
    const all = (stage: string) => ({
      summary: stage,
      motivation: stage,
      experience: stage,
      education: stage,
      skills: stage,
    });
    expect(progress[0]).toEqual(all('writing'));
    expect(uniq(progress.map(({ summary }) => summary))).toEqual(['writing', 'checking', 'done']);
    expect(progress.at(-1)).toEqual(all('done'));
  });

  it('has no motivation, and asks for none, when that is switched off', async () => {
    const assignment = example('en-same-level');
    assignment.choices.sections = ['experience'];
    const { content, requests } = await generate(assignment);
    expect(content).toMatchObject({
      headline: null,
      summary: [],
      motivation: [],
      contact: { fullName: 'Radu Țurcanu', email: '' },
    });
    expect(uniq(requests.map(({ task }) => task))).toEqual(['experience']);
  });

  it('is refused where the enabled sections give nothing to write from', async () => {
    const assignment = example('en-same-level');
    assignment.choices.sections = ['contact', 'motivation', 'interests'];
    await expect(generate(assignment)).rejects.toMatchObject({ reason: 'empty_profile' });
  });

  it('is shortened to two pages in every theme, without losing a job', async () => {
    const assignment = assignmentOf(longCareer(12), 'cv');
    const { content, requests } = await generate(assignment);
    const asked = requests
      .filter(({ task }) => task === 'experience')
      .flatMap(({ data }) => Object.values<number>(JSON.parse(data).mostBullets));

    expect(Math.max(...pagesByTheme(content, 'da'))).toBe(2);
    expect(content.experience).toHaveLength(12);
    expect(content.experience.flatMap(({ lines }) => lines).length).toBeLessThan(
      asked.reduce((a, b) => a + b),
    );
    expect(content.experience[0].lines.length).toBeGreaterThanOrEqual(3);
  });

  it('is written from 30 overfull jobs and the longest ad in small calls, and can be stored', async () => {
    const assignment = assignmentOf(longCareer(30), 'cv');
    for (const job of assignment.profile.experience) {
      job.achievements = Array(LIMITS.achievements).fill('Afstemte bank og lager '.repeat(43));
    }
    const { content, requests } = await generate(assignment);
    const known = content.sources.map(({ id }) => id);

    expect(content.experience).toHaveLength(30);
    expect(requests.length).toBeLessThan(25);
    expect(Math.max(...requests.map(({ data }) => data.length))).toBeLessThan(10_000);
    expect(Buffer.byteLength(JSON.stringify(content))).toBeLessThan(300_000);
    expect(known).toEqual(expect.arrayContaining(tracedIn(content).flatMap(({ sourceIds }) => sourceIds)));
  });
});
