import { mentions, type Term } from '../text/terms';
import type { Background } from './background';
import { allOf, bestOf, MET, NOT_FOUND, type Verdict } from './verdict';

const CATEGORY = /^([ABCD])[12]?(E)?$|^E$/;
const VEHICLE_CATEGORIES = { lorry: 'C', large: 'C', bus: 'D', trailer: 'E', motorcycle: 'A' };
const CAR = 'B';

export function isAboutDriving(terms: Term[]): boolean {
  const has = (id: string): boolean => terms.some((term) => mentions(term, id));
  if (has('driving licence')) return true;
  const isLicence = terms.some(({ form }) => form === 'licence' || form === 'license');
  return (
    isLicence &&
    !has('forklift') &&
    (has('lorry') || has('bus') || has('car') || terms.some(({ text }) => CATEGORY.test(text)))
  );
}

function categoriesIn(terms: Term[]): string[] {
  const letters = terms.flatMap(({ text }) =>
    CATEGORY.test(text) && text !== 'A' ? text.replace(/\d/, '').split('') : [],
  );
  const vehicles = Object.entries(VEHICLE_CATEGORIES).filter(([id]) =>
    terms.some((term) => mentions(term, id)),
  );
  const isMotorcycle = terms.some(({ text }, at) => text === 'A' && at > 0);
  return [...letters, ...vehicles.map(([, category]) => category), ...(isMotorcycle ? ['A'] : [])];
}

/** Every driving licence is taken to cover a car. */
export function judgeDriving(terms: Term[], { facts }: Background): Verdict {
  const licences = facts.filter((fact) => isAboutDriving(fact.terms));
  const named = categoriesIn(terms);
  const isChoice = terms.some(({ lower }) => lower === 'or' || lower === 'eller');
  const beyondCar = isChoice ? named : named.filter((category) => category !== CAR);
  const verdicts = (beyondCar.length > 0 ? beyondCar : [CAR]).map((category) => {
    const licence = licences.find((fact) => category === CAR || categoriesIn(fact.terms).includes(category));
    return licence ? { score: MET, evidence: [licence.evidence] } : NOT_FOUND;
  });
  if (isChoice) return bestOf(verdicts);
  return verdicts.includes(NOT_FOUND) ? NOT_FOUND : allOf(verdicts);
}
