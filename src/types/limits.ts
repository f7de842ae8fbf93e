/** Most characters or entries per field. firestore.rules allows twice the characters: it counts an emoji as two. */
export const LIMITS = {
  name: 200,
  email: 254,
  phone: 40,
  url: 2_000,
  line: 1_000,
  paragraph: 5_000,
  achievements: 30,
  photo: 150_000,
  adMin: 200,
  ad: 30_000,
  requirements: 60,
  timeline: 100,
  letterBody: 20_000,
  cvFileBytes: 5 * 1024 * 1024,
  cvPages: 20,
  cvText: 60_000,
} as const;
