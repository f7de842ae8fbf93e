import type { cvImport as english } from '../en/cvImport';

export const cvImport: typeof english = {};
