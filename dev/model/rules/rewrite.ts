import { mapValues } from 'es-toolkit';
import type { RewriteData } from '../../../functions/src/tailoring/checks/rewrite';

/** It has no other wording to offer, so the user's own words stand in. */
export function answerRewrite({ stopped }: RewriteData): object {
  return mapValues(stopped, () => null);
}
