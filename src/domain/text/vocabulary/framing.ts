/** Words that frame a claim or a requirement and say nothing about its subject. */
export const FRAMING = `
experience, experienced, track record, proven record, hands on, background, exposure, used to, accustomed, proven, seasoned = erfaring, erfaren, erfarne, rutine, rutineret, vant, prøve, baggrund, erhvervserfaring
knowledge, know, known, familiar, familiarity, understanding, understand, insight, awareness, grasp, versed, knowledgeable, comfortable, confident = kendskab, viden, kende, forståelse, forstå, indsigt, fortrolig, forstand, styr på, hjemmevant, hjemme i
skill, skilled, ability, able, capable, capability, competence, competency, competent, proficient, proficiency, command, adept = kompetence, evne, færdighed, kundskab, i stand, beherske, mestre, dygtig, habil, skarp
good, strong, solid, sound, great, well, broad, wide, high, highly, better, best, effective, successful, practical, professional, commercial experience = god, godt, stærk, solid, bred, høj, bedre, bedst, praktisk, professionel, faglig, fornuftig, sikker
expert, expertise, extensive, deep, in depth, advanced, excellent, outstanding, exceptional, mastery, superuser, super user = ekspert, ekspertise, indgående, dyb, dybdegående, omfattende, avanceret, fremragende, superbruger, højt niveau
basic, basics, beginner, elementary, limited, little, rudimentary, rusty, introductory, novice, a bit, tutorial, dabbled = grundlæggende, basal, begynder, lidt, begrænset, smule, elementær, rusten, nybegynder, snuset
require, requirement, essential, necessary, need, mandatory, expect, prerequisite, seek, look for, possess, demonstrate, demonstrable, documented, show, evidence of, qualifications, want, wish, hope, imagine, believe, consider, count, mean, must have = krav, kræve, forudsætning, forudsætte, nødvendig, forvente, søge, besidde, dokumenteret, lægger vægt, vægte, forestille, kvalifikation, fremvise, behov, vigtig, ønske, håbe, tro, mene, betyde, betragte, tælle, afgørende, lide, sætte pris
advantage, advantageous, plus, bonus, desirable, desired, beneficial, an asset, nice, helpful, preferred, prefer, important, useful, merit = fordel, plus, ønskelig, foretrække, ser gerne
preferably, ideally, ideal = gerne, helst, eventuelt, evt, fortrinsvis, ideel
similar, equivalent, related, comparable, relevant, appropriate, suitable, another, other = lignende, tilsvarende, relevant, beslægtet, lign, anden, andet, andre, øvrige, relateret, relaterede, svarende
minimum, least, min, prior, previous, recent, current, valid, full, completed, complete, former, existing, above, higher = mindst, minimum, tidligere, forudgående, nuværende, gyldig, fuld, afsluttet, gennemført, færdig, bestået, almindelig, opdateret, nyere, derover, højere
work, job, role, position, career, employment, employ, vacancy, post = arbejde, job, stilling, rolle, karriere, ansættelse, beskæftige, virke, fungere
use, usage, apply, utilise, used, using = bruge, brug, anvende, benytte
field, area, discipline, domain, setting, context, aspect, type, kind of, range, variety, level, way, part, matter, thing, sector, degree of, age, aged, set, mix, combination, example, instance, addition, point, topic, basis, framework of, terms, regard, relation to, end to end, life = område, felt, niveau, type, form, slags, måde, del, række, ting, sammenhæng, branche, sektor, grad af, alder, blanding, kombination, eksempel, punkt, fundament, grundlag, forhold, forbindelse med, udgangspunkt, henblik, fagområde, side af
various, different, several, many, multiple, numerous, general, common, modern, new, typical, usual, main, mostly, primarily, especially, particular, specific, key, core, regular, closely, directly, real, formal, ongoing, continuous, overall, entire, whole, active, natural, possible, future, further, additional, certain, few, ample, significant, considerable, substantial, tangible, measurable, recognised, theoretical, specialised, dedicated to, best practice, right, true = forskellige, flere, mange, diverse, generel, gængs, moderne, ny, nye, nyt, typisk, primært, især, særlig, mest, løbende, tæt, direkte, fast, konkret, gældende, formel, overordnet, aktiv, naturlig, mulig, fremtid, fremtidig, kommende, yderligere, væsentlig, betydelig, målbar, teoretisk, specialiseret, specialiserede, primær, fælles, kæmpe, almen, spændende, afvekslende
candidate, applicant, person, individual, someone = ansøger, person, profil
hold, held, get, got, gain, obtain, take, took, taken, give, gave, given, bring, brought, come, came, go to, went, keep, kept, put, become, became, spend, spent, see, saw, seen, involve, cover, focus, base, earn, say, said, tell, told, look, feel, let, meet, met, reach, achieve, succeed, pursue, combine, consist, embrace, navigate, shape, define, explore, enable, allow, continue, stay, act as, hit, exceed, beat = få, fik, fået, får, tage, tog, taget, give, gav, komme, kom, gå, går, gik, gået, holde, se, ser, set, stå, står, stod, stået, sidde, sad, medbringe, bringe, fokus, omfatte, indgå, opnå, sige, sagde, sætte, satte, sat, nå, lykkes, bestå, kombinere, navigere, agere, færdes, definere, udforske, opleve, inddrage, fortsætte, trække, trak, møde op
year, yr, month, week, day, hour, decade, daily, weekly, monthly, yearly, annual, quarterly, today = år, års, årig, årelang, måned, mdr, md, uge, dag, time, døgn, årti, daglig, ugentlig, månedlig, årlig, hverdag
`;

