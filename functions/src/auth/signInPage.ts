import { createHash } from 'node:crypto';
import { escape } from 'es-toolkit';
import { languageSchema } from '../../../src/types/common';
import { requireSettings } from '../shared/settings';
import { LOGO_SVG, LOOK } from './look';
import { WORDING } from './wording';

// The token is in the fragment, which only the browser sees. Nothing here spends it: mail scanners open links.
const SCRIPT = `
const token = location.hash.slice(1);
if (token) {
  const button = document.querySelector('a');
  button.href = button.dataset.app + 'sign-in?token=' + encodeURIComponent(token);
  document.getElementById('ready').hidden = false;
  document.getElementById('broken').hidden = true;
}`;

export const SIGN_IN_PAGE_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    `script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`,
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

/** The page behind the mail's link. Mail programs drop links with an app's own scheme, so this one offers it. */
export function signInPage(askedLanguage: unknown): string {
  const { APP_URL } = requireSettings('APP_URL');
  const appRoot = APP_URL.endsWith('/') ? APP_URL : `${APP_URL}/`;
  const language = languageSchema.catch('en').parse(askedLanguage);
  const words = WORDING[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title}</title>
<style>
body { margin: 0; padding: 12vh 16px; background: ${LOOK.ground}; color: ${LOOK.ink}; font: 16px/1.5 ${LOOK.font}; }
main { max-width: 360px; margin: auto; padding: 32px 24px 16px; border-radius: 12px; background: ${LOOK.white}; text-align: center; }
h1 { margin: 12px 0 0; font-size: 24px; }
p { color: ${LOOK.quietInk}; }
a { display: block; padding: 14px; border-radius: 12px; background: ${LOOK.cobalt}; color: ${LOOK.white}; font-weight: 600; text-decoration: none; }
</style>
</head>
<body>
<main>
${LOGO_SVG}
<h1>${words.title}</h1>
<div id="ready" hidden>
<p>${words.pageIntro}</p>
<a data-app="${escape(appRoot)}">${words.pageButton}</a>
<p>${words.pageCode}</p>
</div>
<p id="broken">${words.pageBroken}</p>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
}
