import type { credits as english } from '../en/credits';

export const credits: typeof english = {};
