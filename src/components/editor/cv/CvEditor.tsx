import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useDraft, type Draft } from '../../../hooks/useDraft';
import { useFullProfile } from '../../../hooks/useProfile';
import type { CvContent } from '../../../types/content';
import type { JobPosting } from '../../../types/job';
import { Deferred } from '../Deferred';
import { DraftFrame } from '../DraftFrame';
import { BeforeAndAfter } from '../evidence/BeforeAndAfter';
import { CvBlocks } from './CvBlocks';
import { CvEditingContext, type Opened } from './cvEditing';
import { EntrySheet } from './EntrySheet';
import { ItemSheet } from './ItemSheet';
import { LineSheet } from './LineSheet';
import { SenderSheet } from './SenderSheet';

function OpenSheet({ opened, cv }: { opened: Opened; cv: CvContent }): ReactElement {
  if (opened === 'sender') return <SenderSheet contact={cv.contact} />;
  if ('line' in opened) return <LineSheet cv={cv} {...opened} />;
  return 'entry' in opened ? <EntrySheet cv={cv} {...opened} /> : <ItemSheet cv={cv} {...opened} />;
}

function CvEditing({ draft, children }: { draft: Draft<CvContent>; children: ReactNode }): ReactElement {
  const { content: cv, language } = draft;
  const { sources, omissions } = cv;
  const profile = useFullProfile();
  const apply = useDraft(draft);
  const [opened, open] = useState<Opened | null>(null);
  const editing = useMemo(
    () => ({ material: { profile, language, sources, omissions }, apply, open }),
    [profile, language, sources, omissions, apply],
  );
  return (
    <CvEditingContext value={editing}>
      <Deferred>{children}</Deferred>
      {opened && <OpenSheet opened={opened} cv={cv} />}
    </CvEditingContext>
  );
}

export function CvEditor({ draft, job }: { draft: Draft<CvContent>; job: JobPosting }): ReactElement {
  const { content: cv, language } = draft;
  return (
    <CvEditing draft={draft}>
      <DraftFrame
        draft={draft}
        job={job}
        evidence={<BeforeAndAfter cv={cv} language={language} adText={job.rawText} />}
      >
        <CvBlocks cv={cv} job={job} />
      </DraftFrame>
    </CvEditing>
  );
}
