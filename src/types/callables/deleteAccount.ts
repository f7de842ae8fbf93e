import { z } from 'zod';
import type { Callable } from '../callable';

/** Safe to call again after a failure. */
export const DELETE_ACCOUNT = {
  name: 'deleteAccount',
  request: z.strictObject({}),
  response: z.object({}),
  timeoutMs: 110_000,
} satisfies Callable;
