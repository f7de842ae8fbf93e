import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lineList, withinEntry } from '../../../domain/editing/lists';
import { ownLine } from '../../../domain/editing/ownWords';
import { WORDING } from '../../../domain/pages/wording';
import { useCvPart } from '../../../hooks/useCvPart';
import { useTypedText } from '../../../hooks/useTypedText';
import type { CvContent } from '../../../types/content';
import { Field, type FieldProps } from '../../shared/Field';
import { useCvEditing, type OpenLine } from './cvEditing';
import { PartSheet } from './PartSheet';

interface TypedFieldProps extends FieldProps {
  stored: string;
  onSave: (text: string) => void;
}

function TypedField({ stored, onSave, ...field }: TypedFieldProps): ReactElement {
  return <Field {...field} {...useTypedText(stored, onSave)} />;
}

export function LineSheet({ cv, place, line }: OpenLine & { cv: CvContent }): ReactElement {
  const { t } = useTranslation('editor');
  const { apply, material } = useCvEditing();
  const [asOpened] = useState(cv);
  const editing = useCvPart(cv, lineList(place), line, (edit) => apply(withinEntry(place, asOpened, edit)));
  const { part } = editing;
  const own = ownLine(part, place.section, cv.sources);
  return (
    <PartSheet
      title={
        place.section === 'headline' ? t('cv.headline') : WORDING[material.language].headings[place.section]
      }
      editing={editing}
      isBlank={part.text.trim() === ''}
      onOwnWords={own ? () => editing.replace(own) : undefined}
    >
      <TypedField
        key={editing.revision}
        label={t('cv.text')}
        lines={3}
        // The keyboard would hide the sources, which a new line does not have.
        autoFocus={line.text === ''}
        stored={part.text}
        onSave={(text) => editing.type({ text })}
      />
    </PartSheet>
  );
}
