import { expect, test } from 'vitest';
import { retyped } from '../../../../src/domain/editing/draft';
import {
  entryFields,
  entryValues,
  itemFields,
  recipientValues,
  withRecipient,
  withSender,
} from '../../../../src/domain/editing/forms';
import { LIMITS } from '../../../../src/types/limits';
import { CV, LETTER } from './samples';

test.each(['da', 'en'] as const)('an untouched form changes nothing (%s)', (language) => {
  for (const entry of [...CV.experience, { ...CV.education[0], startDate: '2015-08-17' }]) {
    expect({ ...entry, ...retyped(entry, entryFields(entryValues(entry, language))) }).toEqual(entry);
  }
  expect(withRecipient(recipientValues(LETTER, language), '2027-06-01')(LETTER)).toEqual(LETTER);
});

test.each([
  ['Au', ''],
  ['2020', '2019'],
])('with the dates %j and %j the rest of an entry is still saved', (startDate, endDate) => {
  expect(entryFields({ title: 'Cook', organisation: '', startDate, endDate })).toEqual({
    title: 'Cook',
    organisation: '',
  });
});

test('contact details are saved as typed, but for one that the document cannot hold', () => {
  const typed = { ...CV.contact, email: 'ask me', phone: '1'.repeat(LIMITS.phone + 1) };
  expect(withSender(typed)(CV).contact).toEqual({ ...CV.contact, email: 'ask me' });
});

test('a half-typed date leaves the letter its date', () => {
  const letter = withRecipient({ company: 'Ørsted', contactPerson: '', date: '1 Ma' }, '2027-01-07')(LETTER);
  expect(letter).toMatchObject({ date: LETTER.date, target: { company: 'Ørsted' } });
});

test.each([
  ['example.com/me', 'https://example.com/me'],
  ['on request', 'on request'],
  ['', null],
])('the address %j is kept as %j', (url, kept) => {
  expect(itemFields({ kind: 'link', label: 'Me', detail: '', url })).toEqual({
    label: 'Me',
    detail: null,
    url: kept,
  });
});
