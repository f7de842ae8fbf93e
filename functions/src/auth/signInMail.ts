import { escape } from 'es-toolkit';
import type { Language } from '../../../src/types/common';
import { LOOK } from './look';
import { WORDING } from './wording';

interface Contents {
  link: string;
  code: string;
  language: Language;
}

/** Tables and inline styles, as mail programs need, and no picture that would have to be fetched. */
export function signInMail({ link, code, language }: Contents): Record<'subject' | 'text' | 'html', string> {
  const words = WORDING[language];
  const half = code.length / 2;
  const spacedCode = `${code.slice(0, half)} ${code.slice(half)}`;
  return {
    subject: words.title,
    text: [words.mailIntro, link, words.mailCode, spacedCode, words.mailWarning].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${words.title}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${LOOK.ground}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:480px;font-family:${LOOK.font};font-size:16px;line-height:1.5;color:${LOOK.ink}">
<tr><td style="padding:18px 24px;border-radius:12px 12px 0 0;background:${LOOK.cobalt};color:${LOOK.white};font-size:24px;font-weight:700">
  Lapel <span aria-hidden="true" style="color:${LOOK.coral}">&#9679;</span>
</td></tr>
<tr><td style="padding:24px;border-radius:0 0 12px 12px;background:${LOOK.white}">
  <h1 style="margin:0 0 8px;font-size:22px">${words.title}</h1>
  <p style="margin:0 0 20px">${words.mailIntro}</p>
  <a href="${escape(link)}"
    style="display:block;padding:14px;border-radius:12px;background:${LOOK.cobalt};color:${LOOK.white};font-weight:600;text-align:center;text-decoration:none">${words.mailButton}</a>
  <p style="margin:24px 0 8px">${words.mailCode}</p>
  <p style="margin:0 0 24px;padding:12px;border-radius:12px;background:${LOOK.ground};font-size:28px;font-weight:700;letter-spacing:2px;text-align:center">${spacedCode}</p>
  <p style="margin:0;font-size:14px;color:${LOOK.quietInk}">${words.mailWarning}</p>
</td></tr>
</table>
</body>
</html>`,
  };
}
