export const addJob = {};
