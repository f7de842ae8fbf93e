import { MAGIC_LINK_MINUTES } from '../../../src/types/callables/magicLink';
import type { Language } from '../../../src/types/common';

const en = {
  title: 'Sign in to Lapel',
  mailIntro: `Open this link on the device that you want to sign in on. It works once, for ${MAGIC_LINK_MINUTES} minutes.`,
  mailButton: 'Sign in',
  mailCode: 'Reading this on another device? Type this code in the app:',
  mailWarning:
    "Don't share the link or the code with anyone. If you didn't ask to sign in, you can ignore this email.",
  pageIntro: 'One more tap and you are in.',
  pageButton: 'Open Lapel',
  pageCode: 'Is Lapel on another device? Type the code from the email there instead.',
  pageBroken: "This link can't be used here. Type the code from the email in the app instead.",
};

const da: typeof en = {
  title: 'Log ind på Lapel',
  mailIntro: `Åbn linket på den enhed, du vil logge ind på. Det kan bruges én gang og gælder i ${MAGIC_LINK_MINUTES} minutter.`,
  mailButton: 'Log ind',
  mailCode: 'Læser du mailen på en anden enhed? Så indtast denne kode i appen:',
  mailWarning:
    'Del ikke linket eller koden med nogen. Har du ikke bedt om at logge ind, kan du se bort fra denne mail.',
  pageIntro: 'Et tryk mere, så er du inde.',
  pageButton: 'Åbn Lapel',
  pageCode: 'Har du Lapel på en anden enhed? Så indtast koden fra mailen dér.',
  pageBroken: 'Linket kan ikke bruges her. Indtast i stedet koden fra mailen i appen.',
};

export const WORDING: Record<Language, typeof en> = { da, en };
