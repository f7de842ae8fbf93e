import type { addJob as english } from '../en/addJob';

export const addJob: typeof english = {};
