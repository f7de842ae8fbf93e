export const cvImport = {};
