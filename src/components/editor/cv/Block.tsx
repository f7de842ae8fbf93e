import type { ReactElement, ReactNode } from 'react';
import { omissionsAt } from '../../../domain/editing/leftOut';
import type { CvSection } from '../../../domain/pages/sections';
import { WORDING } from '../../../domain/pages/wording';
import { Section } from '../../shared/Section';
import { OmissionNote } from '../evidence/OmissionNote';
import { useCvEditing } from './cvEditing';

export function Omissions(place: { section: CvSection; entryId?: string }): ReactElement[] {
  const { omissions, sources } = useCvEditing().material;
  return omissionsAt(place, omissions).map((omission, index) => (
    <OmissionNote key={index} omission={omission} sources={sources} />
  ));
}

/** A section under its printed heading, then what the checks left out of it. A job shows its own omissions. */
export function Block({ section, children }: { section: CvSection; children: ReactNode }): ReactElement {
  const { language } = useCvEditing().material;
  return (
    <Section title={WORDING[language].headings[section]}>
      {children}
      {section !== 'experience' && <Omissions section={section} />}
    </Section>
  );
}
