import { onCall, onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { MemoryOption } from 'firebase-functions/options';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Callable } from '../../src/types/callable';
import { DELETE_ACCOUNT } from '../../src/types/callables/deleteAccount';
import { EXCHANGE_MAGIC_LINK, SEND_MAGIC_LINK } from '../../src/types/callables/magicLink';
import { VERIFY_PURCHASE } from '../../src/types/callables/verifyPurchase';
import type { Stores } from './purchases/stores';
import { answerCall, type Endpoint } from './shared/answerCall';
import { liveUser, networkAddress, verifiedUser } from './shared/caller';
import type { SettingName } from './shared/settings';

/** What an entry point hands to the server. */
interface ServerParts {
  region: string | Expression<string>;
  /** The settings that come from Secret Manager, by the functions that may read them. */
  secrets: { mail: SettingName[]; model: SettingName[] };
  stores: Stores;
}

interface Resources {
  secrets?: SettingName[];
  memory?: MemoryOption;
  /** Calls that one instance takes at a time. */
  concurrency?: number;
}

/** A function outlives the app's wait, so that it can put things in order after a timeout. */
const SPARE_SECONDS = 10;

/** Each function imports its handler when first called, so that none loads another's libraries. */
export function buildFunctions({ region, secrets, stores }: ServerParts): Record<string, HttpsFunction> {
  function callable<Contract extends Callable, Caller>(
    contract: Contract,
    { caller, handle, ...resources }: Endpoint<Contract, Caller> & Resources,
  ): HttpsFunction {
    const timeoutSeconds = contract.timeoutMs / 1000 + SPARE_SECONDS;
    return onCall({ region, timeoutSeconds, ...resources }, (call) =>
      answerCall(contract, { caller, handle }, call),
    );
  }

  return {
    sendMagicLink: callable(SEND_MAGIC_LINK, {
      caller: networkAddress,
      handle: async (network, request) =>
        (await import('./auth/sendMagicLink')).sendMagicLink(network, request),
      secrets: secrets.mail,
    }),
    signInPage: onRequest({ region }, async (request, response) => {
      const { signInPage, SIGN_IN_PAGE_HEADERS } = await import('./auth/signInPage');
      response.set(SIGN_IN_PAGE_HEADERS).send(signInPage(request.query.language));
    }),
    exchangeMagicLink: callable(EXCHANGE_MAGIC_LINK, {
      caller: networkAddress,
      handle: async (_network, proof) => (await import('./auth/exchangeMagicLink')).exchangeMagicLink(proof),
    }),

    verifyPurchase: callable(VERIFY_PURCHASE, {
      caller: liveUser,
      handle: async (uid, request) =>
        (await import('./purchases/verifyPurchase')).verifyPurchase(uid, request, stores),
      memory: '512MiB',
    }),
    appleNotification: onRequest({ region }, async (request, response) => {
      const { takeAppleNotification } = await import('./purchases/appleNotification');
      response.sendStatus(await takeAppleNotification(request.body, await stores.apple()));
    }),
    collectPlayRefunds: onSchedule({ region, schedule: 'every 6 hours', timeoutSeconds: 540 }, async () =>
      (await import('./purchases/collectPlayRefunds')).collectPlayRefunds(await stores.google()),
    ),

    deleteAccount: callable(DELETE_ACCOUNT, {
      // Not `liveUser`: a deletion that failed halfway must be able to run again.
      caller: verifiedUser,
      handle: async (uid) => (await import('./account/deleteAccount')).deleteAccount(uid),
    }),
    finishDeletions: onSchedule({ region, schedule: 'every 30 minutes', timeoutSeconds: 540 }, async () =>
      (await import('./account/deleteAccount')).finishDeletions(),
    ),
  };
}
