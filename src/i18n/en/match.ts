export const match = {
  title: 'Your match',
  editRequirements: 'Edit requirements',
  metLabel: 'Requirements met',
  count: '{{met}} of {{total}}',
  nothingToCount: 'The ad asks only for personal qualities',
  tag: '{{met}} of {{total}} met',
  fit: {
    strong: {
      title: 'Strong match',
      message: 'Your profile shows most of what the ad asks for.',
    },
    fair: {
      title: 'Worth applying',
      message: 'Your profile shows a good part of it. Tap a gap if you have more than it says.',
    },
    weak: {
      title: 'Little to go on yet',
      message: 'Lapel only knows what your profile says. Tap a gap to add what you have left out.',
    },
  },
  groups: { met: 'Met', partial: 'Partly met', missing: 'Not found', personal: 'Not counted' },
  personalHint: "A profile can't prove personal qualities. Show them with an example in your letter.",
  empty: {
    title: 'No requirements found',
    message: 'Add what the ad asks for to see how your profile matches it.',
    action: 'Add requirements',
  },
  gap: {
    question: 'Do you have this?',
    hint: 'If so, say it in your own words. It is saved to your profile and can be used in every application.',
    where: 'Where does it belong?',
    answer: {
      job: 'What did you do in this job?',
      skill: 'Your skill',
      certificate: 'Your certificate or licence',
      language: 'Language',
    },
    level: 'Level',
    levelHint: 'Such as fluent, B2 or basic',
    outcome: {
      met: 'This meets the requirement.',
      partial: 'This meets part of the requirement.',
      missing: "Lapel doesn't see the requirement in this yet. Use the ad's word for it, if that is true.",
    },
    addEducation: 'Add an education instead',
    no: "No, I don't",
    save: 'Add to profile',
    saved: 'Added to your profile',
  },
  coverage: {
    title: 'Requirements answered',
    groups: { met: 'Answered', partial: 'Partly answered', missing: 'Not answered' },
    count: 'Requirements answered: {{met}} of {{total}}',
    inProfile: 'Your profile has this, but the document leaves it out:',
  },
};
