import { localUrl } from '../../dev/addresses';
import type { Mail } from '../../dev/mail/inboxPage';

/** Newest first. A mail is in the inbox by the time that sendMagicLink answers. */
export async function mailsTo(email: string): Promise<Mail[]> {
  const response = await fetch(`${localUrl('inbox')}/mails?to=${encodeURIComponent(email.toLowerCase())}`);
  return (await response.json()) as Mail[];
}

export async function signInMail(email: string): Promise<Mail & { token: string }> {
  const [mail] = await mailsTo(email);
  if (!mail) throw new Error(`No mail has come for ${email}`);
  return { ...mail, token: new URL(mail.link).hash.slice(1) };
}
