import type { ProfileDraft } from '../../../../src/types/profile';

// Fictional and model-written.

export const CHEF: ProfileDraft = {
  profile: {
    fullName: 'Maeve Okonedo',
    email: 'maeve@example.com',
    phone: '+45 00 36 25 14',
    location: 'Amager, Copenhagen',
    headline: 'Sous chef',
    summary:
      'Cooking professionally since 2013, in Copenhagen since 2019. Vegetables are what I do best. I run a quiet pass, weigh everything and write it down, so the dish is the same on my day off.',
  },
  experience: [
    {
      role: 'Sous chef',
      employer: 'Restaurant Havtorn',
      startDate: '2022-01',
      endDate: null,
      description:
        'Seasonal, mostly plant-based restaurant, around 110 covers a night. Run the kitchen and its 7 cooks two days a week when the head chef is off. Develop and cost dishes for a menu that changes every six weeks. Do the ordering from 12 suppliers, most of them organic. Keep the allergen sheets and food safety records.',
      achievements: [
        'Brought food cost down from 33% to 29% by using trim in stocks and ferments',
        'Wrote a recipe book of 140 standardised recipes for the kitchen',
        'Trained four apprentices',
      ],
    },
    {
      role: 'Cook',
      employer: 'Frokostfabrikken ApS',
      startDate: '2019-03',
      endDate: '2021-12',
      description:
        'Office lunch catering, about 1,200 portions a day. In charge of the vegetarian hot dish. Scaled recipes from 10 portions to 300.',
      achievements: ['Helped the kitchen reach the silver organic label'],
    },
    {
      role: 'Chef de partie',
      employer: 'The Larkfield Arms',
      startDate: '2015-06',
      endDate: '2019-01',
      description: 'Grill and sauce sections in a busy pub kitchen. Baked the bread every morning.',
      achievements: [],
    },
    {
      role: 'Commis chef',
      employer: 'Harbour View Hotel',
      startDate: '2013-08',
      endDate: '2015-05',
      description: 'Breakfast service and prep for weddings.',
      achievements: [],
    },
  ],
  education: [
    {
      institution: 'Wexmouth College',
      degree: 'Diploma in Professional Cookery',
      startDate: '2011',
      endDate: '2013',
    },
  ],
  items: [
    { kind: 'skill', label: 'Bread baking' },
    { kind: 'skill', label: 'Fermentation' },
    { kind: 'skill', label: 'Recipe costing', detail: 'in Excel' },
    { kind: 'skill', label: 'Menu planning' },
    { kind: 'certificate', label: 'First aid', detail: '2022' },
    { kind: 'certificate', label: 'Food hygiene certificate', detail: '2019' },
    { kind: 'language', label: 'English', detail: 'native' },
    { kind: 'language', label: 'Danish', detail: 'B2, spoken daily at work' },
    {
      kind: 'project',
      label: 'Community dinners',
      detail: 'Cook for 60 neighbours once a month from surplus food',
    },
    { kind: 'link', label: 'Photos of my dishes', url: 'https://example.com/maeve' },
    { kind: 'interest', label: 'Foraging' },
    { kind: 'interest', label: 'Sea swimming' },
  ],
};

export const SYSTEMS_ADMINISTRATOR: ProfileDraft = {
  profile: {
    fullName: 'Radu Țurcanu',
    email: 'radu@example.com',
    phone: '+44 7700 900461',
    location: 'Headingley, Leeds',
    headline: 'Systems Administrator',
    summary:
      'In IT since 2015, starting on the help desk. If I have to do something twice, I script it. I explain things without jargon and I test my restores.',
  },
  experience: [
    {
      role: 'Systems Administrator',
      employer: 'Airedale Housing Trust',
      startDate: '2021-10',
      endDate: null,
      description:
        'Look after Microsoft 365, Entra ID and 35 Windows servers on VMware for 420 staff at 6 sites. Backups in Veeam, with a restore test every quarter. Third-line support. On call one week in four.',
      achievements: [
        'Moved 380 laptops to Intune, set-up time per laptop went from 3 hours to 40 minutes',
        'Rolled out MFA to all staff in 8 weeks, with drop-in sessions for the repairs teams',
        'Automated joiners and leavers in PowerShell',
        'Helped with the Cyber Essentials Plus audit (patching evidence)',
      ],
    },
    {
      role: 'IT Technician',
      employer: 'Wharfe Valley Academy',
      startDate: '2018-01',
      endDate: '2021-09',
      description:
        'Secondary school with 1,100 pupils. Managed Active Directory, Group Policy and printers. Replaced the Wi-Fi (64 access points) together with a contractor.',
      achievements: ['Prepared 250 loan laptops in two weeks for remote teaching'],
    },
    {
      role: 'Service Desk Analyst',
      employer: 'Northgrid Services Ltd',
      startDate: '2015-07',
      endDate: '2017-12',
      description: 'First-line phone support, roughly 30 calls a day. Wrote knowledge base articles.',
      achievements: [],
    },
  ],
  education: [
    { institution: 'Kirkstall College', degree: 'HND Computing', startDate: '2013', endDate: '2015' },
  ],
  items: [
    { kind: 'skill', label: 'Linux', detail: 'home lab only' },
    { kind: 'skill', label: 'VMware' },
    { kind: 'skill', label: 'Veeam' },
    { kind: 'skill', label: 'PowerShell' },
    { kind: 'skill', label: 'Intune' },
    { kind: 'skill', label: 'Networking', detail: 'VLANs, DNS, DHCP' },
    { kind: 'certificate', label: 'CompTIA Network+', detail: '2019' },
    { kind: 'certificate', label: 'AZ-104', detail: 'studying, exam not yet taken' },
    { kind: 'language', label: 'Romanian', detail: 'native' },
    { kind: 'language', label: 'English', detail: 'fluent' },
    { kind: 'project', label: 'Repair café', detail: 'Fix laptops as a volunteer one Saturday a month' },
    { kind: 'link', label: 'Scripts', url: 'https://example.com/radu/scripts' },
    { kind: 'interest', label: 'Fell running' },
  ],
};
