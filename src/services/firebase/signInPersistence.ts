import { browserLocalPersistence } from 'firebase/auth';

export const signInPersistence = browserLocalPersistence;
