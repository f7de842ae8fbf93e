export const credits = {
  title: 'Credits',
  amount: '{{credits}} credits',
  balance: {
    label: 'Your balance',
    cost: 'A tailored CV or a cover letter costs {{cost}} credits.',
    one: 'Enough for 1 document',
    many: 'Enough for {{documents}} documents',
  },
  packs: {
    title: 'Buy credits',
    loading: 'Getting prices from the store',
    unavailable: 'Prices unavailable, try again',
    offline: 'Connect to the internet to see prices and buy credits.',
    worth: '{{documents}} CVs or cover letters',
    buy: 'Buy {{credits}} credits for {{price}}',
    terms: "You pay once, through your app store. Credits don't expire, and also work in our companion apps.",
    restore: 'Restore purchases',
  },
  outcome: {
    credited: '{{credits}} credits were added to your balance.',
    cancelled: "Purchase cancelled. You haven't been charged.",
    pending: 'Your payment is pending. The credits are added once the store has confirmed it.',
    storeFailed: "The store couldn't complete that. Try again in a moment.",
    nothingToRestore: 'Nothing to restore. Your balance already includes all your purchases.',
  },
  uncredited: {
    later:
      "Your purchase is safe, but the credits couldn't be added yet. Lapel tries again each time you open it.",
    receipt_invalid:
      "The store's receipt couldn't be confirmed, so no credits were added. If you were charged, write to {{email}}.",
    purchase_revoked: 'The store has cancelled or refunded this purchase, so it gives no credits.',
    other_account:
      'This purchase was made with another Lapel account. Sign in with that one to get the credits.',
    test_purchase: 'This was a test purchase, which gives no credits on this account.',
  },
  recovered: '{{credits}} credits from your purchase were added',
  history: {
    title: 'History',
    empty: 'Your purchases and what you spend them on will show here.',
    more: 'Show older',
    purchase: 'Credits bought',
    refund: 'Refunded by the store',
    generate: 'Tailored document',
  },
};
