import * as logger from 'firebase-functions/logger';

const PLAIN_CODE = /^[\w/-]{1,60}$/;

/** Logs an error's kind and where it arose. Its message stays out: libraries quote addresses and text in it. */
export function logFault(event: string, error: unknown): void {
  if (!(error instanceof Error)) return logger.error(event);
  const code = 'code' in error && PLAIN_CODE.test(String(error.code)) ? String(error.code) : undefined;
  const messageLines = error.message.split('\n').length;
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(messageLines)
    .filter((line) => line.startsWith('    at '));
  logger.error(event, { kind: error.name, code, frames });
}
