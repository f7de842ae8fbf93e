import { onCall, onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { MemoryOption } from 'firebase-functions/options';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Callable } from '../../src/types/callable';
import { DELETE_ACCOUNT } from '../../src/types/callables/deleteAccount';
import { GENERATE_DOCUMENT } from '../../src/types/callables/generateDocument';
import { IMPORT_JOB } from '../../src/types/callables/importJob';
import { EXCHANGE_MAGIC_LINK, SEND_MAGIC_LINK } from '../../src/types/callables/magicLink';
import { READ_CV, READ_CV_WITH_AI } from '../../src/types/callables/readCv';
import { VERIFY_PURCHASE } from '../../src/types/callables/verifyPurchase';
import type { PageFetcher } from './import/fetchPage';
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
  fetchPage: PageFetcher;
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
export function buildFunctions({
  region,
  secrets,
  stores,
  fetchPage,
}: ServerParts): Record<string, HttpsFunction> {
  const common = { region, memory: '512MiB' } as const;

  function callable<Contract extends Callable, Caller>(
    contract: Contract,
    { caller, handle, ...resources }: Endpoint<Contract, Caller> & Resources,
  ): HttpsFunction {
    const timeoutSeconds = contract.timeoutMs / 1000 + SPARE_SECONDS;
    return onCall({ ...common, timeoutSeconds, ...resources }, (call) =>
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
    signInPage: onRequest(common, async (request, response) => {
      const { signInPage, SIGN_IN_PAGE_HEADERS } = await import('./auth/signInPage');
      response.set(SIGN_IN_PAGE_HEADERS).send(signInPage(request.query.language));
    }),
    exchangeMagicLink: callable(EXCHANGE_MAGIC_LINK, {
      caller: networkAddress,
      handle: async (_network, proof) => (await import('./auth/exchangeMagicLink')).exchangeMagicLink(proof),
    }),

    importJob: callable(IMPORT_JOB, {
      caller: liveUser,
      handle: async (uid, request) => (await import('./import/importJob')).importJob(uid, request, fetchPage),
      memory: '1GiB',
      concurrency: 8,
    }),
    readCv: callable(READ_CV, {
      caller: liveUser,
      handle: async (uid, request) => (await import('./cv/readCv')).readCv(uid, request),
      memory: '1GiB',
      concurrency: 4,
    }),
    readCvWithAi: callable(READ_CV_WITH_AI, {
      caller: liveUser,
      handle: async (uid, request) => {
        const { configuredModel } = await import('./shared/configuredModel');
        return (await import('./cv/readCvWithAi')).readCvWithAi(uid, request, configuredModel());
      },
      secrets: secrets.model,
    }),
    generateDocument: callable(GENERATE_DOCUMENT, {
      caller: liveUser,
      handle: async (uid, request) =>
        (await import('./generation/generateDocument')).generateDocument(uid, request),
      secrets: secrets.model,
      concurrency: 40,
    }),

    verifyPurchase: callable(VERIFY_PURCHASE, {
      caller: liveUser,
      handle: async (uid, request) =>
        (await import('./purchases/verifyPurchase')).verifyPurchase(uid, request, stores),
    }),
    appleNotification: onRequest(common, async (request, response) => {
      const { takeAppleNotification } = await import('./purchases/appleNotification');
      response.sendStatus(await takeAppleNotification(request.body, await stores.apple()));
    }),
    collectPlayRefunds: onSchedule({ ...common, schedule: 'every 6 hours', timeoutSeconds: 540 }, async () =>
      (await import('./purchases/collectPlayRefunds')).collectPlayRefunds(await stores.google()),
    ),

    deleteAccount: callable(DELETE_ACCOUNT, {
      // Not `liveUser`: a deletion that failed halfway must be able to run again.
      caller: verifiedUser,
      handle: async (uid) => (await import('./account/deleteAccount')).deleteAccount(uid),
    }),
    finishDeletions: onSchedule({ ...common, schedule: 'every 30 minutes', timeoutSeconds: 540 }, async () =>
      (await import('./account/deleteAccount')).finishDeletions(),
    ),
  };
}
