import type { credits as english } from '../en/credits';

export const credits: typeof english = {
  title: 'Kreditter',
  amount: '{{credits}} kreditter',
  balance: {
    label: 'Din saldo',
    cost: 'Et målrettet CV eller en ansøgning koster {{cost}} kreditter.',
    one: 'Rækker til 1 dokument',
    many: 'Rækker til {{documents}} dokumenter',
  },
  packs: {
    title: 'Køb kreditter',
    loading: 'Henter priser fra butikken',
    unavailable: 'Priserne kan ikke hentes, prøv igen',
    offline: 'Gå på nettet for at se priser og købe kreditter.',
    worth: '{{documents}} CV’er eller ansøgninger',
    buy: 'Køb {{credits}} kreditter for {{price}}',
    terms:
      'Du betaler én gang via din appbutik. Kreditterne udløber ikke og kan også bruges i vores andre apps.',
    restore: 'Gendan køb',
  },
  outcome: {
    credited: '{{credits}} kreditter er lagt til din saldo.',
    cancelled: 'Købet er annulleret. Der er ikke trukket penge.',
    pending: 'Din betaling afventer godkendelse. Du får kreditterne, når butikken har bekræftet den.',
    storeFailed: 'Noget gik galt hos butikken. Prøv igen om lidt.',
    nothingToRestore: 'Der er intet at gendanne. Alle dine køb er allerede med i saldoen.',
  },
  uncredited: {
    later:
      'Dit køb er ikke gået tabt, men kreditterne kunne ikke tilføjes endnu. Lapel prøver igen, hver gang du åbner appen.',
    receipt_invalid:
      'Butikkens kvittering kunne ikke bekræftes, så du har ikke fået kreditter. Skriv til {{email}}, hvis der er trukket penge.',
    purchase_revoked: 'Butikken har annulleret eller refunderet købet, så det giver ingen kreditter.',
    other_account: 'Købet er foretaget med en anden Lapel-konto. Log ind med den for at få kreditterne.',
    test_purchase: 'Det var et testkøb, og det giver ingen kreditter på denne konto.',
  },
  recovered: 'Du har fået {{credits}} kreditter fra dit køb',
  history: {
    title: 'Historik',
    empty: 'Her kommer dine køb og dit forbrug til at stå.',
    more: 'Vis ældre',
    purchase: 'Køb af kreditter',
    refund: 'Refunderet af butikken',
    generate: 'Målrettet dokument',
  },
};
