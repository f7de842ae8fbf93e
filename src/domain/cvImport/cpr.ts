import { redactCpr } from '../privacy/redact';

const MARK = '\uFFFC';
const LABELLED_MARK = /(?:\b(?:cpr|personn)[\p{L}.: -]{0,14})?\uFFFC/giu;

/** Without any CPR number, and without the label that announced it. */
export function withoutCpr(text: string): string {
  return redactCpr(text, MARK).replace(LABELLED_MARK, '');
}
