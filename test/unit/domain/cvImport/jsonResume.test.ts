import { createRequire } from 'node:module';
import { describe, expect, it } from 'vitest';
import { SAMPLE_PROFILES } from '../../../../dev/logins/profiles';
import { toJsonResume } from '../../../../src/domain/cvImport/formats/toJsonResume';
import { readText } from '../../../../src/domain/cvImport/readOnDevice';
import { ITEM_KINDS, type ProfileDraft } from '../../../../src/types/profile';

const schema: { validate: (resume: unknown, done: (errors: unknown) => void) => void } = createRequire(
  import.meta.url,
)('@jsonresume/schema');

const BLANK: ProfileDraft = {
  profile: { fullName: '', email: '', phone: '', location: '', headline: '', summary: '' },
  experience: [],
  education: [],
  items: [],
};
const UNUSUAL: ProfileDraft = {
  profile: {
    ...BLANK.profile,
    fullName: 'ÅSE "Q" Bæk',
    location: 'Nørrebro, København',
    summary: 'To\n\nafsnit',
  },
  experience: [
    {
      role: 'Kok',
      employer: 'Søkroen',
      startDate: '2019-08-15',
      endDate: '2021',
      description: '',
      achievements: ['- 5 % svind'],
    },
  ],
  education: [{ institution: 'Åløkke', degree: 'HF, enkeltfag', startDate: null, endDate: '2008' }],
  items: ITEM_KINDS.map((kind) => ({
    kind,
    label: `A ${kind}`,
    detail: '2024',
    url: 'https://example.com/a%20b?c=d#e',
  })),
};

function withNulls({ profile, experience, education, items }: ProfileDraft): ProfileDraft {
  const undated = { startDate: null, endDate: null };
  return {
    profile,
    experience: experience.map((job) => ({ ...undated, ...job })),
    education: education.map((entry) => ({ ...undated, ...entry })),
    items: items.map((item) => ({ detail: null, url: null, ...item })),
  };
}

describe.each(Object.entries({ ...SAMPLE_PROFILES, blank: BLANK, unusual: UNUSUAL }))(
  'the %s profile as JSON Resume',
  (_, draft) => {
    it("is valid by the format's schema", async () => {
      expect(
        await new Promise((resolve) => schema.validate(JSON.parse(toJsonResume(draft)), resolve)),
      ).toBeNull();
    });

    it('imports back the same', () => {
      expect(readText(toJsonResume(draft))).toEqual({ draft: withNulls(draft), unplaced: [] });
    });
  },
);

it('reads the field names from before version 1, and returns what has no place', () => {
  const { draft, unplaced } = readText(
    `\uFEFF${JSON.stringify({
      basics: { name: 'Ida Krogh', phone: 20000004, website: 'example.com', location: null },
      work: [
        { company: 'Søkroen', position: 'Kok', startDate: 'Aug 2019', endDate: 'one day', highlights: null },
      ],
      education: [{ institution: 'Åløkke', studyType: 'BA', area: 'History', gpa: '3.5', endDate: 2015 }],
      awards: [{ title: 'Årets ret', awarder: 'Madklubben' }],
    })}`,
  );
  expect(draft).toMatchObject({
    profile: { fullName: 'Ida Krogh', phone: '20000004' },
    experience: [{ employer: 'Søkroen', role: 'Kok', startDate: '2019-08', endDate: null }],
    education: [{ degree: 'BA, History', endDate: '2015' }],
    items: [{ kind: 'link', url: 'https://example.com' }],
  });
  expect(unplaced).toEqual(['Søkroen: one day', 'Åløkke: 3.5', 'Årets ret · Madklubben']);
});

it('reads JSON that was copied with its code fence', () => {
  expect(readText(`\`\`\`json\n${toJsonResume(UNUSUAL)}\`\`\``).draft).toEqual(UNUSUAL);
});

it('stores no address that is not a web address', () => {
  const { items } = readText(
    JSON.stringify({ basics: { profiles: [{ network: 'Blog', url: 'javascript:alert(1.5)' }] } }),
  ).draft;
  expect(items).toMatchObject([{ label: 'Blog', url: null }]);
});
