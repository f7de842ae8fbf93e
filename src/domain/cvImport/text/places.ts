import { DANISH_TOWNS } from './danishTowns';
import { DEPARTMENT, ORGANISATION, TITLE } from './vocabulary';
import { alternatives, wordsOf } from './words';

const COUNTRIES = `denmark danmark sweden sverige norway norge finland iceland island greenland grønland færøerne germany tyskland
  france frankrig spain spanien italy italien portugal (?:the_)?netherlands holland belgium belgien switzerland schweiz austria
  østrig poland polen czechia hungary romania greece turkey türkiye ukraine russia ireland irland england scotland wales
  united_kingdom storbritannien u\\.?k united_states u\\.?s\\.?a? canada mexico brazil argentina australia australien new_zealand
  india indien pakistan bangladesh china kina japan (?:s\\._?|south_|republic_of_)?korea taiwan singapore indonesia vietnam
  philippines israel uae egypt nigeria kenya south_africa dk`;
const CITIES = `${DANISH_TOWNS}
  stockholm malmö oslo helsinki london berlin hamburg munich paris amsterdam brussels madrid barcelona rome zurich vienna dublin
  new_york(?:_city)? nyc san_francisco los_angeles seattle boston chicago toronto sydney tokyo`;
const REGIONS = `jylland sjælland fyn (?:midt|nord|sønder)jylland syddanmark hovedstaden california texas florida washington
  massachusetts illinois ontario remote hybrid on-?site online worldwide på_arbejdesstedet fjernarbejde`;
const KNOWN_PLACE = new RegExp(
  `^(?:(?:dk-)?\\d{4,5} )?(?:${alternatives(`${COUNTRIES} ${CITIES} ${REGIONS}`)})\\.?(?: (?:[cknsvøm]|[ns][vø]))?(?: \\d{4,6})?(?: \\(\\p{L}+\\))?$`,
  'iu',
);
const STATE_CODE =
  /^(?:A[BKLRZ]|BC|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|NSW|O[HKNR]|PA|QC|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY])(?: \d{5})?$/;
const AREA = /\p{L} (?:area|region|county|og omegn)$|^\p{L}+området$/iu;
/** Also an employer, so it is a place only between a town and a country. */
const DANISH_REGION = /, region \p{L}+,/iu;
/** "Netto i Skive". After a definite noun the town is part of the name, as in "Universitetet i Oslo". */
const IN_TOWN = /(?<!e[nt]|ne) in? ([^,]{2,30})$/i;
const POSTAL_TOWN = /^(?:dk-)?\d{4} \p{L}[\p{L}. ]{1,25}$/iu;

function namesSomethingElse(text: string): boolean {
  return ORGANISATION.test(text) || TITLE.test(text) || DEPARTMENT.test(text);
}

export function isKnownPlace(text: string): boolean {
  if (KNOWN_PLACE.test(text) || STATE_CODE.test(text)) return true;
  return AREA.test(text) || (POSTAL_TOWN.test(text) && !namesSomethingElse(text));
}

/** Short, and with nothing in it that says it is not a town. */
export function couldBeTown(text: string): boolean {
  return wordsOf(text).length <= 3 && /^[\p{L}.' -]+$/u.test(text) && !namesSomethingElse(text);
}

/** `maybe` where only the end is known: "Hvalsø, Danmark" and "Lego, Danmark" look alike. */
export function placeLikelihood(text: string): 'yes' | 'maybe' | 'no' {
  const pieces = text.replace(DANISH_REGION, ',').split(/, ?| ?\/ ?/);
  if (pieces.every(isKnownPlace)) return STATE_CODE.test(text) ? 'no' : 'yes';
  const last = pieces.at(-1) ?? '';
  if (!isKnownPlace(last)) return 'no';
  const unknown = pieces.filter((piece) => !isKnownPlace(piece));
  if (unknown.length > 2 || !unknown.every(couldBeTown)) return 'no';
  if (DANISH_REGION.test(text)) return 'yes';
  return STATE_CODE.test(pieces[1] ?? '') && wordsOf(pieces[0] ?? '').length <= 2 ? 'yes' : 'maybe';
}

/** Cuts "Nordvind A/S, Hvalsø, Danmark" or "Nordvind A/S, Salgsafdelingen" into the name and the rest. */
export function splitOffPlace(text: string): { name: string; rest: string } {
  const unbracketed = text.replace(/ \(([^()]+)\)$/, (whole, inside: string) =>
    placeLikelihood(inside) === 'no' ? whole : `, ${inside}`,
  );
  const pieces = unbracketed
    .replace(IN_TOWN, (whole, town: string) => (KNOWN_PLACE.test(town) ? `, ${town}` : whole))
    .split(', ');
  const isPlace = (piece: string): boolean =>
    isKnownPlace(piece) || couldBeTown(piece) || (/\d/.test(piece) && !namesSomethingElse(piece));
  // After a department comes its organisation, however much that looks like a town.
  const start = DEPARTMENT.test(pieces[0] ?? '') && pieces[1] && !isKnownPlace(pieces[1]) ? 1 : 0;
  const end = pieces.findIndex((piece, index) => index > start && (isPlace(piece) || DEPARTMENT.test(piece)));
  const name = pieces.splice(start, end < 0 ? pieces.length : end - start).join(', ');
  return { name, rest: pieces.join(', ') };
}
