import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { Callable } from '../../../src/types/callable';
import { Refusal } from '../../../src/types/refusal';
import { logFault } from './logFault';

/** The app reads `details.reason`. These are for monitoring and other clients. */
const STATUS_OF_REASON: Record<string, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  limit_reached: 'resource-exhausted',
  timeout: 'deadline-exceeded',
  not_configured: 'unavailable',
  model_unavailable: 'unavailable',
  store_unavailable: 'unavailable',
};

export interface Endpoint<Contract extends Callable, Caller> {
  /** Says who is calling, or refuses. */
  caller: (call: CallableRequest) => Caller | Promise<Caller>;
  handle: (caller: Caller, request: z.output<Contract['request']>) => Promise<z.input<Contract['response']>>;
}

export async function answerCall<Contract extends Callable, Caller>(
  contract: Contract,
  endpoint: Endpoint<Contract, Caller>,
  call: CallableRequest,
): Promise<z.input<Contract['response']>> {
  try {
    const caller = await endpoint.caller(call);
    const request = contract.request.safeParse(call.data);
    if (!request.success) throw new Refusal('invalid_request');
    return await endpoint.handle(caller, request.data as z.output<Contract['request']>);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      logFault(`${contract.name} failed`, error);
      throw new HttpsError('internal', 'failed', { reason: 'failed' });
    }
    const { reason, message } = error;
    logger.info(`${contract.name} refused: ${message}`, { reason });
    throw new HttpsError(STATUS_OF_REASON[reason] ?? 'failed-precondition', reason, { reason });
  }
}
