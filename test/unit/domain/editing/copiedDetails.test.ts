import { describe, expect, test } from 'vitest';
import {
  copyDetails,
  findOutdatedDetails,
  overrideDetails,
  updateDetails,
} from '../../../../src/domain/editing/copiedDetails';
import { SECTION_KEYS } from '../../../../src/types/choices';
import { CV, LETTER } from './samples';

describe('findOutdatedDetails', () => {
  test('returns nothing when the profile and the job are unchanged', () => {
    expect(findOutdatedDetails(CV, copyDetails(CV.contact, CV.target, SECTION_KEYS))).toEqual({});
  });

  test('returns the changed values', () => {
    const current = copyDetails(
      { ...CV.contact, phone: '123' },
      { ...CV.target, title: 'Chef' },
      SECTION_KEYS,
    );

    expect(findOutdatedDetails(CV, current)).toEqual({ phone: '123', title: 'Chef' });
  });

  test('skips a value that was overridden in the Editor', () => {
    const edited = overrideDetails({ ...CV.contact, phone: 'on request' })(CV);
    const current = copyDetails({ ...CV.contact, email: 'new@example.com' }, CV.target, SECTION_KEYS);

    expect(findOutdatedDetails(edited, current)).toEqual({ email: 'new@example.com' });
  });

  test('skips contact details when the contact section is switched off', () => {
    const cv = { ...CV, ...copyDetails(CV.contact, CV.target, ['experience']) };
    const current = copyDetails({ ...CV.contact, phone: '123' }, CV.target, ['experience']);

    expect(findOutdatedDetails(cv, current)).toEqual({});
  });

  test('reports contactPerson for a letter only', () => {
    const current = copyDetails(CV.contact, { ...CV.target, contactPerson: 'Ida Holm' }, SECTION_KEYS);

    expect(findOutdatedDetails(CV, current)).toEqual({});
    expect(findOutdatedDetails(LETTER, current)).toEqual({ contactPerson: 'Ida Holm' });
  });
});

describe('updateDetails', () => {
  test('updates the greeting when contactPerson changes', () => {
    const { body } = updateDetails({ contactPerson: 'Ida Holm' }, 'en')(LETTER);

    expect(body).toBe(LETTER.body.replace('Dear Hiring Manager,', 'Dear Ida Holm,'));
  });

  test('updates the signature when fullName changes', () => {
    const { body } = updateDetails({ fullName: 'Tom Berg' }, 'en')(LETTER);

    expect(body.split('\n').at(-1)).toBe('Tom Berg');
  });

  test('updates a signature that is followed by an enclosure line', () => {
    const letter = { ...LETTER, body: `${LETTER.body}\nEnclosed: CV` };

    expect(updateDetails({ fullName: 'Tom Berg' }, 'en')(letter).body).toMatch(/Tom Berg\nEnclosed: CV$/);
  });

  test('keeps a greeting that the user has rewritten', () => {
    const letter = { ...LETTER, body: 'Hello all,\n\nText.' };

    expect(updateDetails({ contactPerson: 'Ida Holm' }, 'en')(letter).body).toBe(letter.body);
  });
});
