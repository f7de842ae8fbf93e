import { REDACTED } from '../../../../src/domain/privacy/redact';

const PLACEHOLDER =
  /\[[^[\]]{1,60}\]|\{[^{}]{1,60}\}|<\p{L}[^<>]{0,60}>|\bX{2,}\b|_{3,}|\b(?:lorem ipsum|company name|your name|firmanavn|virksomhedsnavn|dit navn)\b/giu;

const STOCK_PHRASES = [
  'med stor (?:interesse|begejstring|entusiasme)',
  'bolde i luften',
  'dynamisk og fleksibel',
  'fleksibel og dynamisk',
  'brænder (?:jeg )?(?:virkelig )?for',
  'passioneret',
  'passion for',
  '(?:søger|ansøger) (?:jeg )?hermed',
  'hermed (?:søger|ansøger|min ansøgning)',
  'den (?:helt )?(?:perfekte|ideelle|rette) kandidat',
  'perfekte? match',
  'tænker? ud af boksen',
  '(?:fangede|vakte) (?:straks )?min (?:interesse|opmærksomhed)',
  'passionate about',
  'with great (?:interest|enthusiasm)',
  '(?:writing|excited|thrilled|delighted) to (?:apply|express|submit)',
  '(?:perfect|ideal) (?:fit|match|candidate)',
  'proven track record',
  'hit the ground running',
  'outside (?:of )?the box',
  'results-(?:driven|oriented)',
  'dynamic and flexible',
  'team player',
  'self-starter',
  'wealth of experience',
  'unique blend',
  '(?:aligns?|resonates?) (?:perfectly|deeply|strongly)',
  'caught my (?:eye|attention)',
];
const STOCK_PHRASE = new RegExp(String.raw`(?<!\p{L})(?:${STOCK_PHRASES.join('|')})`, 'giu');

/** Gaps left to fill in. Brackets that the user or the ad wrote, and that `known` therefore holds, are none. */
export function placeholdersIn(text: string, known: string): string[] {
  return (text.match(PLACEHOLDER) ?? []).filter((found) => found === REDACTED || !known.includes(found));
}

/** Phrases that recruiters have tired of, in either language. */
export function stockPhrasesIn(text: string): string[] {
  return text.match(STOCK_PHRASE) ?? [];
}
