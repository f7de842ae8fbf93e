import { expect, it } from 'vitest';
import { readText } from '../../../../src/domain/cvImport/readOnDevice';

it.each([
  'CPR-nr.\t120385\t0000',
  'Cpr: 120385-\n0000',
  '120385\n-\n0000',
  '120385\t-0000',
  'Personnummer\n12 03 85\n0000',
  '12\t03\t85\t0000',
  '1\t2\t0\t3\t8\t5\t-\t0\t0\t0\t0',
  'CPR-nr.\t120385-0000',
])('removes the CPR number and its label from %j', (text) => {
  expect(readText(`Ida Krogh\n${text}`)).toMatchObject({ text: 'Ida Krogh', unplaced: [] });
});

it('removes a CPR number that wraps beside another cell', () => {
  expect(readText('120385-\tIda Krogh\n0000\tKok').text).toBe('Ida Krogh\nKok');
});

it('removes a CPR number that wraps inside a JSON Resume field', () => {
  const { draft } = readText(JSON.stringify({ basics: { summary: 'Kok 120385-\r\n0000' } }));
  expect(draft.profile.summary).toBe('Kok');
});

it.each(['Født 120385\n8600 Silkeborg', 'Bevis 120385\n2019 - 2021', 'Skills\nCPR\nFirst aid'])(
  'keeps %j, which holds no CPR number',
  (text) => {
    expect(readText(text).text).toBe(text);
  },
);
