import { zodResolver } from '@hookform/resolvers/zod';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recipientForm,
  recipientValues,
  senderForm,
  withRecipient,
  withSender,
} from '../../../domain/editing/forms';
import type { ApplyEdit } from '../../../hooks/useDraft';
import { useLanguage } from '../../../hooks/useLanguage';
import { useLiveForm } from '../../../hooks/useLiveForm';
import { useToday } from '../../../hooks/useToday';
import type { LetterContent } from '../../../types/content';
import { ContactFields } from '../../profile/ContactFields';
import { DateField } from '../../shared/DateField';
import { FormField } from '../../shared/FormField';
import { DetailsSheet } from '../DetailsSheet';

const SenderFields = memo(ContactFields);

interface Props {
  letter: LetterContent;
  apply: ApplyEdit<LetterContent>;
  onClose: () => void;
}

export function LetterheadSheet({ letter, apply, onClose }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const today = useToday();
  const recipient = useLiveForm({
    values: recipientValues(letter, useLanguage()),
    resolver: zodResolver(recipientForm(today)),
    onType: (values) => apply(withRecipient(values, today)),
  });
  const sender = useLiveForm({
    values: letter.contact,
    resolver: zodResolver(senderForm),
    onType: (values) => apply(withSender(values)),
  });
  return (
    <DetailsSheet title={t('letter.details')} forms={[recipient, sender]} onClose={onClose}>
      <DateField control={recipient.control} name="date" precision="day" label={t('letter.date')} />
      <FormField
        control={recipient.control}
        name="company"
        label={t('letter.company')}
        autoCapitalize="words"
      />
      <FormField
        control={recipient.control}
        name="contactPerson"
        label={t('letter.contactPerson')}
        autoCapitalize="words"
      />
      <SenderFields control={sender.control} />
    </DetailsSheet>
  );
}
