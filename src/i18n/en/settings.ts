export const settings = {
  sections: { writing: 'Writing', app: 'App', about: 'Help and privacy', account: 'Account' },
  credits: { title: 'Credits', balance: 'Balance {{balance}}' },
  consent: {
    title: 'AI consent',
    on: 'Given {{day}}. Switch off to withdraw it.',
    off: "Off. Lapel can't write documents.",
    withdrawn: 'Consent withdrawn. Writing with AI is off.',
  },
  language: 'App language',
  system: 'System',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  download: {
    title: 'Download my data',
    text: 'Profile, jobs, documents and credits in one JSON file',
    busy: 'Gathering your data',
  },
  deleteAccount: {
    title: 'Delete account',
    intro: "This deletes the account for {{email}} on our servers and on your devices. It can't be undone.",
    work: {
      title: 'Your jobs and documents',
      text: 'Every job, note, CV, letter and stored PDF. Files you have sent or saved elsewhere stay.',
    },
    profile: { title: 'Your profile', text: 'Our companion apps share it, so it goes from them too.' },
    credits: { title: 'Your credits', text: 'Unused credits are lost, in our companion apps too.' },
    action: 'Delete my account',
    question: 'Delete your account?',
    warning:
      'Your jobs and documents go, and so do the profile and credits that you share with our companion apps.',
    confirm: 'Delete for good',
    failed: "We couldn't confirm that everything was deleted. Check your connection and try again.",
  },
  sync: {
    stalled: "Can't reach the server",
    oneWaiting: '1 change waiting',
    manyWaiting: '{{number}} changes waiting',
    oneRefused: "1 change couldn't be saved to your account",
    manyRefused: "{{number}} changes couldn't be saved to your account",
    review: 'Review',
    unstored: 'Storage is full. Keep Lapel open until your changes have been sent.',
    storageFull: 'Storage is full. Older documents now need a connection to open.',
    unreadable: "Some of your data can't be shown in this version. Update Lapel.",
    dismiss: 'Hide this message',
  },
  unsent: {
    title: 'Changes not saved',
    intro:
      "The server wouldn't take these changes, so they are only on this device. Your other changes are sent as usual.",
    change: 'A change with no text',
    deletion: 'A deletion',
    copy: 'Copy text',
    discardTitle: 'Discard this change?',
    discardMessage: 'This device goes back to what is saved in your account.',
    sending: 'Waiting for the server',
    noneTitle: 'Everything is saved',
    noneMessage: 'All your changes have reached your account.',
    kinds: {
      profile: 'Profile',
      experience: 'Experience',
      education: 'Education',
      profileItems: 'Profile',
      jobs: 'Job',
      documents: 'Document',
      consent: 'AI consent',
      settings: 'Settings',
    },
  },
  help: {
    title: 'Help',
    questions: 'Common questions',
    more: 'Still stuck?',
    contact: 'Write to us',
    noMailApp: 'No mail app was found, so the address has been copied.',
    topics: {
      start: {
        question: 'How do I get started?',
        answer:
          'Import your CV under Profile, or type in your experience. Add a job on the Board from a link or pasted text. Open the job and choose Tailor CV or Write cover letter.',
      },
      truth: {
        question: 'Can the AI make things up about me?',
        answer:
          'Each line has to build on your profile, and Lapel checks its figures, names, tools and titles against what you wrote. A line that fails is rewritten, replaced by your own words or left out. No check catches everything, so read the document before you send it.',
      },
      better: {
        question: 'How do I get better documents?',
        answer:
          'Give each job in your profile a few concrete achievements, with figures where you have them. Open a job to see the requirements that your profile has no evidence for, and fill in those you do meet.',
      },
      cost: {
        question: 'What does it cost?',
        answer:
          'Each CV and each letter costs 0.5 credits, also when you regenerate it. If the writing fails, you pay nothing. Importing, editing and exporting are free.',
      },
      purchase: {
        question: "I bought credits, but they aren't there",
        answer:
          'Open Credits in Settings and restore your purchases. A purchase that was cut off is also credited the next time Lapel starts. Each purchase is credited once.',
      },
      link: {
        question: "Why won't a job link import?",
        answer:
          "Some sites show their ads only to people who are signed in. Copy the ad's text and paste it instead. You can import 10 links a day, and paste as many ads as you like.",
      },
      offline: {
        question: 'Does Lapel work offline?',
        answer:
          'Yes. You can read and edit your jobs, profile and documents, and your changes are sent when you are back online. Importing links, generating and buying need a connection.',
      },
      devices: {
        question: 'Can I use more than one device?',
        answer:
          'Yes. Sign in with the same address. If you change the same job, entry or document on two devices before they have synced, the later change is kept.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    intro: 'This is what Lapel stores, and where it goes. The app has no advertising and no tracking.',
    account: {
      title: 'In your account',
      text: 'Your email address, profile, jobs, documents, settings, consent and credit history are stored with Google Firebase. No other user can read them. Our companion apps use the same profile and credits when you sign in to them.',
    },
    device: {
      title: 'On this device',
      text: 'Lapel keeps a copy so that it works offline. Signing out removes it. If your sign-in ends by itself, unsent changes stay until someone signs in. Files that you have shared or downloaded stay where you put them.',
    },
    model: {
      title: 'To the AI model, with your consent',
      text: 'When you generate a document, {{provider}} receives the profile sections you switched on, your writing sample and the job ad. Your contact details, photo and job notes are left out, and so is anything that looks like a CPR number. Withdrawing consent stops new requests, but cannot recall what was sent.',
    },
    imports: {
      title: 'When you import',
      text: 'Our server fetches the job links you import. A CV in PDF or Word is read on our server and is not kept. Its text goes to the model only if you ask AI to read it, with email addresses, phone numbers and CPR numbers taken out first. Your name and postal address go with the rest.',
    },
    signIn: {
      title: 'When you sign in',
      text: 'Our mail provider gets your address in order to deliver the link. To stop misuse, we count requests for about a day under a fingerprint of your email address and your network address. With Google sign-in, Google gives us your name, address and picture.',
    },
    purchases: {
      title: 'When you buy credits',
      text: 'Apple or Google takes the payment. We see the receipt, never your card.',
    },
    crashes: {
      title: 'If the app crashes',
      text: 'Sentry gets a report with the place in our code, the app version and technical facts about the device. It holds none of your text, your email address or your sign-in code.',
    },
    deleting: {
      title: 'When you delete',
      text: 'Deleting your account removes your records and your sign-in. We keep only a marker that the account id was deleted, and a fingerprint of each purchase, with that id and its credits, so that it cannot be used twice. You can download your data in Settings first.',
    },
  },
};
