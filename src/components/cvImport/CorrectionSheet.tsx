import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Proposal } from '../../domain/cvImport/proposals';
import {
  contactForm,
  educationForm,
  educationValues,
  experienceForm,
  experienceValues,
  itemForm,
  itemValues,
  summaryForm,
} from '../../domain/profile/forms';
import { useLanguage } from '../../hooks/useLanguage';
import type { ProfileDraft, ProfileFields } from '../../types/profile';
import { ContactFields } from '../profile/ContactFields';
import { EducationFields } from '../profile/EducationFields';
import { ExperienceFields } from '../profile/ExperienceFields';
import { ItemFields } from '../profile/ItemFields';
import { FormField } from '../shared/FormField';
import { sectionOf } from './describeProposal';
import { FormSheet } from './FormSheet';
import { SwapNames } from './SwapNames';

interface Props {
  proposal: Proposal;
  draft: ProfileDraft;
  onChange: (draft: ProfileDraft) => void;
  onClose: () => void;
}

const introductionForm = summaryForm.omit({ writingSample: true });

/** Corrects one part of the draft with the profile's own form. A key past the end of its list adds an entry. */
export function CorrectionSheet({ proposal, draft, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation(['cvImport', 'common']);
  const language = useLanguage();
  const section = sectionOf(proposal);
  const sheet = { title: t(`common:sections.${section}`), onClose };
  const { part, key, value } = proposal;

  if (part === 'profile') {
    const onDone = (fields: Partial<ProfileFields>): void =>
      onChange({ ...draft, profile: { ...draft.profile, ...fields } });
    return section === 'contact' ? (
      <FormSheet {...sheet} schema={contactForm} values={draft.profile} onDone={onDone}>
        {(control) => <ContactFields control={control} />}
      </FormSheet>
    ) : (
      <FormSheet {...sheet} schema={introductionForm} values={draft.profile} onDone={onDone}>
        {(control) => (
          <>
            <FormField control={control} name="headline" label={t('fields.headline')} />
            <FormField control={control} name="summary" lines={8} label={t('fields.summary')} />
          </>
        )}
      </FormSheet>
    );
  }

  const onDone = (entry: typeof value): void =>
    onChange({ ...draft, [part]: [...draft[part].slice(0, key), entry, ...draft[part].slice(key + 1)] });
  switch (part) {
    case 'experience':
      return (
        <FormSheet
          {...sheet}
          schema={experienceForm}
          values={experienceValues(value, language)}
          onDone={onDone}
        >
          {(control) => (
            <>
              <SwapNames control={control} />
              <ExperienceFields control={control} />
            </>
          )}
        </FormSheet>
      );
    case 'education':
      return (
        <FormSheet
          {...sheet}
          schema={educationForm}
          values={educationValues(value, language)}
          onDone={onDone}
        >
          {(control) => <EducationFields control={control} />}
        </FormSheet>
      );
    case 'items':
      return (
        <FormSheet {...sheet} schema={itemForm} values={itemValues(value)} onDone={onDone}>
          {(control) => <ItemFields control={control} />}
        </FormSheet>
      );
  }
}
