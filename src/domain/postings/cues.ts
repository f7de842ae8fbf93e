import { OCCUPATION_WORDS } from './occupations';
import { anyOf, containing, startingWith } from './phrases';

/** Things that an applicant can have. */
const QUALIFICATION = containing(`
  ~erfaring~, erfaren, ~uddannet, ~uddannelse, ~kendskab, ~kundskab~, viden, indsigt, ~forståelse, flair,
  ~evner?, evnen, ~kompetencer, ~færdigheder, baggrund, ~kørekort, ~certifikat~, certificer~, ~bevis,
  ~autorisation, autoriseret, ~anerkendelse, svendebrev, ~attest, faglært, udlært, arbejdet (?:med|i|som),
  fyldt \\d\\d, work permit, flydende, behersker, mestrer, fortrolig, vant til, rutine~, sans for, styr på,
  dansk, engelsk, tysk, skriftlig~, bachelor~, kandidatgrad, cand, experienced?, degree, diploma, master's,
  msc, bsc, ph\\.?d, education, knowledge~, understanding, skills?, skilled, abilit~, able to, capable,
  proficien~, fluen~, familiar~, expertise, background, track record, licen[cs]e, certifi~, qualifi~,
  competenc~, command of, comfortable, english, danish, german, eye for, attention to, (?:\\d\\+?|one|two|three|four|five|several|few) years?`);

const TRAIT = containing(`
  selvstændig~, struktureret, fleksibel(?! arbejds), ansvarsbevidst, ansvarsfuld, ~stabil, engageret,
  nysgerrig, positiv, udadvendt, imødekommende, ~minded, omhyggelig, grundig, robust, ~orienteret,
  initiativrig, empatisk, pålidelig, systematisk, analytisk, kreativ, ~bevidst, omstillingsparat, lærevillig,
  holdspiller, teamplayer, god til, dygtig, overblik, humør, trives, brænder, motiveres, interesse, lyst til,
  mod på, villig, independent~, structured, flexible(?! hours| work), reliable, curious, proactive~,
  organi[sz]ed, ~motivated, ~oriented, driven, analytical, creative, collaborative, team player, self-starter,
  communicator, mindset, attitude, thrives?, enjoys?, passion~, interest in, willing~, eager`);

const APPLICANT = containing(`
  du, dig, din, dit, dine, ansøger~, kandidat~, vedkommende, you, your, candidates?, applicants?, someone,
  (?:en )?person`);

/** "Du skal være med til at ..." describes the work, not the applicant. */
const NOT_A_DUTY = '(?! (?:~ )?(?:med (?:til|at)|en del af) )';
const APPLICANT_HAS = containing(`
  du (?:~ ){0,2}(?:har|er${NOT_A_DUTY}|kan|kommer (?:med|fra)|taler|skriver|behersker|mestrer|besidder|trives|evner|formår|medbringer|arbejder|kommunikerer|kender|formulerer|brænder),
  (?:har|er|kan|taler|besidder|behersker|trives|formår|evner|mestrer) du${NOT_A_DUTY},
  (?:(?:du|man) (?:skal|bør|må)|(?:skal|bør) (?:du|man)) (?:~ ){0,2}(?:have|være${NOT_A_DUTY}|kunne|besidde|beherske),
  (?:din baggrund|your background) (?:er|kan|is),
  your?(?: ~)? (?:have|are|come (?:from|with)|bring|hold|possess|speak|write|understand|thrive|enjoy|can|work|know|master|communicate),
  you'(?:re|ve), you(?:'ll| will)? (?:~ )?(?:must|should|need|bring),
  you(?:'ll| will) have (?:~ ){0,3}(?:experience|degree),
  (?:candidate|applicant|person)s? (?:~ )?(?:has|have|is|must|should|holds?|brings?|with),
  (?:ansøger|kandidat)~ (?:skal|bør|har|er|med|forventes)`);

