import { escape } from 'es-toolkit';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  link: string;
  code: string;
}

const MAILS_SHOWN = 10;

function mailSection({ to, subject, html }: Mail): string {
  return `<h2>${escape(subject)} <small>to ${escape(to)}</small></h2>
<iframe title="${escape(subject)}" sandbox="allow-popups allow-popups-to-escape-sandbox"
  srcdoc="${escape(html.replace('<head>', '<head><base target="_blank">'))}"></iframe>`;
}

export function inboxPage(mails: Mail[]): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local inbox</title>
<style>
body { max-width: 560px; margin: 24px auto; padding: 0 16px; font-family: sans-serif; }
h2 { font-size: 16px; }
small { font-weight: normal; }
iframe { width: 100%; height: 560px; border: 0; }
</style>
<h1>Local inbox</h1>
${mails.slice(0, MAILS_SHOWN).map(mailSection).join('\n') || '<p>No mail yet. Ask for a sign-in link, then reload.</p>'}
</html>`;
}
