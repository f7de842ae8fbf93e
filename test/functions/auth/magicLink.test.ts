import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { SMTPServer } from 'smtp-server';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { HOST } from '../../../dev/addresses';
import { exchangeMagicLink } from '../../../functions/src/auth/exchangeMagicLink';
import { issueLink } from '../../../functions/src/auth/links';
import { sendMagicLink } from '../../../functions/src/auth/sendMagicLink';
import { auth } from '../../../functions/src/auth/users';
import { db } from '../../../functions/src/shared/firebase';
import { MAGIC_LINK_MINUTES } from '../../../src/types/callables/magicLink';
import { newDevice } from '../../support/device';
import { mailsTo, signInMail } from '../../support/mail';
import { createUser } from '../../support/users';
import { outcomeOf, tally, withDevSettings } from '../server';

withDevSettings();
afterEach(() => vi.restoreAllMocks());

const newAddress = () => `${randomUUID()}@example.com`;
const send = (email: string, language: 'da' | 'en' = 'en') => sendMagicLink(undefined, { email, language });

async function mailFor(email: string, language?: 'da' | 'en') {
  await send(email, language);
  return signInMail(email);
}

async function signInWith(proof: Parameters<typeof exchangeMagicLink>[0]) {
  const { customToken } = await exchangeMagicLink(proof);
  return (await signInWithCustomToken((await newDevice()).auth, customToken)).user;
}

describe('sending', () => {
  test('a known and an unknown address get the same answer, and no account is made yet', async () => {
    const [known, unknown] = [(await createUser()).email, newAddress()];
    expect(await send(known)).toEqual(await send(unknown));
    expect((await signInMail(known)).subject).toBe((await signInMail(unknown)).subject);
    await expect(auth.getUserByEmail(unknown)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('the mail is in the app’s language, and what it holds is stored only as hashes', async () => {
    const email = newAddress();
    const { subject, html, link, token, code } = await mailFor(email, 'da');
    expect(subject).toBe('Log ind på Lapel');
    expect(html).toContain(`href="${link}"`);
    expect(code).toMatch(/^\d{4} \d{4}$/);
    expect(token).toMatch(/^[\w-]{43}$/);

    const { docs } = await db.collection('magicLinks').where('email', '==', email).get();
    const stored = JSON.stringify(docs.map((record) => [record.id, record.data()]));
    expect(docs).toHaveLength(1);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(code.replace(' ', ''));
  });

  test('an address gets five mails an hour, however it is spelled', async () => {
    const email = newAddress();
    expect(await tally(range(6).map((turn) => send(turn % 2 ? email : email.toUpperCase())))).toEqual({
      ok: 5,
      rate_limited: 1,
    });
    expect(await mailsTo(email)).toHaveLength(5);
  });

  test.for([
    { hoursAgo: 23, outcome: 'rate_limited' },
    { hoursAgo: 24, outcome: 'ok' },
  ])(
    'fifteen mails starting $hoursAgo hours ago leave the next one $outcome',
    async ({ hoursAgo, outcome }) => {
      const email = newAddress();
      for (const hour of range(15))
        await issueLink(email, undefined, Date.now() + (hour - hoursAgo) * millisecondsInHour);
      expect(await outcomeOf(send(email))).toBe(outcome);
    },
  );

  test('one network address cannot mail any number of people', async () => {
    const network = randomUUID();
    for (const email of range(100).map(newAddress)) await issueLink(email, network);
    expect(await outcomeOf(issueLink(newAddress(), network))).toBe('rate_limited');
  });

  test('a mail that the server turns down is not reported as sent', async () => {
    const refusing = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
    });
    await once(refusing.listen(0, HOST), 'listening');
    onTestFinished(() => new Promise<void>((resolve) => refusing.close(resolve)));
    vi.stubEnv('SMTP_URL', `smtp://${HOST}:${(refusing.server.address() as AddressInfo).port}`);
    await expect(send(newAddress())).rejects.toMatchObject({ code: 'EENVELOPE' });
  });

  test('without a mail server it refuses', async () => {
    vi.stubEnv('SMTP_URL', '');
    expect(await outcomeOf(send(newAddress()))).toBe('not_configured');
  });
});

describe('signing in', () => {
  test('the link makes a verified account, and a later typed code opens the same one', async () => {
    const email = `søren.${randomUUID()}@blåbær.example`;
    const first = await signInWith({ token: (await mailFor(email)).token });
    expect(first).toMatchObject({ email, emailVerified: true });
    const second = await signInWith({ email: email.toUpperCase(), code: (await mailFor(email)).code });
    expect(second.uid).toBe(first.uid);
  });

  test('a link and its code work once between them, also at the same moment', async () => {
    const email = newAddress();
    const { token, code } = await mailFor(email);
    const proofs = [{ token }, { email, code }, { token }, { email, code }];
    expect((await tally(proofs.map(exchangeMagicLink))).ok).toBe(1);
    expect(await tally(proofs.map(exchangeMagicLink))).toEqual({ link_invalid: 2, code_wrong: 2 });
  });

  test('an earlier mail still works, and using it spends the later one', async () => {
    const email = newAddress();
    const [earlier, later] = [await mailFor(email), await mailFor(email)];
    expect(await outcomeOf(exchangeMagicLink({ token: earlier.token }))).toBe('ok');
    expect(await outcomeOf(exchangeMagicLink({ token: later.token }))).toBe('link_invalid');
  });

  test('a link and its code expire', async () => {
    const email = newAddress();
    const { token, code } = await issueLink(
      email,
      undefined,
      Date.now() - MAGIC_LINK_MINUTES * millisecondsInMinute,
    );
    expect(await outcomeOf(exchangeMagicLink({ token }))).toBe('link_invalid');
    expect(await outcomeOf(exchangeMagicLink({ email, code }))).toBe('code_wrong');
  });

  test('a code works only for its own address', async () => {
    const [email, other] = [newAddress(), newAddress()];
    const { code } = await mailFor(email);
    await send(other);
    expect(await outcomeOf(exchangeMagicLink({ email: other, code }))).toBe('code_wrong');
  });

  test('five wrong tries use up the code, but not the link', async () => {
    const email = newAddress();
    const { token, code } = await mailFor(email);
    for (const guess of range(5).map(String)) {
      expect(await outcomeOf(exchangeMagicLink({ email, code: guess }))).toBe('code_wrong');
    }
    expect(await outcomeOf(exchangeMagicLink({ email, code }))).toBe('too_many_tries');
    expect(await outcomeOf(exchangeMagicLink({ token }))).toBe('ok');
  });

  test('whoever opened an unverified account on the address is shut out of it', async () => {
    const email = newAddress();
    const squatter = await newDevice();
    const { uid } = (await createUserWithEmailAndPassword(squatter.auth, email, 'a password')).user;
    const revoke = vi.spyOn(auth, 'revokeRefreshTokens');

    expect(await signInWith({ token: (await mailFor(email)).token })).toMatchObject({
      uid,
      email,
      emailVerified: true,
    });

    await expect(getDoc(doc(squatter.firestore, `users/${uid}/profile/${uid}`))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await expect(signInWithEmailAndPassword(squatter.auth, email, 'a password')).rejects.toThrow();
    // The emulator goes on honouring a revoked refresh token, so only the call can be seen here.
    expect(revoke).toHaveBeenCalledWith(uid);
  });
});
