export const TEST_LOGINS = {
  da: { email: 'signe@example.com', label: 'Signe (dansk)' },
  en: { email: 'tom@example.com', label: 'Tom (English)' },
};
