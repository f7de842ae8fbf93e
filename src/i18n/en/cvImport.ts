export const cvImport = {
  title: 'Import your CV',
  intro:
    'Lapel fills in your profile from the CV you already have. It is free, and you check everything before it is saved.',
  file: {
    tab: 'File',
    title: 'Your CV as a file',
    formats: 'PDF, Word, text, JSON Resume or LinkedIn export. Up to {{megabytes}} MB and {{pages}} pages.',
    choose: 'Choose a file',
    reading: 'Reading {{name}}',
    privacy:
      "PDF and Word files are sent to Lapel's server to be read, and are not kept. Other files are read on this device. No AI is used.",
    linkedInTitle: 'Is your CV on LinkedIn?',
    linkedIn:
      'Save your profile as a PDF there, or download your data under Settings, Data privacy, and choose the zip file here.',
  },
  paste: {
    tab: 'Paste text',
    label: 'The text of your CV',
    hint: 'Include the headings, such as Experience and Education. The text is read on this device.',
    read: 'Read the text',
  },
  review: {
    title: 'Check what we found',
    intro: 'Untick what you do not want, and correct what was misread. Nothing is saved yet.',
    known_one: '{{count}} detail is already in your profile, and is not added again.',
    known_other: '{{count}} details are already in your profile, and are not added again.',
    nothingNew: 'Your profile already has everything that was found.',
    noHistory: 'No jobs or education were found. Add them from the text below, or try another file.',
    waiting: 'You can save once your profile has been fetched. That needs a connection.',
    save: 'Save to profile',
    saved: 'Your profile is updated',
    tickAll: 'Tick all',
    untickAll: 'Untick all',
    showAll: 'Show all {{count}}',
    correct: 'Correct {{name}}',
    achievements_one: '{{count}} achievement',
    achievements_other: '{{count}} achievements',
    swap: 'Swap role and employer',
    incomplete: 'Something is missing',
  },
  fields: {
    fullName: 'Name',
    email: 'Email',
    phone: 'Phone',
    location: 'Location',
    headline: 'Headline',
    summary: 'Summary',
  },
  standings: {
    fuller: 'Fills in blanks',
    different: 'Tick to update yours',
    similar: 'May be a duplicate',
    stored: 'In your profile: {{value}}',
    replacesDescription: 'Replaces your description: {{value}}',
  },
  unplaced: {
    title: 'Text we could not place',
    intro: 'This is not saved unless you add it.',
    add: 'Add to the profile: {{text}}',
    addAs: 'Where does it belong?',
    copy: 'Copy',
  },
  ai: {
    title: 'Does it look wrong?',
    offer: 'An AI model can often read an unusual layout better. It is free, {{limit}} times a day.',
    sends:
      'The text of your CV, with your name, is sent to {{provider}}. Email addresses, phone numbers and CPR numbers are taken out first.',
    read: 'Read it with AI',
    needsConsent: 'This needs your consent to the use of AI.',
    consent: 'Review consent',
    done: 'Read with AI. Anything that is not in the text of your CV was left out.',
    undo: 'Use the first reading',
  },
  export: {
    title: 'Export as JSON Resume',
    description: 'A copy of your profile that other CV tools can read',
    failed: "The file couldn't be shared. Try again.",
  },
  failures: {
    empty: 'There is no text to read. Choose your CV as a file, or paste its text.',
    no_text:
      'This file has no text in it, so it is probably a scan. Choose the original PDF or Word file, or paste the text.',
    picture:
      'This is a picture. Choose your CV as a PDF or Word file, or copy the text from the picture and paste it.',
    password: 'This file is protected by a password. Save a copy without one, or paste the text.',
    old_word: 'This is an old Word file (.doc). Save it as .docx or PDF, and choose that.',
    damaged: "This file is damaged and can't be opened. Save or download it again, or paste the text.",
    unsupported:
      "Lapel can't read this kind of file. Save your CV as PDF or Word (.docx), or paste the text.",
    not_utf8:
      "This text file isn't saved as UTF-8, so letters such as æ, ø and å would be lost. Paste the text instead.",
    not_json_resume: "This JSON isn't in the JSON Resume format. Export your CV as JSON Resume or PDF.",
    too_large:
      'This file is over {{megabytes}} MB. Save it without pictures, or paste the text. From LinkedIn, download only your profile data.',
    too_many_pages: 'This file has more than {{pages}} pages. Save just the CV, without attachments.',
    too_much_text:
      'This holds far more than a CV does. Use just the CV, without attachments, in at most {{characters}} characters.',
    unpacks_too_large:
      'This file unpacks to far more than a CV needs. Save your CV as a PDF, or paste the text.',
    no_consent: 'Nothing was sent, because your consent to the use of AI is missing. Give it in Settings.',
    ai_limit: "You have used today's {{limit}} AI readings. Correct the entries here, or try again tomorrow.",
    ai_busy: 'AI reading has reached its limit for today. Correct the entries here, or try again tomorrow.',
    model: "The AI model couldn't read your CV. Correct the entries here, or try again.",
  },
};
