import { LANGUAGES } from '../../src/types/common';
import { createUser } from './createUser';
import { SAMPLE_JOBS } from './jobs';
import { TEST_LOGINS } from './logins';
import { SAMPLE_PROFILES } from './profiles';

/** Leaves a login that already exists as it is, so what was entered survives a restart. */
export async function seedTestLogins(): Promise<void> {
  for (const language of LANGUAGES) {
    const setup = {
      email: TEST_LOGINS[language].email,
      profile: SAMPLE_PROFILES[language],
      jobs: SAMPLE_JOBS[language],
      credits: 10,
    };
    await createUser(setup).catch((error: { code?: string }) => {
      if (error.code !== 'auth/email-already-exists') throw error;
    });
  }
}
