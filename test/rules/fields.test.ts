import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { SECTION_KEYS } from '../../src/types/choices';
import { RECORD_SCHEMAS, type EditableCollection } from '../../src/types/collections';
import { LIMITS } from '../../src/types/limits';
import { RULES, rulesProject } from './environment';

const newAccount = rulesProject('fields');

const { ledger, importLog, ...EDITABLE } = RECORD_SCHEMAS;
/** An order leaves these empty. access.test.ts has the rules for them. */
const SET_LATER = ['state', 'failure', 'pdfKey'];

function fieldsOf(name: EditableCollection) {
  return Object.entries<z.ZodType>(EDITABLE[name].shape).map(([field, schema]) => {
    const isOptional = schema instanceof z.ZodOptional;
    return { field, isOptional, schema: isOptional ? (schema.unwrap() as z.ZodNullable).unwrap() : schema };
  });
}

/** The longest text that the schema takes, in the characters that take the most room. */
function longestText(field: string, limit: number): string {
  if (field === 'photo') return 'data:image/jpeg;base64,'.padEnd(limit, 'A');
  return (field === 'textHash' ? 'a' : '😀').repeat(limit);
}

/** Saves variants of the collection's sample, each later than the last. */
async function saver(name: EditableCollection) {
  const { samples, owner } = await newAccount();
  let version = 100;
  return (changes: object, without?: string) => {
    const id = name === 'documents' ? `order-${version}` : samples[name].id;
    const record = Object.entries({ ...samples[name], id, updatedAt: version++, ...changes });
    const kept = Object.fromEntries(record.filter(([field]) => field !== without));
    return owner.save(name, kept as { id: string }, id);
  };
}

describe.concurrent.for(Object.keys(EDITABLE) as EditableCollection[])(
  'the rules and the schema of %s',
  (name) => {
    test('list the same fields', () => {
      const [, listed = ''] = new RegExp(`match /${name}/.*?hasOnly\\(\\[(.*?)\\]`, 's').exec(RULES) ?? [];
      expect(listed.match(/\w+/g)?.sort()).toEqual([...Object.keys(EDITABLE[name].shape), 'syncedAt'].sort());
    });

    test('refuse a role, an unknown field, a wrong type and another owner', async () => {
      const save = await saver(name);
      expect(await save({ roles: ['admin'] })).toBe(false);
      expect(await save({ credits: 100 })).toBe(false);
      for (const { field } of fieldsOf(name)) {
        expect(await save({ [field]: { wrong: 'type' } }), field).toBe(false);
        if (['id', 'userId', 'profileId'].includes(field))
          expect(await save({ [field]: 'other' }), field).toBe(false);
      }
      expect(await save({})).toBe(true);
    });

    test('agree on which fields may be left out', async () => {
      const save = await saver(name);
      // Last field first: a withdrawal of consent, once stored, may not be left out.
      for (const { field, isOptional } of fieldsOf(name).reverse()) {
        expect(await save({}, field), field).toBe(isOptional);
        if (isOptional) expect(await save({ [field]: null }), field).toBe(true);
      }
    });

    test('agree on choices and sizes', async () => {
      const save = await saver(name);
      for (const { field, schema } of fieldsOf(name).filter(({ field }) => !SET_LATER.includes(field))) {
        if (schema instanceof z.ZodEnum) {
          for (const option of schema.options) expect(await save({ [field]: option }), field).toBe(true);
          expect(await save({ [field]: 'other' }), field).toBe(false);
        } else if (schema instanceof z.ZodString && schema.maxLength) {
          const longest = longestText(field, schema.maxLength);
          expect(await save({ [field]: schema.parse(longest) }), field).toBe(true);
          expect(await save({ [field]: `${longest}A` }), field).toBe(false);
        } else if (schema instanceof z.ZodNumber && schema.isInt) {
          expect(await save({ [field]: -1 }), field).toBe(false);
        }
      }
    });
  },
);

describe.concurrent('lists and dates', () => {
  const line = '😀'.repeat(LIMITS.line);

  test.for([
    { name: 'experience', field: 'achievements', limit: LIMITS.achievements, entry: line },
    { name: 'jobs', field: 'requirements', limit: LIMITS.requirements, entry: line },
    { name: 'jobs', field: 'timeline', limit: LIMITS.timeline, entry: { status: 'saved', at: 1 } },
    { name: 'settings', field: 'lastSections', limit: SECTION_KEYS.length, entry: 'skills' },
  ] as const)('$field may be empty or full, and no more', async ({ name, field, limit, entry }) => {
    const save = await saver(name);
    const withEntries = (count: number) => save({ [field]: Array(count).fill(entry) });
    expect([await withEntries(0), await withEntries(limit), await withEntries(limit + 1)]).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('sections are the eleven', async () => {
    const save = await saver('documents');
    expect(await save({ sections: SECTION_KEYS })).toBe(true);
    expect(await save({ sections: ['references'] })).toBe(false);
  });

  test('a date is a year, a month or a day', async () => {
    const save = await saver('education');
    for (const startDate of ['2019', '2019-08', '2019-08-31']) expect(await save({ startDate })).toBe(true);
    for (const startDate of ['2019-13', 'aug. 2019', '2019-08-32'])
      expect(await save({ startDate })).toBe(false);
  });

  test('a photo cannot be an address that a printed page would fetch', async () => {
    expect(await (await saver('profile'))({ photo: 'https://example.com/a.jpg' })).toBe(false);
  });
});
