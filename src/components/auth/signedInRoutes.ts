/** The first is where a signed-in user starts. A test checks that no route is left out. */
export const SIGNED_IN_ROUTES = [
  '(tabs)',
  'job/[id]',
  'job/new',
  'job/edit',
  'job/log',
  'wizard',
  'editor/[id]',
  'profile/[part]',
  'profile/import',
  'settings/credits',
  'settings/help',
  'settings/unsent',
  'settings/delete-account',
];
