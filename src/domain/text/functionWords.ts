import { wordSet } from './wordSet';

/** Pronouns, prepositions, conjunctions, auxiliaries and sentence adverbs. */
export const FUNCTION_WORDS = {
  da: wordSet(`og i jeg at det en den til er som på de med han af for ikke der var mig sig men et har om vi min
    havde haft ham hun nu over da fra du ud sin dem os op man hans hvor eller hvad skal selv her alle vil blev
    kunne ind når være dog noget ville jo deres efter ned skulle denne end dette mit også under have dig
    hende mine alt meget sit sine vores mod disse hvis din dit dine nogle nogen hos blive bliver blevet
    været jer jeres kan må bør samt både så ved via per pr inden indenfor mellem gennem igennem omkring
    hver hvert hvilket hvordan hvorfor fordi mens siden før uden derfor desuden derudover herunder heriblandt
    bla fx feks eksempelvis såsom mv mm osv etc ca cirka inkl ifm ift vedr såvel enten hele helt kun
    mere endnu stadig allerede altid ofte aldrig ingen intet hverken blandt rigtig godt nok sammen frem
    samme første sidste seneste næsten knap netop samtidig dermed hvori heraf hermed tværs ude imod vel
    dets dens hinanden hvem hvilke hvilken hvornår hvorimod herudover ydermere endvidere ligeledes altså
    naturligvis selvfølgelig måske sandsynligvis formentlig alternativt snarest lige bare blot igen ellers
    yderst særdeles ganske sådan således derefter senere længe undervejs udover vedrørende angående henholdsvis
    hhv dvs overfor foran bag selvom skønt ej enhver begge `),
  en: wordSet(`a an the and or but nor of to in on at by for from with without into onto over under about
    around across through throughout between among within during after before since until while when where
    which who whom whose what why how that this these those it its i i'm i've i'd i'll me my myself we us
    our you your yours yourself they them their he she him his her is am are was were be been being have has
    had having do does did done doing will would can could cannot should shall may might must not no never
    none as so than then also too very both either neither each every all any some such more most less much
    only just even still yet already always often up down out off per via if because there here including
    include includes included incl eg ie etc like alongside along together towards ahead back now same first
    second last next nearly almost approximately approx roughly really well whether once upon against
    although though however whereas perhaps maybe therefore furthermore moreover beyond regarding amongst
    whilst again ever enough quite rather something anything everything everyone anyone themselves itself`),
};
