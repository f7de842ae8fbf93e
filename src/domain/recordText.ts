import { isPlainObject } from 'es-toolkit';

/** The fields that hold or lead to what a user has written, in reading order. */
const WRITTEN_FIELDS =
  `content contact fullName title company role employer organisation degree institution label
  startDate endDate email phone location contactPerson deadline headline summary motivation description achievements
  detail url sourceUrl notes requirements rawText writingSample text body lines experience education skills
  certificates languages projects links interests`.split(/\s+/);

function textsOf(value: unknown): string[] {
  if (typeof value === 'string') return value.trim() ? [value] : [];
  if (Array.isArray(value)) return value.flatMap(textsOf);
  if (!isPlainObject(value)) return [];
  // A letter's lines are its body as first written.
  return WRITTEN_FIELDS.filter((field) => field !== 'lines' || !('body' in value)).flatMap((field) =>
    textsOf(value[field]),
  );
}

/** A record of any collection as plain text, for the user to copy. */
export function recordText(record: object): string {
  return textsOf(record).join('\n');
}
