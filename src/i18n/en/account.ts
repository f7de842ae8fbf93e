export const account = {
  privacyLink: 'How Lapel uses your data',
  signIn: {
    title: 'Applications you can stand behind',
    promise:
      'A CV and a cover letter for each job, written from your own experience. You see where each line came from.',
    email: 'Email address',
    emailHint: "No password. If you're new, this creates your account.",
    send: 'Send sign-in link',
    or: 'or',
    google: 'Continue with Google',
    opening: 'Signing you in',
    accountDeleted: 'Your account has been deleted, and nothing of it is left on this device.',
  },
  code: {
    title: 'Check your mail',
    text: 'We sent a sign-in link to {{email}}. It works once, for {{minutes}} minutes.',
    label: 'Code from the mail',
    hint: 'Reading the mail on another device? Type its code here.',
    incomplete: 'The code has {{digits}} digits',
    submit: 'Sign in',
    sendAgain: 'Send again',
    sentAgain: "A new mail is on its way. Look in your spam folder if you don't see it.",
    otherAddress: 'Use another address',
  },
  failures: {
    link_invalid: 'That link has expired or has been used. Ask for a new one.',
    code_wrong: 'That code is wrong or has expired. Check it, or ask for a new one.',
    too_many_tries: 'Too many wrong codes. Use the link in the mail, or ask for a new one.',
  },
  consent: {
    title: 'Let Lapel write with AI?',
    text: 'To write a CV or a letter, Lapel sends text from your profile and the job ad to an AI model run by {{provider}}.',
    sent: {
      title: 'What is sent',
      text: 'The profile sections you switch on, the job ad, and your writing sample if you have added one. A CV you import is sent only if you ask AI to read it.',
    },
    kept: {
      title: 'What is left out',
      text: 'The contact details and photo in your profile, and anything that looks like a CPR number.',
    },
    choice: {
      title: 'You decide',
      text: 'Nothing is sent until you ask for it, and you can withdraw your consent in Settings. The rest of Lapel works without it.',
    },
    agree: 'Agree',
    decline: 'Not now',
  },
  firstLoad: {
    loading: 'Fetching your account',
    offline:
      'Lapel needs a connection the first time on a device. It carries on by itself when you are back online.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out with unsent changes?',
    message: "Some of your changes are only on this device. If you sign out now, they're lost.",
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  crash: {
    title: 'Lapel ran into a problem',
    message: 'What you have saved is still here. Go back to the Board and carry on.',
  },
};
