import type { match as english } from '../en/match';

export const match: typeof english = {
  title: 'Dit match',
  editRequirements: 'Redigér krav',
  metLabel: 'Opfyldte krav',
  count: '{{met}} af {{total}}',
  nothingToCount: 'Opslaget beder ikke om noget, som en profil kan vise.',
  evidenceTitle: 'Det siger din profil',
  showMore: 'Vis {{more}} mere',
  showFewer: 'Vis færre',
  tag: '{{met}} af {{total}} krav',
  fit: {
    strong: {
      title: 'Stærkt match',
      message: 'Din profil viser det meste af det, opslaget beder om.',
    },
    fair: {
      title: 'Værd at søge',
      message: 'Din profil viser en god del af det. Tryk på et krav, hvis du kan mere, end der står.',
    },
    weak: {
      title: 'Din profil viser kun lidt endnu',
      message:
        'Lapel ved kun det, der står i din profil. Tryk på et krav for at tilføje det, du har udeladt.',
    },
  },
  groups: { met: 'Opfyldt', partial: 'Delvist opfyldt', missing: 'Ikke fundet', personal: 'Tæller ikke med' },
  personalHint: 'En profil kan ikke bevise personlige egenskaber. Vis dem med et eksempel i din ansøgning.',
  empty: {
    title: 'Ingen krav fundet',
    message: 'Tilføj det, opslaget beder om, og se, hvordan din profil matcher.',
    action: 'Tilføj krav',
  },
  gap: {
    question: 'Har du det her?',
    hint: 'Så skriv det med dine egne ord. Det gemmes i din profil og kan bruges i alle dine ansøgninger.',
    where: 'Hvor hører det til?',
    answer: {
      job: 'Hvad lavede du i det job?',
      skill: 'Din kompetence',
      certificate: 'Dit bevis eller certifikat',
      language: 'Sprog',
    },
    level: 'Niveau',
    levelHint: 'Fx flydende, B2 eller grundlæggende',
    outcome: {
      met: 'Det opfylder kravet.',
      partial: 'Det opfylder en del af kravet.',
      missing: 'Lapel kan endnu ikke se kravet i det, du skriver. Brug opslagets ord, hvis det passer.',
    },
    addEducation: 'Tilføj en uddannelse i stedet',
    no: 'Nej',
    save: 'Føj til profilen',
    saved: 'Føjet til din profil',
  },
  coverage: {
    title: 'Besvarede krav',
    groups: { met: 'Besvaret', partial: 'Delvist besvaret', missing: 'Ikke besvaret' },
    count: 'Besvarer {{met}} af {{total}} krav',
    inProfile: 'Det står i din profil, men er ikke med i dokumentet:',
  },
};