const DEMAND = containing(`
  (?:vi|der) (?:~ )?(?:forvente[rs]|forestiller os|lægge[rs] (?:~ )?vægt|ser (?:gerne|helst)|håber|kræver|leder efter),
  vi søger (?:~ ){0,3}(?:en|et|dig|kandidater|medarbejdere|kolleg~), (?:forventer|søger|forestiller) vi,
  ser vi gerne, kræve[rs], påkrævet, forudsætte[rs],
  (?:et|en) (?:~ )?(?:krav|fordel|plus|must|forudsætning|betingelse|selvfølge), tæller positivt,
  foretrække[rs]?, er nødvendig~, forventes(?! (?:afholdt|besat)), ønskelig~, vægtes,
  (?:vigtigt|afgørende|nødvendigt|for os|regner med|pris på),? at du,
  (?:important|crucial|vital|to us) that you, we(?: ~)? (?:expect|imagine|require|seek|need|prefer),
  looking for, seeking, someone (?:with|who), required, requires, essential(?! (?:to|for) our), (?:is|are) expected,
  helpful(?=\\.?$), appreciated, mandatory, preferred, desirable, beneficial, advantageous,
  an? (?:~ )?(?:advantage|plus|must|asset|requirement|prerequisite)`);

const OPENS_AS_REQUIREMENT = startingWith(`
  som (?:person|menneske|kollega) (?:er|har|trives), personligt (?:er|har), as a person, on a personal,
  (?:~ ){0,2}(?<!(?:har|får?|vores|med|have|gain|get|our|with) (?:~ )?)(?:erfaring (?:med|fra)|kendskab til|experience (?:with|in|from)),
  gode ~(?:evner|kundskaber), (?:you )?must (?:have|be|hold), fluen~ in,
  du (?:skal|bør) (?:~ )?(?:kunne|besidde|beherske),
  (?:minimum|mindst|at least) \\d+ (?:års|years),
  (?:du er|you are an?) (?:[^ ]{1,20} ){0,2}${anyOf(OCCUPATION_WORDS)}(?<!ansvarlig)`);

/** How a list item opens when it names a qualification, with no subject. */
const BARE_QUALIFICATION = startingWith(`
  (?:[^ ]{1,20} ){0,3}(?:~erfaring (?:med|fra|som|inden|indenfor|i)|kendskab til|experience (?:with|in|from|as|of|working|using)|knowledge of|degree in),
  (?:har|er|kan|taler|behersker|besidder|trives|have|has|are|is|can|must), uddannet, flydende,
  gode? (?:til|~evner), (?:gyldigt )?kørekort, ability, able, fluen~, proficien~, familiar~, proven,
  demonstrated, excellent, strong, solid, minimum, mindst, at least, bachelor~, master's`);

const PROCESS = containing(`
  ansøgning~, ~samtaler(?:ne)? (?:~ ){0,2}(?:afholde?[st]|finder|løbende|den|i uge), til (?:~ )?samtale,
  afholde[rs]? (?:~ ){0,2}~samtale~, samtalerunde~, samtalerne, arbejdsstedet, background checks?,
  tiltrædelse, opfordre[rs]?, uanset (?:køn|alder|~ baggrund), (?:har du|du har|ved) (?:~ )?spørgsmål,
  velkommen til, (?:vide|høre|læse?) mere, høre fra dig, glæder (?:vi )?os, ser (?:vi )?frem,
  søg (?:stillingen|jobbet|nu|via|senest), vedhæft~, vedlæg~, indhente[rst]?,
  your (?:application|cv|resume|résumé), applications? (?:must|should|will|deadline), cover letter,
  (?:to|please) apply(?! (?:~ )?(?:knowledge|methods|to|them|it|these)),
  apply (?:now|today|via|by|online|here|anyway), interviews? (?:will|are),
  encourage[sd]?(?= (?:you|all|to|appl|every|cand|people)), regardless of, without regard,
  equal[- ](?:employment )?opportunit~, reasonable (?:accommodation|adjustment)s?, (?:any|have) questions,
  (?:please|to) contact, (?:read|learn|know) more, hear(?:ing)? from you, privacy (?:policy|notice), cookies,
  assess(?:or|ment committee), shortlist~, (?:the|our) (?:application|hiring|recruitment) process,
  (?:requires?|requests?|needs?|makes?) (?:~ )?accommodations?, at søge (?:stillingen|jobbet)`);

