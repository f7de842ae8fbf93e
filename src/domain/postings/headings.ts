import { anyOf, containing, countWords, endOfLast, exactly, startingWith } from './phrases';

/** What a part of an ad is about. `other` is the company, the offer, the process and the site around the ad. */
export type Topic = 'wanted' | 'tasks' | 'other';

const QUALIFIER = anyOf(`
  din, dine, dit, vores, faglige?, personlige?, ønskede, nødvendige, tekniske, øvrige, formelle, your, our,
  the, key, core, minimum, basic, required, preferred, desired, desirable, essential, additional, technical,
  personal, professional, job, role, candidate, ideal, soft, hard, other, general, formal, qualification,
  (?:must|nice-to)-have, work, language, bonus, mandatory, position, selection, og, and, &`);
const WANTED_NOUN = anyOf(`
  ~kvalifikationer, ~kompetencer, ~krav, profil(?:en)?, baggrund, erfaring(?:er)?, uddannelse, egenskaber,
  forventninger, forudsætninger, færdigheder, sprog, kørekort, personlighed, faglighed, styrker,
  værktøjskasse, strengths, characteristics, toolbox, eligibility, qualifications?, requirements?, skills?,
  skill ?set, competenc(?:i?es|e), experiences?, education, background, profile, knowledge, abilities,
  attributes, qualities, criteria, expertise, languages?, prerequisites, certifications, traits, talents?`);
const WANTED_TERM = `(?:${QUALIFIER} ){0,4}${WANTED_NOUN}`;

const WANTED_HEADING = exactly(`
  (?:om |about )?${WANTED_TERM}(?:(?:,? and |,? og | & | ?/ ?|,[ ])${WANTED_TERM}){0,3}(?: required| needed| til dig)?,
  (?:lidt |mere )?om dig(?: .{1,30})?, dig, du, you, (?:more |all |a bit )?about you, er det dig, is this you,
  (?:does this )?sounds? like you, (?:why|hvorfor) (?:you|dig),
  (?:om )?(?:vores nye kollega|(?:den rette )?kandidat~), personligt, fagligt, essentials?, desirable,
  required, preferred, bonus points?, pluses, (?:must|nice|need|good)[- ]+(?:to[- ])?haves?,
  person specification, (?:the )?(?:ideal )?(?:candidate|person)`);

/** Words that announce what the applicant should bring, in a heading or in the sentence before a list. */
const WANTED_LEAD = containing(`
  (?:vi|der) (?:~ )?(?:forvente[rs]|forestiller os|lægge[rs] (?:~ )?vægt|ser gerne|håber|kræver|ønsker|vægter),
  kræver, forudsætter, ønsker til, (?:kollega|medarbejder|person),? (?:der|som),
  du (?:bidrager med|passer til|tilbyder), du tilbyde, skal du (?:have|være|kunne), du må (?:~ )?gerne,
  (?:forventer|forestiller|søger|leder|ønsker|kræver) vi, lægger vi (?:~ )?vægt, ser vi gerne,
  vi (?:søger|leder efter|har brug for), hvem (?:er du|du er),
  (?:du|dig) (?:~ )?(?:er(?! med til)|har|kan|bringer|medbringer|kommer med|besidder),
  du skal (?:have|være|kunne), (?:er|har|kan|bringer|medbringer) du, (?:at|hvis) du(?: ~)?(?=[:….]*$),
  dig,? (?:der|som), en fordel, et plus, som person, forventninger til, ideelle kandidat,
  rette (?:kandidat|profil|person), ~kvalifikationer, kompetencer, din profil,
  for at (?:lykkes|få succes|trives), genkende dig,
  we(?: ~)? (?:expect|imagine|require|need|seek|hope|want|would like|ask), makes? you,
  to be (?:considered|eligible), you can contribute, criteria, relevant (?:experience|erfaring),
  we(?:'d| would) (?:love|like), look(?:ing)? for, are seeking, what we value, who (?:you are|are you),
  you(?:'ll| will| should| must| also| ideally| might| may| likely| probably)? (?:have|bring|need|possess|offer),
  you(?: are|'re|'ve)(?: ~)?(?=[:….]*$), (?:that|if) you(?: ~)?(?=[:….]*$),
  (?:good|great|strong|right|perfect) (?:fit|match|addition), what it takes,
  (?:ideal|successful|right|strong) (?:candidate|applicant)s?, (?:candidate|applicant)s? (?:must|should),
  to (?:succeed|be successful|thrive), qualifications, requirements, skills, competenc~, an advantage,
  a (?:plus|bonus), (?:nice|good) to have, bonus (?:points|if)`);

const TASKS_LEAD = containing(`
  ~opgaver(?:ne)?, ansvarsområde~, dit ansvar, med til at(?=:?$), (?:you|candidate|applicant) will(?=:?$), ansvar(?:lig)? for,
  ~beskrivelse, din (?:rolle|hverdag|dag|arbejdsdag), du (?:kommer|vil komme) (?:~ ){0,2}til at,
  (?:skal du|du skal) (?:~ )?(?:lave|arbejde med), responsibilit~, accountabilit~, responsible for, duties,
  tasks, you(?:'ll| will)(?: be)? (?:do|doing|work|working), will you (?:do|be doing), day[- ]to[- ]day,
  your (?:role|mission|impact|day), (?:job|role) description`);
