import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** The project and its database's address come from the runtime's environment. */
export const adminApp = initializeApp();
export const db = getFirestore(adminApp);

// An optional field may be undefined, which Firestore would otherwise refuse.
db.settings({ ignoreUndefinedProperties: true });