const OFFER = containing(`
  vi (?:~ )?tilbyder?, tilbyder vi, tilbydes, giver dig, (?:du kan|kan du) (?:~ )?(?:forvente|se frem|glæde),
  you can (?:expect|look forward), (?:der er|er der) (?:~ )?mulighed~,
  (?:du får|får du)(?! (?:~ )?(?:energi|succes|brug for)),
  (?:du bliver|bliver du) (?:en )?del, (?:du har|har du) (?:~ )?mulighed~, overenskomst, pensionsordning,
  løn(?:nen)? (?:efter|og ans|er|fast~|aftales), we(?: ~)? (?:offer|provide),
  you(?:'ll| will)(?: ~)? (?:get|receive|gain|join|be (?:a )?part|be joining|be offered),
  (?:opportunit~|chance) to, salary, pay range, compensation (?:package|range)`);

const ABOUT_EMPLOYER = startingWith(`vi, vores, hos, we, our, at [^ ]+,`);
const THAT_YOU_HAVE = containing(`at du (?:~ )?(?:er|har), that you (?:~ )?(?:are|have)`);
const COMPANY_FACT = containing(`
  \\d+\\+? (?:~ )?(?:medarbejdere|ansatte|kolleg~|employees|colleagues|countries|lande), førende, grundlagt,
  founded, headquarter~`);
const FUTURE_DUTY = containing(`
  du vil, vil du, du kommer til, kommer du til, du bliver, bliver du,
  (?:du har|har du|du er|er du) (?:~ )?ansvar(?:et|lig)? for, you will(?! (?:~ )?(?:have|need|bring)),
  you'll(?! (?:~ )?(?:have|need|bring)), you are responsible`);
const SEEKS_SOMEONE = containing(`
  (?:søger|leder)(?: ~){0,3} (?:en|et), (?:looking for|seeking|seeks?) an?(?! (?:person|candidate|colleague))`);
const PRAISE = /\b(?:erfaren|experienced|skilled|qualified)\b/gi;
const RELATIVE_CLAUSE = containing(`(?:der|som) (?:~ )?(?:er|har|kan|brænder|trives), who, with, med`);
const CONTACT_DETAIL = /\w@\w|https?:\/\/|www\.|^#\w/;

/** About applying, or about what the employer gives: no requirement wherever it stands. */
export function isAside(text: string): boolean {
  return PROCESS.test(text) || OFFER.test(text) || CONTACT_DETAIL.test(text);
}

/** Whether `text` opens by stating what the applicant has, which no later clause turns into an aside. */
export function opensWithQualification(text: string): boolean {
  const [clause = ''] = text.split(',', 1);
  return /^(?:du|you) /i.test(clause) && statesRequirement(clause) && !isAside(clause);
}

/** Whether `text` only announces the vacancy, as in "We are looking for a skilled cook to join us". */
export function isIntroduction(text: string): boolean {
  return (
    SEEKS_SOMEONE.test(text) && !QUALIFICATION.test(text.replace(PRAISE, '')) && !RELATIVE_CLAUSE.test(text)
  );
}

export function namesQuality(text: string): boolean {
  return QUALIFICATION.test(text) || TRAIT.test(text);
}

/** A sentence that is a requirement by its own wording, under any heading. */
export function statesRequirement(text: string): boolean {
  if (OPENS_AS_REQUIREMENT.test(text)) return true;
  if (DEMAND.test(text)) return QUALIFICATION.test(text) || APPLICANT_HAS.test(text);
  return (
    APPLICANT_HAS.test(text) &&
    namesQuality(text) &&
    !FUTURE_DUTY.test(text) &&
    (!ABOUT_EMPLOYER.test(text) || THAT_YOU_HAVE.test(text))
  );
}

export function readsAsQualification(item: string): boolean {
  return BARE_QUALIFICATION.test(item) || statesRequirement(item);
}

/** Enough for an item in a list of requirements, even one worded like an offer or a step in the process. */
export function addressesApplicant(item: string): boolean {
  return readsAsQualification(item) || (APPLICANT_HAS.test(item) && !PROCESS.test(item));
}

/** Enough for a sentence that stands under a heading such as "About you". */
export function describesApplicant(text: string): boolean {
  if (statesRequirement(text)) return true;
  if (ABOUT_EMPLOYER.test(text)) return DEMAND.test(text) || APPLICANT_HAS.test(text);
  if (COMPANY_FACT.test(text)) return APPLICANT_HAS.test(text);
  if (FUTURE_DUTY.test(text)) return namesQuality(text);
  return APPLICANT.test(text) || DEMAND.test(text) || namesQuality(text) || BARE_QUALIFICATION.test(text);
}