/** Everyday verbs and nouns of any job, which a rewording swaps freely. */
export const GENERAL = `
make, made, build, built, create, develop, produce, prepare, preparation, draft, draw up, drew up, compile, craft, ship, generate = lave, bygge, opbygge, skabe, udvikle, udarbejde, fremstille, producere, forberede, klargøre, oprette, udforme
perform, carry out, carried out, conduct, execute, undertake, undertook, provide, deliver, practise = udføre, foretage, gennemføre, yde, levere, tilbyde, afholde, gøre, gjorde, gjort, afvikle
handle, deal, dealt, process, look after, take care, took care, address, attend to = håndtere, varetage, passe, ordne, klare, behandle, ekspedere
manage, management, run, ran, administer, operate = styre, styring, drive, drev, administrere, køre, betjene > handle
responsible, responsibility, accountable, accountability, ownership, owned, owning = ansvar, ansvarlig, stå for, stod for, står for, stået for, tovholder, ejerskab > manage
help, assist, assistance, aid, support, contribute, contribution = hjælpe, hjælp, hjalp, hjulpet, assistere, bistå, bistod, støtte, understøtte, bidrage, bidrog
participate, take part, took part, taken part, taking part, attend, join, member, shadow = deltage, deltog, medvirke, medlem, var med, været med, er med, være med
improve, optimise, enhance, streamline, strengthen, refine, tune, upgrade, elevate = forbedre, optimere, effektivisere, styrke, videreudvikle, opgradere
increase, raise, grow, grew, grown, growth, boost, expand, rise, rose = øge, hæve, vokse, vækst, stige, steg, stigning, udvide
reduce, reduction, cut, lower, decrease, shorten, minimise, fall, fell, drop, save, saving = reducere, reduktion, nedbringe, nedbragte, nedbragt, sænke, mindske, minimere, falde, fald, forkorte, spare, besparelse
introduce, implement, launch, roll out, rollout, establish, set up, setup, start, initiate, begin, began, open = indføre, implementere, lancere, udrulle, etablere, starte, opstart, igangsætte, begynde, åbne
ensure, secure, make sure = sikre, sørge
solve, resolve, fix, sort out, correct = løse, udbedre, rette, afhjælpe
find, found, identify, discover, spot, locate = finde, fandt, fundet, identificere, opdage, afdække
follow, follow up, track, chase = følge, fulgte, fulgt, opfølgning, følge op, fulgte op, fulgt op
change, adjust, adapt, update, modify, revise, switch = ændre, justere, tilpasse, opdatere, ajourføre, omlægge
move, transfer, carry = flytte, overføre, bære
receive, collect, gather = modtage, modtog, indsamle, hente, indhente, tage imod, tog imod
send, sent, submit, issue = sende, udsende, indsende, udstede
answer, respond, reply, response = svare, besvare, svar
talk, speak, spoke, spoken, oral, verbal, conversation, dialogue, explain, discuss = tale, mundtlig, snakke, dialog, forklare, formulere, udtrykke
write, wrote, written, rewrite, rewrote, authored = skrive, skrev, skrevet, skriftlig, skrift
read = læse
learn, learnt = lære, tilegne
system, tool, platform, solution, program, technology, framework, suite, stack, package, portal, studio, pro = system, værktøj, redskab, platform, løsning, program, teknologi, pakken, portal
method, methodology, technique, principle, practice, approach, procedure, routine, workflow, concept, theory = metode, teknik, princip, praksis, tilgang, procedure, proces, arbejdsgang, koncept, teori
task, duty, assignment, activity, initiative, effort, function, programme = opgave, aktivitet, indsats, tiltag, funktion, forløb
company, business, firm, organisation, workplace, employer, enterprise, environment = virksomhed, firma, organisation, arbejdsplads, forretning, arbejdsgiver
department, unit, section, division, centre, center, site, branch, location = afdeling, afd, enhed, sektion, center, sted, filial, lokation
result, outcome, goal, target, objective, success, impact, progress, difference, value = resultat, mål, succes, effekt, fremdrift, forskel, gavn
problem, challenge, question, query, enquiry, inquiry, request = problem, udfordring, spørgsmål, henvendelse, forespørgsel, problemstilling, problematik
large, big, major, complex, busy, heavy, demanding = stor, større, størst, kompleks, travl, tung, krævende
small, minor, simple, short, light = lille, små, mindre, enkel, simpel, let, lettere
time, period, deadline, date, long, quick, fast, early, late = tid, periode, frist, deadline, dato, lang, hurtig, tidlig
number, amount, volume, rate, total, average, figure, share = antal, mængde, rate, andel, gennemsnit, tal, samlet
group, people, others = gruppe, folk, menneske, målgruppe
contact, liaise, liaison, relation, relationship = kontakt, relation
internal, external, local, central, own = intern, ekstern, lokal, central, egen, eget, egne
information, material, item = information, oplysning, materiale, emne
service = service, ydelse
`;

