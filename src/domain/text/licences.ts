import { mentions, type Term } from './terms';

const CATEGORY = /^[BCD][12]?E?$|^E$|^A[12]?$/;
const VEHICLE_CATEGORIES = Object.entries({
  lorry: 'C',
  large: 'C',
  bus: 'D',
  trailer: 'E',
  motorcycle: 'A',
});
const LICENCE = /^licen[cs]e$/;

/** Every driving licence is taken to cover this one. */
export const CAR = 'B';

export function isAboutDriving(terms: Term[]): boolean {
  const has = (id: string): boolean => terms.some((term) => mentions(term, id));
  if (has('driving licence')) return true;
  if (!terms.some(({ form }) => LICENCE.test(form)) || has('forklift')) return false;
  return has('car') || has('driving') || licenceCategories(terms).length > 0;
}

/** The categories of a driving licence, named by letter or by vehicle: "C/E" and "lastbil med hænger" are alike. */
export function licenceCategories(terms: Term[]): string[] {
  const letters = terms.filter(
    ({ text, opensSentence }) => CATEGORY.test(text) && !(text === 'A' && opensSentence),
  );
  const vehicles = VEHICLE_CATEGORIES.filter(([id]) => terms.some((term) => mentions(term, id)));
  return [
    ...letters.flatMap(({ text }) => text.replace(/\d/, '').split('')),
    ...vehicles.map(([, category]) => category),
  ];
}
