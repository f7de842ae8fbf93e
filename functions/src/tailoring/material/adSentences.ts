import { leadsOn, toBlocks } from '../../../../src/domain/postings/blocks';
import { isAside } from '../../../../src/domain/postings/cues';
import { announcedTopic } from '../../../../src/domain/postings/headings';
import { toLines } from '../../../../src/domain/postings/lines';
import { containing } from '../../../../src/domain/postings/phrases';
import { redact } from '../../../../src/domain/privacy/redact';
import { countWords, endsSentence, shortSentences } from '../../../../src/domain/text/sentences';

export interface AdSentence {
  text: string;
  /** `practical` is headings, how to apply and on what terms: nothing to write from. */
  role: 'task' | 'prose' | 'offer' | 'practical';
}

const TERMS = containing(`closing date, (?:yderligere|further) (?:information~|oplysning~), straffeattest~,
  børneattest~, (?:første|anden) samtale, (?:are|be) interviewing, personligheds-?test~, røgfri`);
/** The ad's reader sets these aside with the perks, but they say what the job is. */
const ABOUT_THE_POST = containing(`del af, part of, join~, (?:opportunit~|chance) to, ansvar~, rolle`);
const OFFERS = containing('tilbyder?, offers?, får du, du får, in it for you');
const PERKS =
  containing(`~løn, ~lønsordning, pension~, ~forsikring, frokost~, ~ferie~, ~rabat~, bonus~, salary, pay,
  insurance, lunch, holidays?, days of, discounts?, benefits, perks, ~goder, fordele`);
const MOST_WORDS_IN_LABEL = 6;

/** A name, an address or a field such as "Arbejdstid: Fuldtid". */
function isLabel(text: string): boolean {
  return !endsSentence(text) && text.split(': ').every((side) => countWords(side) <= MOST_WORDS_IN_LABEL);
}

function isPractical(text: string): boolean {
  return TERMS.test(text) || (isAside(text) && !ABOUT_THE_POST.test(text)) || redact(text) !== text;
}

/** All of an ad's sentences without their markup. A list is what the line above it announces. */
export function adSentences(rawText: string): AdSentence[] {
  let above = '';
  return toBlocks(toLines(rawText)).flatMap((block) => {
    const isList = block.kind === 'list';
    const sentences = (isList ? block.items : [block.text]).flatMap(shortSentences);
    const announced = isList ? announcedTopic(above) : null;
    const areOffers = announced === 'other' && OFFERS.test(above);
    const areTerms = announced === 'other' && !areOffers && (PERKS.test(above) || isAside(above));
    const areItems = isList && (block.bulleted || announced === 'wanted' || leadsOn(above));
    above = sentences.at(-1) ?? '';

    return sentences.map((text): AdSentence => {
      if (announced === 'tasks') return { text, role: 'task' };
      const isHeading = block.kind === 'heading' && countWords(text) <= MOST_WORDS_IN_LABEL;
      if (areTerms || isHeading || (!areItems && isLabel(text)) || isPractical(text))
        return { text, role: 'practical' };
      if (areOffers) return { text, role: PERKS.test(text) ? 'practical' : 'offer' };
      return { text, role: areItems && announced !== 'other' ? 'task' : 'prose' };
    });
  });
}
