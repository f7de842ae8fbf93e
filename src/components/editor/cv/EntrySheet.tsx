import { zodResolver } from '@hookform/resolvers/zod';
import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { entryFields, entryForm, entryValues, type EntryValues } from '../../../domain/editing/forms';
import { entryList } from '../../../domain/editing/lists';
import { ownFields, profileEntries } from '../../../domain/editing/profileParts';
import { WORDING } from '../../../domain/pages/wording';
import { useCvPart } from '../../../hooks/useCvPart';
import { useLanguage } from '../../../hooks/useLanguage';
import { useLiveForm } from '../../../hooks/useLiveForm';
import type { CvContent } from '../../../types/content';
import { PeriodFields } from '../../profile/PeriodFields';
import { FormField } from '../../shared/FormField';
import { useCvEditing, type OpenEntry } from './cvEditing';
import { PartSheet } from './PartSheet';

const LABELS = {
  experience: { title: 'experience.role', organisation: 'experience.employer' },
  education: { title: 'education.degree', organisation: 'education.institution' },
} as const;

interface FieldsProps {
  control: Control<EntryValues, unknown, z.output<typeof entryForm>>;
  section: OpenEntry['section'];
  isNew: boolean;
}

const EntryFields = memo(function EntryFields({ control, section, isNew }: FieldsProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormField control={control} name="title" label={t(LABELS[section].title)} autoFocus={isNew} />
      <FormField
        control={control}
        name="organisation"
        label={t(LABELS[section].organisation)}
        autoCapitalize="words"
      />
      <PeriodFields control={control} />
    </>
  );
});

export function EntrySheet({ cv, section, entry }: OpenEntry & { cv: CvContent }): ReactElement {
  const { apply, material } = useCvEditing();
  const editing = useCvPart(cv, entryList(section), entry, apply);
  const { part } = editing;
  const { control, finish } = useLiveForm({
    values: entryValues(part, useLanguage()),
    revision: editing.revision,
    resolver: zodResolver(entryForm),
    onType: (values) => editing.type(entryFields(values)),
  });
  const own = ownFields(
    part,
    ['title', 'organisation', 'startDate', 'endDate'],
    profileEntries(section, material),
  );
  return (
    <PartSheet
      title={WORDING[material.language].headings[section]}
      editing={editing}
      isBlank={`${part.title}${part.organisation}`.trim() === '' && part.lines.length === 0}
      onOwnWords={own ? () => editing.replace(own.fields, own.source) : undefined}
      saveFields={finish}
    >
      <EntryFields control={control} section={section} isNew={editing.isNew} />
    </PartSheet>
  );
}
