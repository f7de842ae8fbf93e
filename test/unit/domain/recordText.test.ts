import { expect, test } from 'vitest';
import { sampleCv } from '../../../dev/printer/sampleDocuments';
import { recordText } from '../../../src/domain/recordText';
import { job, letter, letterContent } from '../../support/syncRecords';

test("a job's text has what the user wrote, and no ids", () => {
  expect(recordText(job('a', { notes: 'Ring mandag' }))).toBe(
    'Sygeplejerske\nRavnsø Sygehus\nRing mandag\nThe ad of a',
  );
});

test("a letter's text is its edited body, not the lines as first written", () => {
  const lines = [{ id: '1', text: 'Først', sourceIds: [], origin: 'written' as const }];
  const content = { ...letterContent('Rettet'), lines };
  expect(recordText(letter('l', 'a', { content }))).toBe('Mette Sø\nAnsøgning\nRettet');
});

test("a CV's text has every line and item", () => {
  const content = sampleCv('da');
  const text = recordText({ content });
  for (const line of [...content.summary, ...content.experience.flatMap(({ lines }) => lines)])
    expect(text).toContain(line.text);
  for (const { label } of content.skills) expect(text).toContain(label);
});
