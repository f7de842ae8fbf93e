import { Refusal } from '../../types/refusal';

/** Stops waiting for a silent server. The work itself may still go through. */
export function withDeadline<Result>(work: Promise<Result>, ms: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('timeout')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
