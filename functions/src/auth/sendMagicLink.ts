import { createTransport } from 'nodemailer';
import type { z } from 'zod';
import type { SEND_MAGIC_LINK } from '../../../src/types/callables/magicLink';
import { requireSettings } from '../shared/settings';
import { issueLink } from './links';
import { signInMail } from './signInMail';
import { normalizeEmail } from './users';

const SMTP_TIMEOUTS = { connectionTimeout: 8_000, greetingTimeout: 8_000, socketTimeout: 12_000 };

/** It never looks the address up, so neither its answer nor its timing shows who has an account. */
export async function sendMagicLink(
  network: string | undefined,
  request: z.output<typeof SEND_MAGIC_LINK.request>,
): Promise<Record<string, never>> {
  const settings = requireSettings('SMTP_URL', 'MAIL_FROM', 'SIGN_IN_PAGE_URL');
  const email = normalizeEmail(request.email);
  const { token, code } = await issueLink(email, network);

  const link = new URL(settings.SIGN_IN_PAGE_URL);
  link.searchParams.set('language', request.language);
  // A fragment is never sent to a server, so the token stays out of request logs.
  link.hash = token;

  await createTransport({ url: settings.SMTP_URL, ...SMTP_TIMEOUTS }).sendMail({
    from: settings.MAIL_FROM,
    to: { name: '', address: email },
    headers: { 'Auto-Submitted': 'auto-generated' },
    ...signInMail({ link: link.href, code, language: request.language }),
  });
  return {};
}
