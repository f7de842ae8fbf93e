import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readOnDevice, readText } from '../../../../src/domain/cvImport/readOnDevice';

const encodeJson = (value: unknown): Uint8Array => strToU8(JSON.stringify(value));

it.each([
  ['a JSON Resume with 30,000 jobs', encodeJson({ work: Array(30_000).fill({}) })],
  ['a JSON Resume with one very long word', encodeJson({ basics: { summary: 'a'.repeat(300_000) } })],
  [
    'a LinkedIn export with 150,000 rows',
    zipSync({ 'Skills.csv': strToU8(`Name\n${'a\n'.repeat(150_000)}`) }),
  ],
])('refuses %s', (_description, bytes) => {
  expect(() => readOnDevice(bytes)).toThrow(expect.objectContaining({ reason: 'too_much_text' }));
});

it('reads JSON Resume dates month first when another date in the file can only be so', () => {
  const work = [
    { name: 'Søkroen', startDate: '08/01/2017' },
    { name: 'Kringlen', endDate: '07/31/2017' },
  ];
  expect(readText(JSON.stringify({ work })).draft.experience[0]?.startDate).toBe('2017-08');
});

it("returns a JSON Resume's custom section as unplaced text", () => {
  const resume = { basics: {}, speaking: [{ title: 'Surdej', event: 'Madfestival' }] };
  expect(readText(JSON.stringify(resume)).unplaced).toEqual(['speaking: Surdej · Madfestival']);
});
