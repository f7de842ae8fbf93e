/** Stands where something was taken out, so that a reader does not join the words on either side. */
export const REDACTED = '[removed]';

/** With the same separator twice, or "2011-09-2015" would be the 20th of November. */
const BIRTH_DATE = /(?:0[1-9]|[12]\d|3[01])([./ -]?)(?:0[1-9]|1[0-2])\1\d\d/.source;
/** The source of a pattern for DDMMYY, the first six digits of a CPR number. */
export const CPR_DATE = /(?:0[1-9]|[12]\d|3[01])(?:0[1-9]|1[0-2])\d\d/.source;
const DASH = String.raw`\s?[-‐‑–—]\s?`;
const CPR_SHAPES = [
  String.raw`\d{6}${DASH}\d{4}`,
  String.raw`${BIRTH_DATE}[-‐‑–—]\d{4}`,
  String.raw`${CPR_DATE}(?:[./]|\s{0,3}(?:[-‐‑–—]\s{0,3})?)\d{4}`,
];
const CPR_NUMBER = new RegExp(String.raw`(?<!\d)(?:${CPR_SHAPES.join('|')})(?!\d)`, 'g');
const LABELLED_CPR_NUMBER = /(\b(?:cpr|personn)[\p{L}.:\s-]{0,14})\d[\d ./–-]{8,16}\d/giu;

const EMAIL_ADDRESS =
  /(?<![\p{L}\d._%+-])[\p{L}\d._%+-]{1,64}(?:(?:@| ?[[(](?:at|a|snabel-a)[\])] ?| snabel-a )[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){0,6}\.|(?: at | ?[[(]at[\])] ?)[\p{L}\d-]{1,63} [[(]?dot[\])]? )\p{L}{2,24}/gu;

const YEAR = String.raw`(?:19|20)\d\d`;
/** "+1.200.000.000" and "+120 (2019-2022)". */
const GROWTH = String.raw`\+\d{1,3}(?:(?:\.\d{3}){1,3}\.000(?!\d)| \(${YEAR}-${YEAR}\))`;
const PHONE_SHAPES = [
  // With a country code: +45 12 34 56 78, (+45) 12345678, 0044 (0)20 7946 0000.
  String.raw`(?!${GROWTH})\(?(?:\+|00)[1-9](?:[\s().-]{0,2}\d){8,14}`,
  // Danish: 12 34 56 78, 12345678, 1234 5678 (but not two years), 12 345 678 being an amount.
  String.raw`\d\d(?:\s\d\d){3}|\d\d(?:\.\d\d){3}|\d\d(?:-\d\d){3}|\d{8}|(?!${YEAR} ${YEAR})\d{4} \d{4}`,
  // British and North American: 07700 900123, 020 7946 0000, (555) 010-4477.
  String.raw`\(?0\d{2,4}\)? ?\d{3,4} ?\d{3,4}|(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}`,
];
const CURRENCY = 'kr|dkk|sek|nok|eur|usd|gbp|chf';
const UNIT = String.raw`,-|\s?(?:${CURRENCY}|kroner|euros?|dollars|pounds|stk|enheder|units|om året|årligt|a year|per year)\b`;
const PHONE_NUMBER = new RegExp(
  String.raw`(?=[\d(+])(?<![\w€$£]|\d[.,]|\b(?:iso|iec|${CURRENCY}|kr\.|(?:omsætning|budget|revenue|turnover)(?: på| of)?) )(?:${PHONE_SHAPES.join('|')})(?!\d|${UNIT})`,
  'gi',
);
const LABELLED_PHONE_NUMBER =
  /(\b(?:tlf|tel|telefon|telephone|phone|mobil|mobile|mob|cell|whatsapp|sms|(?:ring|kontakt|kontaktes|træffes)(?: til)?(?: mig)? på|(?:call|reach)(?: me)? (?:on|at))(?:nummer|\.? ?nr| number)?(?:\.?:|\.)? ?)(?!(?:19|20)\d\d ?- ?(?:19|20)\d\d)\+?\d(?:[ ().-]{0,2}\d){7,14}/gi;

/** Takes out anything shaped like a Danish civil registration number. */
export function redactCpr(text: string, mark: string = REDACTED): string {
  return text.replace(CPR_NUMBER, mark).replace(LABELLED_CPR_NUMBER, `$1${mark}`);
}

/** Takes out CPR numbers, e-mail addresses and phone numbers. Years, periods and amounts stay. */
export function redact(text: string, mark: string = REDACTED): string {
  return redactCpr(text.replace(EMAIL_ADDRESS, mark), mark)
    .replace(PHONE_NUMBER, mark)
    .replace(LABELLED_PHONE_NUMBER, `$1${mark}`);
}
