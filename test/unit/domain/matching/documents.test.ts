import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleCv, sampleLetter } from '../../../../dev/printer/sampleDocuments';
import { markAdWording } from '../../../../src/domain/matching/adWording';
import { matchDocument } from '../../../../src/domain/matching/documentMatch';
import { relevanceTo } from '../../../../src/domain/matching/relevance';
import type { DocumentContent } from '../../../../src/types/content';
import { TODAY } from './applicant';

const statuses = (requirements: string[], content: DocumentContent) =>
  matchDocument(requirements, content, TODAY).map(({ status }) => status);

test('a CV answers only with what is on its pages', () => {
  const requirements = ['Fluent English', '3 years in customer success'];
  expect(statuses(requirements, sampleCv('en'))).toEqual(['met', 'met']);
  expect(statuses(requirements, { ...sampleCv('en'), languages: [] })).toEqual(['missing', 'met']);
});

test('a letter does not answer a requirement by repeating it or wishing for it', () => {
  const body = 'Your team runs Salesforce. I would like to learn Jira.\n\nI have used HubSpot daily.';
  expect(statuses(['Salesforce', 'Jira', 'HubSpot'], { ...sampleLetter('en'), body })).toEqual([
    'missing',
    'missing',
    'met',
  ]);
});

test('what the ad asks for ranks above what it only mentions, across languages', () => {
  const relevance = relevanceTo({
    title: 'Bookkeeper',
    rawText: 'We make windows. You run the payroll.',
    requirements: ['Payroll experience'],
  });
  expect(relevance('Kørte løn')).toBeGreaterThan(relevance('Pudsede vinduer'));
  expect(relevance('Pudsede vinduer')).toBeGreaterThan(0);
  expect(relevance('Sang i kor')).toBe(0);
});

test('the ad’s words are marked in any inflection, and its small words are not', () => {
  const runs = markAdWording(
    'Jeg har afstemt konti i Business Central og bagt kage',
    'Du afstemmer i Business Central, og jeg hjælper',
  );
  expect(runs.filter(({ fromAd }) => fromAd).map(({ text }) => text)).toEqual([
    'afstemt',
    'Business Central',
  ]);
});

test('the runs join up to the text again', () => {
  const text = fc
    .array(fc.oneof(fc.constantFrom('løn', 'SAP', ' ', ', '), fc.string({ unit: 'grapheme', maxLength: 3 })))
    .map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(text, (written) => {
      expect(
        markAdWording(written, 'løn i SAP')
          .map((run) => run.text)
          .join(''),
      ).toBe(written);
    }),
    { seed: 1 },
  );
});
