import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypedText } from '../../../hooks/useTypedText';
import { Field } from '../../shared/Field';

/** Reaches the fields at once, while the rest of the screen is deferred. */
export const LetterTyping = createContext<Partial<Record<'headline' | 'body', TypedText>>>({});

export function LetterFields(): ReactElement {
  const { t } = useTranslation('editor');
  const { headline, body } = use(LetterTyping);
  return (
    <>
      <Field label={t('letter.headline')} lines={1} submitBehavior="blurAndSubmit" {...headline} />
      <Field label={t('letter.body')} lines={14} {...body} />
    </>
  );
}
