import type { ReactElement, ReactNode } from 'react';
import { omissionsAt } from '../../../domain/editing/leftOut';
import type { CvSection } from '../../../domain/pages/sections';
import { WORDING } from '../../../domain/pages/wording';
import { Section } from '../../shared/Section';
import { OmissionNote } from '../evidence/OmissionNote';
import { useCvEditing } from './cvEditing';

/** A section under the heading that it is printed with, followed by what the checks left out of it. */
export function Block({ section, children }: { section: CvSection; children: ReactNode }): ReactElement {
  const { language, omissions, sources } = useCvEditing().material;
  return (
    <Section title={WORDING[language].headings[section]}>
      {children}
      {omissionsAt({ section }, omissions).map((omission, index) => (
        <OmissionNote key={index} omission={omission} sources={sources} />
      ))}
    </Section>
  );
}
