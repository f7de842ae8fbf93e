import { expect, test } from 'vitest';
import { createProfileFromDraft } from '../../../../dev/logins/createProfileFromDraft';
import { SAMPLE_PROFILES } from '../../../../dev/logins/profiles';
import {
  contactForm,
  experienceForm,
  experienceValues,
  itemForm,
} from '../../../../src/domain/profile/forms';
import { adviceFor } from '../../../../src/domain/profile/guidance';

const job = { role: 'Kok', employer: 'Kroen', startDate: '', endDate: '', description: '', achievements: '' };
const errors = (result) => result.error?.issues.map(({ path, message }) => `${path}: ${message}`);

test('a start after the end is refused, at the precision that both have', () => {
  expect(errors(experienceForm.safeParse({ ...job, startDate: 'maj 2020', endDate: '04/2020' }))).toEqual([
    'endDate: dateOrder',
  ]);
  expect(experienceForm.parse({ ...job, startDate: 'maj 2020', endDate: '2020' })).toMatchObject({
    startDate: '2020-05',
    endDate: '2020',
  });
  expect(experienceForm.parse({ ...job, startDate: '2020', endDate: 'Nu' }).endDate).toBeNull();
});

test('pasted achievements lose their bullets and empty lines, but not a minus sign', () => {
  const { achievements } = experienceForm.parse({
    ...job,
    achievements: '• Ny menu\r\n\r\n- Oplærte elever\n-12 % madspild',
  });
  expect(achievements).toEqual(['Ny menu', 'Oplærte elever', '-12 % madspild']);
});

test("saving a companion app's entry unchanged keeps its days", () => {
  const entry = { ...job, startDate: '2019-08-15', endDate: '2021', achievements: ['Ny menu'] };
  expect(experienceForm.parse(experienceValues(entry, 'da'))).toEqual(entry);
});

test.each([
  ['søren@blåbær.example', undefined],
  ['', undefined],
  ['søren@', ['email: email']],
  ['a b@example.com', ['email: email']],
])('the address "%s" gives %s', (email, expected) => {
  expect(errors(contactForm.safeParse({ fullName: 'Søren', email, phone: '', location: '' }))).toEqual(
    expected,
  );
});

test('a link needs a web address, and gets its scheme', () => {
  const link = { kind: 'link', label: 'Blog', detail: '' };
  expect(itemForm.parse({ ...link, url: ' example.com/mig ' }).url).toBe('https://example.com/mig');
  expect(errors(itemForm.safeParse({ ...link, url: 'javascript:alert(1)' }))).toEqual(['url: url']);
  expect(errors(itemForm.safeParse({ ...link, url: '' }))).toEqual(['url: required']);
});

test('guidance names the recent job that has no achievements', () => {
  const draft = structuredClone(SAMPLE_PROFILES.en);
  draft.experience[0].achievements = [];
  const [first] = adviceFor(createProfileFromDraft(draft, 'uid', () => 'id', 1));
  expect(first).toMatchObject({ topic: 'achievements', entry: { employer: 'Rotaly ApS' } });
});
