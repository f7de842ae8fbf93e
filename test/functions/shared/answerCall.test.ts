import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { answerCall } from '../../../functions/src/shared/answerCall';
import { DELETE_ACCOUNT } from '../../../src/types/callables/deleteAccount';
import { Refusal } from '../../../src/types/refusal';

vi.mock('firebase-functions/logger');

function answerWhenHandlerThrows(error: unknown) {
  const endpoint = { caller: () => 'uid', handle: () => Promise.reject(error) };
  return answerCall(DELETE_ACCOUNT, endpoint, { data: {} } as CallableRequest).catch((answer) =>
    answer.toJSON(),
  );
}

test('a refusal reaches the caller as its reason', async () => {
  expect(await answerWhenHandlerThrows(new Refusal('no_credits', 'For the log only'))).toEqual({
    status: 'FAILED_PRECONDITION',
    message: 'no_credits',
    details: { reason: 'no_credits' },
  });
});

test('a fault is logged by its kind and place, and what it quotes goes nowhere', async () => {
  const fault = Object.assign(
    new RangeError('550 ida@example.com is unknown\n    at Ravnsø Sygehus I led a ward'),
    {
      code: 'EENVELOPE',
      rejected: ['ida@example.com'],
    },
  );
  const answers = [await answerWhenHandlerThrows(fault), await answerWhenHandlerThrows('ida@example.com')];
  const logged = JSON.stringify(vi.mocked(logger.error).mock.calls);

  expect(answers).toEqual(
    Array(2).fill({ status: 'INTERNAL', message: 'failed', details: { reason: 'failed' } }),
  );
  expect(logged).toMatch(/deleteAccount failed.*RangeError.*EENVELOPE.*answerCall\.test\.ts/);
  expect(logged).not.toMatch(/ida@|Ravnsø/);
});
