import { anyOf, wordSet } from '../text/wordSet';

export const MY = wordSet('my min mit mine');
export const ME = wordSet('me mig');
export const YOU = wordSet('you your yours jer jeres');
export const AUXILIARIES = wordSet('er har kan am have hold can');

/** Wishes, reasons for applying, and things read in the ad. */
export const WISH = anyOf(`would(?! often| usually), will, i'd, i'll, want, wish, hope, hoping, aim to,
  forward to, keen, eager, excite[ds], drawn, draws, drew me, attract(ed|s), appeals?, interest(ed|s),
  motivates, motivated (by|to), inspires, inspired by, impresse[ds], admire[ds]?, curious, (am|i'm) ready,
  willing, glad, (happy|pleased|proud) to(?! have), delighted, thrilled, fascinate[ds], encouraged by,
  enthusiastic about, (see|picture|imagine) myself, se mig selv, begejstre[rt], fascinere[rt], spændt på,
  (to|am|i'm) apply(ing)?, writing to, (read|see|saw|noticed|like|know) (that|how),
  understand (that|the|you|your), (gather|hear|note) (that|you|your), caught my,
  (can|could) (contribute|help|put|add), welcome the, next step,
  (matters?|speaks?|stands? out|stood out) to me, looking (for|to), look for, seeking,
  (?<!had the |got the )(chance|opportunity) to, my (goal|aim|ambition|interest|application),
  i (also |really |particularly )?(share|value|appreciate|believe|respect|like|love) (the|that|how|your|its),
  (have|i've) (long )?(followed(?! up)|noticed|heard), struck by, intrigued, prospect of,
  (deler|værdsætter|beundrer|synes) (jeg|jeres|at|om), sætter (stor )?pris, lide (at i|tanken|jeres),
  lagt mærke til, bemærket, hørt (at|om), vil, ville, gerne, ønsker, håber, glæder, ser( jeg)? frem til,
  søger, ansøger, ansøgning, tiltaler, tiltalt, tiltrækker, tiltrukket, motiverer mig, motiveret (af|for),
  motiveres, interesserer, interesseret, inspirerer mig, imponere[rt], nysgerrig, lyst til, mod på,
  er( jeg)? (klar|parat) til, indstillet på, fange[rt], fangede, (læst|læser|læste|se|forstår) at,
  kan (jeg )?(bidrage|bruge|bringe), næste skridt, (?<!fik |haft |havde )mulighed(en)? for,
  (min|mit) (mål|interesse|ambition|ønske|motivation)`);
export const HAVING_READ = anyOf('(read|seen|heard|learnt|læst|set|hørt) (that|about|how|at|om)');

/** What follows these is to be learnt, not had: "develop my skills in ...". */
export const GROWTH = anyOf('develop, grow, broaden, expand, extend, start, begin, udvikle, udvide, starte');
/** "As a trained nurse, I would ..." claims something before it wishes. */
export const OPENS_DESCRIPTION = wordSet('as with having after being som med efter');
export const OFFERING = anyOf(`bring, bringing, offer, draw on, bidrage med, medbringe, tilbyde, trække på,
  komme med`);
/** The concepts that make "I would bring ..." a claim. */
export const OWN_RECORD = wordSet('experience knowledge expert year');

export const WITHIN_ASIDE = wordSet('and og of af from fra');

export const WORKED_AT = { en: wordSet('at for from and with'), da: wordSet('hos på for fra og i ved') };
export const EMPLOYED_ME = anyOf('(employed|hired|promoted) me, (ansatte|forfremmede) mig');
export const THE_VACANCY = anyOf(`(this|the) (role|position|vacancy|ad|advert|posting), this (job|post),
  the (job|post) (of|as|at|with), stillingen, jobbet, rollen, opslaget, (denne|dette) (stilling|rolle|job)`);
export const FITS = anyOf(`fits?, match(es)?, relevant, suits?, prepared me, useful, needs?, asks?, bring,
  contribute, passer, matcher, svarer til, ruste[rt], gavn, brug for, efterspørger, bidrage, klædt`);

/** "A school that ..." and "because the clinic ..." speak of the employer without its name. */
export const ANY_EMPLOYER = {
  en: anyOf(`(?<=^ )(that|because) the (\\S+ )?(company|firm|business|organisation|school|clinic|hospital|hotel|team|role|job),
  (?<=^ )(join|joining|of|for) an? (\\S+ )?(company|firm|business|organisation|employer|workplace|place) (that|which|where|whose)`),
  da: anyOf(`(?<=^ )(at|fordi) (virksomheden|firmaet|skolen|klinikken|huset|afdelingen|teamet|stillingen|jobbet),
  (?<=^ )e[nt] (\\S+ )?(virksomhed|firma|organisation|arbejdsplads|sted) (der|som|hvor)`),
};

export const DANISH_PRESENT_TENSE = /^(har|er|vil|kan|skal|går|står|gør|får|[a-zæøå]{2,}er)( |$)/;
export const PAST_TENSE =
  /^([a-zæøå]+(ed|ede|te)|was|had|have|ran|led|built|made|took|did|sold|taught|var|har|havde|stod)( |$)/;

/** Danish puts the verb before the subject after a fronted phrase: "Som byens ældste bageri står Holm for ...". */
export const DANISH_INVERTED_VERBS = wordSet('står går gør får viser tilbyder giver ligger spiller virker');
export const NEEDS = anyOf('requires, calls for, will (need|take|require), kræver, stiller( \\S+)? krav');
export const NOUN_PHRASE_OPENING = /^(an?|the|e[nt]|de[nt]|at|.+ing)$/;
export const RELATIVE_PRONOUNS = wordSet('that which who where what der som hvor hvad');
