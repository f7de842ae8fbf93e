/** Any call can end in one of these. */
export const GENERAL_FAILURES = [
  'offline',
  'unreachable',
  'timeout',
  'unauthenticated',
  'invalid_request',
  'rate_limited',
  'not_configured',
  'failed',
] as const;
export type GeneralFailure = (typeof GENERAL_FAILURES)[number];

export const MODEL_FAILURES = [
  'model_unavailable',
  'model_refused',
  'reply_cut_off',
  'reply_invalid',
] as const;

export const GENERATION_FAILURES = [
  ...GENERAL_FAILURES,
  ...MODEL_FAILURES,
  'no_consent',
  'no_credits',
  'empty_profile',
  'not_found',
  'unfaithful',
] as const;
export type GenerationFailure = (typeof GENERATION_FAILURES)[number];

/** An expected failure. It carries a code and no user text, so it may be logged and each screen words it. */
export class Refusal<Reason extends string = string> extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, message: string = reason) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

/** The error's code if it is one of `known`, and otherwise `failed`. */
export function reasonOf<Reason extends string>(error: unknown, known: readonly Reason[]): Reason | 'failed' {
  return known.find((reason) => error instanceof Refusal && error.reason === reason) ?? 'failed';
}
