import { expect, test } from 'vitest';
import { fieldToText } from '../../../../functions/src/import/page/htmlText';

test.each([
  ['R&amp;D&#39;s lab', "R&D's lab"],
  ['S&oslash;by &amp; Co.', 'Søby & Co.'],
  ['<b>Smed</b>\nSøby', 'Smed\nSøby'],
  ['Salary < 30,000 & pension', 'Salary < 30,000 & pension'],
])('the plain-text field %j is decoded as %j', (field, expected) => {
  expect(fieldToText(field)).toBe(expected);
});
