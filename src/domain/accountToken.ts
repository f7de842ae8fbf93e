import { sha256Hex } from './hash';

/** The UUID (version 8) that the stores put in a user's receipts, which ties a purchase to one account. */
export function accountTokenOf(uid: string): string {
  return sha256Hex(`lapel-account:${uid}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/,
    '$1-$2-8$3-a$4-$5',
  );
}