const TASKS_HEADING = exactly(`
  (?:lidt |mere )?(?:om )?(?:jobbet|stillingen|rollen), ansvar, dit (?:nye )?job, jobindhold,
  (?:about )?(?:the|this) (?:job|role|position|opportunity|project), (?:~ )?(?:overview|summary),
  (?:(?:dine?|dit|your|the|key|main|primary|primære|vigtigste|daglige|daily|core|job|essential) ){0,3}${TASKS_LEAD.source}(?: (?:og|and|&) ~)?,
  what (?:you|will you).{0,12} do(?:ing)?`);

const OFFER_LEAD = containing(`
  (?<!du )tilbyder?, hos os (?:har|kan|er) du, mulighed(?:er)? for, access to, opportunity to,
  vi (?:kan )?(?:lover?|giver?) dig, (?:du får|får du)(?! (?:~ )?(?:ansvar|til opgave|succes|brug)),
  til gengæld, ~goder, fordele, glæde dig til, (?:du|kan) se frem til, (?:du kan|kan du) forvente,
  we(?: ~)? (?:offer|provide|give), our offer, on offer, benefits, perks, in it for you, in return,
  you(?:'ll| will)? (?:get|receive|enjoy), (?:you can|can you) (?:expect|look forward), compensation`);
const PROCESS_LEAD = containing(`
  vedhæft~, vedlæg~, vedlagt, bilag, ansøgning~ (?:skal|bør), please (?:include|attach|submit|upload|send),
  applications? (?:must|should), following (?:documents|attachments), kontakte, please contact, to apply:,
  (?:interview|hiring|recruitment|application) process`);
const OTHER_OPENING = startingWith(`
  (?:lidt |mere |kort )?om(?! dig| at du), (?:(?:learn |read )?more )?about(?! you(?!r)| \\d), hvem (?:er vi|vi er),
  who (?:we are|are we), hvorfor, why, vil du (?:vide|høre) mere, har du spørgsmål, spørgsmål (?:til|om),
  questions (?:about|regarding), (?:er du )?interesseret(?! i at), (?:are you )?interested(?! in), lyder det,
  sådan søger, send (?:din|os), søg, how to apply, ready to, want to know,
  (?:yderligere|mere|flere|praktiske?|generel~|general|further|more|additional|practical|other|(?:other )?important) (?:info~|oplysninger|details),
  løn[- ]+og, ansættelses~, (?:life|working) at, join (?:us|our), equal (?:employment )?opportunit~, terms of,
  salary, next steps?, (?:din|dit|dine) (?:nye|kommende) (?:arbejdsplads|team|kolleg~|afdeling),
  your (?:new )?(?:team|colleagues|department|application),
  (?:det |hvad )?(?:vi (?:kan )?tilbyder?|tilbyder vi|kan vi tilbyde|får du),
  what (?:do |can )?we (?:can )?offer, we offer, what's in it`);
const OTHER_NOUN = anyOf(`
  (?:din )?ansøgning~, ansættelse, frist, kontakt~, spørgsmål, løn, vilkår, arbejdstid~, arbejdssted,
  arbejdsplads~, afdelingen, teamet, virksomhed~, praktisk, ~goder, fordele, samtaler?, tiltrædelse,
  mangfoldighed, applications?(?: ~)?, apply(?: now)?, deadline, contact(?: ~)?, questions, benefits, perks,
  compensation, location, diversity, inclusion, conditions, info(?:rmation~)?,
  (?:the|our) (?:team|company|department|offer|culture|values|mission|story|benefits), (?:~ ){0,2}process?,
  company(?: ~)?, seniority level, employment(?: ~)?`);
const OTHER_HEADING = exactly(`${OTHER_NOUN}(?: (?:og|and|&) ~(?: ~)?)?`);

const ENDS_ON_THE_APPLICANT = /(?:dig,? (?:der|som)|someone who):?$/i;
const LONGEST_HEADING = 8;

/** The topic of a line that is one of the usual headings, and so is no list item, even with its bullet lost. */
export function headingTopic(text: string): Topic | null {
  if (countWords(text) > LONGEST_HEADING) return null;
  if (WANTED_HEADING.test(text)) return 'wanted';
  if (TASKS_HEADING.test(text)) return 'tasks';
  return OTHER_OPENING.test(text) || OTHER_HEADING.test(text) ? 'other' : null;
}

/** The topic that a freely worded heading, or the sentence before a list, announces. */
export function announcedTopic(text: string): Topic | null {
  if (ENDS_ON_THE_APPLICANT.test(text)) return 'wanted';
  const known = headingTopic(text);
  if (known) return known;
  if (PROCESS_LEAD.test(text)) return 'other';
  // "For at løse opgaverne forventer vi:" is about what comes last.
  const [wanted = -1, tasks = -1, offer = -1] = [WANTED_LEAD, TASKS_LEAD, OFFER_LEAD].map((lead) =>
    endOfLast(lead, text),
  );
  const last = Math.max(wanted, tasks, offer);
  if (last < 0) return null;
  return last === offer ? 'other' : last === tasks ? 'tasks' : 'wanted';
}
