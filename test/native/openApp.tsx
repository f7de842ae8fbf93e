import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { renderRouter } from 'expo-router/testing-library';
import { onAuthStateChanged } from 'firebase/auth';
import { createProfileFromDraft } from '../../dev/logins/createProfileFromDraft';
import { SAMPLE_JOBS } from '../../dev/logins/jobs';
import { SAMPLE_PROFILES } from '../../dev/logins/profiles';
import { ServicesContext } from '../../src/context/ServicesContext';
import { newJob } from '../../src/domain/postings/newJob';
import { readAd } from '../../src/domain/postings/readAd';
import { systemPrinter } from '../../src/services/pdf/systemPrinter';
import { FEEDS } from '../../src/services/sync/model';
import { encode, storageKey } from '../../src/services/sync/storedFormat';

export const UID = 'tom';

const [ad] = SAMPLE_JOBS.en;
export const JOB = newJob({ ...readAd(ad.text, '2027-01-07'), ...ad }, { id: 'job-1', userId: UID, now: 1 });

function cachedRecords() {
  let ids = 0;
  const { profile, experience, education, items } = createProfileFromDraft(
    SAMPLE_PROFILES.en,
    UID,
    () => `entry-${++ids}`,
    1,
  );
  return {
    profile: [profile],
    experience,
    education,
    profileItems: items,
    jobs: [JOB],
    consent: [{ id: UID, userId: UID, aiGrantedAt: 1, updatedAt: 1 }],
    ledger: [{ id: 'purchase-1', userId: UID, delta: 1, reason: 'purchase', createdAt: 1 }],
  };
}

/** Starts the whole app from the device's cache, with a profile, one job, consent and one credit. */
export async function openApp(
  initialUrl: string,
  { records = {}, services = {}, signedIn = true, online = false } = {},
) {
  await AsyncStorage.clear();
  for (const feed of FEEDS) {
    await AsyncStorage.setItem(storageKey(UID, 'cursor', feed), JSON.stringify({ newest: 1, since: 1 }));
    for (const record of { ...cachedRecords(), ...records }[feed] ?? []) {
      await AsyncStorage.setItem(
        storageKey(UID, 'record', `${feed}/${record.id}`),
        encode(feed, { record, syncedAt: 1 }),
      );
    }
  }
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: online });
  jest.mocked(onAuthStateChanged).mockImplementation((_auth, listener) => {
    listener(signedIn ? { uid: UID, email: 'tom@example.com' } : null);
    return () => {};
  });
  const handedIn = {
    config: { modelProvider: 'Example AI', supportEmail: 'support@example.com', google: {} },
    firebase: { auth: {}, firestore: {}, functions: {} },
    billing: null,
    pdfStore: null,
    printer: systemPrinter,
    ...services,
  };
  return renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={handedIn}>{children}</ServicesContext>,
  });
}
