export const wizard = {
  title: { cv: 'Tailor CV', letter: 'Write cover letter' },
  step: 'Step {{step}} of {{steps}}',
  next: 'Next',
  generate: 'Generate',
  steps: {
    sections: {
      title: 'Sections',
      hint: 'What you switch off stays out of the CV and is not sent to the AI model.',
    },
    positioning: { title: 'Positioning', hint: 'How does this job compare with your latest one?' },
    language: { title: 'Language', hint: 'Your profile is translated where it needs to be.' },
    theme: { title: 'Theme', hint: 'You can change it later at no cost.' },
    confirm: {
      title: 'Confirm',
      hint: 'Every line is checked against your profile, and you can edit it all before you export.',
    },
  },
  emptySection: 'Nothing in your profile yet',
  positionings: {
    same_level: { title: 'Same level', hint: 'You do this kind of job already. Leads with your results.' },
    same_field: {
      title: 'Same field',
      hint: 'Another role in a field you know. Leads with what carries over.',
    },
    step_up: {
      title: 'Step up',
      hint: 'A more senior role. Leads with responsibility you have really had, and never raises a title.',
    },
  },
  adLanguage: {
    da: 'The ad is in Danish. Employers usually expect an application in the language of the ad.',
    en: 'The ad is in English. Employers usually expect an application in the language of the ad.',
  },
  allSections: 'All sections',
  sectionsWithout: 'Without: {{sections}}',
  cost: 'Costs {{cost}} credits. Balance {{balance}}',
  costHint: 'You pay only when the document is finished.',
  blockers: {
    offline: { title: "You're offline", message: 'Writing needs a connection. Your choices are kept.' },
    empty_profile: {
      title: 'Add your experience first',
      message: 'Lapel writes only from your profile, and there is nothing in it to write from yet.',
      action: 'Go to Profile',
    },
    no_name: {
      title: 'Add your name first',
      message: 'Your profile has no name to put on the document.',
      action: 'Go to Profile',
    },
    incomplete_job: {
      title: 'Complete the job first',
      message: "The document names the job's title and company, and one of them is missing.",
      action: 'Edit job',
    },
    no_sections: {
      title: 'Nothing to write from',
      message: 'Switch on a section that says what you can do, such as Experience, Education or Skills.',
    },
    no_consent: {
      title: 'Your consent is needed',
      message:
        'To write, Lapel sends your profile and the job ad to an AI model. Nothing is sent until you agree.',
      action: 'Review consent',
    },
    no_credits: {
      title: 'Not enough credits',
      message: 'Your choices will be here when you come back.',
      action: 'Go to Credits',
    },
  },
  notStarted: 'Writing did not start, and nothing was charged',
};
