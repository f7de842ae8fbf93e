import { randomBytes, randomInt } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import { sha256Hex } from '../../../src/domain/hash';
import {
  MAGIC_LINK_MINUTES,
  SIGN_IN_CODE_LENGTH,
  type MagicLinkFailure,
} from '../../../src/types/callables/magicLink';
import { Refusal } from '../../../src/types/refusal';
import { db } from '../shared/firebase';
import { isAtLimit, isWithinDay, type RateLimit } from '../shared/rateLimit';

const MAILS_PER_ADDRESS: RateLimit = { perHour: 5, perDay: 15 };
/** Wide enough for a job centre, where many share one network address. */
const MAILS_PER_NETWORK: RateLimit = { perHour: 100, perDay: 500 };
const TRIES_PER_CODE = 5;

/** Its id is the hash of the link's token. */
interface StoredLink {
  email: string;
  codeHash: string;
  wrongTries: number;
  expiresAt: Timestamp;
}

export interface Secrets {
  token: string;
  code: string;
}

const links = db.collection('magicLinks') as CollectionReference<StoredLink>;

function linksOf(email: string): Query<StoredLink> {
  return links.where('email', '==', email);
}

function mailCounter(emailOrNetwork: string): DocumentReference {
  return db.collection('mailCounters').doc(sha256Hex(emailOrNetwork));
}

function hashCode(linkId: string, code: string): string {
  return sha256Hex(`${linkId}:${code}`);
}

/** Firestore's own expiry can lag a day. */
function isLive(link: StoredLink): boolean {
  return link.expiresAt.toMillis() > Date.now();
}

function countMail(emailOrNetwork: string, limit: RateLimit, now: number): Promise<void> {
  const counter = mailCounter(emailOrNetwork);
  return db.runTransaction(async (transaction) => {
    const earlier: number[] = (await transaction.get(counter)).get('sentAt') ?? [];
    if (isAtLimit(earlier, limit, now)) throw new Refusal('rate_limited');
    transaction.set(counter, {
      sentAt: [...earlier.filter((instant) => isWithinDay(instant, now)), now],
      expiresAt: Timestamp.fromMillis(now + millisecondsInDay),
    });
  });
}

export async function issueLink(
  email: string,
  network: string | undefined,
  now: number = Date.now(),
): Promise<Secrets> {
  if (network) await countMail(network, MAILS_PER_NETWORK, now);
  await countMail(email, MAILS_PER_ADDRESS, now);

  const token = randomBytes(32).toString('base64url');
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const id = sha256Hex(token);
  const expiresAt = Timestamp.fromMillis(now + MAGIC_LINK_MINUTES * millisecondsInMinute);
  await links.doc(id).create({ email, codeHash: hashCode(id, code), wrongTries: 0, expiresAt });
  return { token, code };
}

/** Gives the address that the link was sent to. A sign-in spends every link of that address. */
export async function spendToken(token: string): Promise<string> {
  const id = sha256Hex(token);
  const link = (await links.doc(id).get()).data();
  if (!link || !isLive(link)) throw new Refusal<MagicLinkFailure>('link_invalid');
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(linksOf(link.email));
    if (!docs.some((unspent) => unspent.id === id)) throw new Refusal<MagicLinkFailure>('link_invalid');
    docs.forEach(({ ref }) => transaction.delete(ref));
  });
  return link.email;
}

/** Wrong tries use up the code but not its link, so a stranger's guesses lock nobody out. */
export async function spendCode(email: string, code: string): Promise<void> {
  // A throw would roll back the count of tries, so the failure is carried out of the transaction.
  const failure = await db.runTransaction(async (transaction): Promise<MagicLinkFailure | null> => {
    const { docs } = await transaction.get(linksOf(email));
    const live = docs.filter((link) => isLive(link.data()));
    const open = live.filter((link) => link.data().wrongTries < TRIES_PER_CODE);
    if (open.some((link) => link.data().codeHash === hashCode(link.id, code))) {
      docs.forEach((link) => transaction.delete(link.ref));
      return null;
    }
    open.forEach((link) => transaction.update(link.ref, { wrongTries: link.data().wrongTries + 1 }));
    return live.length > 0 && open.length === 0 ? 'too_many_tries' : 'code_wrong';
  });
  if (failure) throw new Refusal(failure);
}

export async function forgetAddress(email: string): Promise<void> {
  const { docs } = await linksOf(email).get();
  await Promise.all([mailCounter(email).delete(), ...docs.map(({ ref }) => ref.delete())]);
}