/** Personal qualities, which no profile line can prove. */
export const TRAITS = `
personality, attitude, mindset, nature, manner, demeanour, temperament, character, work ethic, values, interpersonal, people skills, personal qualities = personlighed, indstilling, sind, væsen, holdning, menneskesyn, værdi, fremtoning, udstråling, natur, personlige kompetencer, anlagt, rollemodel
flexible, flexibility, adaptable, adaptability, versatile, open minded, ambiguity = fleksibel, fleksible, fleksibilitet, omstillingsparat, forandringsparat, alsidig, åben, foranderlig, omskiftelig, uforudsigelig
independent, autonomous, autonomy, self starter, self motivated, unsupervised, own initiative, minimal supervision, proactive, take initiative, independence = selvstændig, selvkørende, selvledende, initiativ, initiativrig, proaktiv, handlekraftig, alene
team player, teamwork, team spirit, collaborative, cooperative, part of a team, in a team, team oriented = holdspiller, teamplayer, samarbejdsevne, samarbejdsvillig, holdånd, kollegial, god kollega, fællesskab, god til at samarbejde
structured, organised, organisational skills, systematic, methodical, tidy, time management, prioritise, multitask, multi task, overview = struktureret, struktur, systematisk, metodisk, ordenssans, orden, overblik, prioritere, bolde, velorganiseret
thorough, meticulous, careful, accurate, accuracy, precise, detail, diligent, conscientious, attentive, attention = grundig, omhyggelig, nøjagtig, præcis, detalje, kvalitetsbevidst, akkurat, samvittighedsfuld, sans, opmærksom
reliable, dependable, punctual, trustworthy, honest, integrity, loyal, discreet, discretion, ethical, professionalism, mature = pålidelig, mødestabil, stabil, punktlig, ansvarsbevidst, ansvarsfuld, troværdig, ærlig, loyal, diskret, integritet, ordentlig, pligtopfyldende, tage ansvar, tillid, tillidsvækkende
positive, cheerful, friendly, polite, courteous, outgoing, approachable, humour, humor, smile, warm, welcoming, personable, presentable = positiv, glad, humør, humor, smil, smilende, venlig, høflig, udadvendt, imødekommende, serviceminded, servicemindet, glimt
motivated, driven, ambitious, enthusiastic, enthusiasm, energetic, passion, passionate, committed, commitment, dedicated, eager, keen, hardworking, hard working, love, enjoy, pride, desire, drive to, can do, self driven = motiveret, motiveres, engageret, engagement, ambitiøs, ambition, energisk, passion, brænde for, dedikeret, gåpåmod, lyst, elske, stolthed, stolt, flittig, arbejdsom, drives, glæde, ærgerrig, overskud, ildsjæl
curious, curiosity, interest, interested, willing, willingness, inquisitive, learner = nysgerrig, interesse, interesseret, interessere, lærevillig, villig, videbegærlig, mod på, indstillet, parat, reflekteret, reflektere, refleksion
empathetic, empathy, compassion, compassionate, caring, patience, respectful, respect, humble, kindness, sensitive, listener = empatisk, empati, omsorgsfuld, tålmodig, nærværende, nærvær, rummelig, anerkendende, respekt, respektfuld, lyttende, ydmyg, hjerte, øjenhøjde
resilient, resilience, calm, under pressure, fast paced, persistent, thrive, stress, stressful, dynamic = robust, rolig, ro, presset, pressede, vedholdende, trives, tempo, hektisk, dynamisk, går stærkt, koldt
creative, creativity, innovative, inventive, resourceful, entrepreneurial, visionary, inspiring, idea, think, thinker = kreativ, innovativ, nytænkende, iderig, opfindsom, visionær, inspirerende, ide, tænke, flair
analytical, logical, pragmatic, problem solving, problem solver, judgement, judgment, acumen, oriented, minded, focused, decisive, aptitude, efficient = analytisk, logisk, pragmatisk, orienteret, bevidst, minded, målrettet, beslutningsdygtig, dømmekraft, gennemslagskraft, effektiv, tæft
communicator, communication skills, articulate, persuasive, communicate, clear = kommunikationsevne, kommunikere, kommunikativ, velformuleret, tydelig, formidlingsevne
available, availability, right to work, eligible, criminal record, background check, relocate, physically, fit, stamina = straffeattest, børneattest, fysik i orden, god fysik, fysisk form, røgfri, ryger, fyldt, bopæl, mulighed
`;
