import { zodResolver } from '@hookform/resolvers/zod';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { senderForm, withSender } from '../../../domain/editing/forms';
import { useLiveForm } from '../../../hooks/useLiveForm';
import type { Contact } from '../../../types/profile';
import { ContactFields } from '../../profile/ContactFields';
import { DetailsSheet } from '../DetailsSheet';
import { useCvEditing } from './cvEditing';

const SenderFields = memo(ContactFields);

export function SenderSheet({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { apply, open } = useCvEditing();
  const sender = useLiveForm({
    values: contact,
    resolver: zodResolver(senderForm),
    onType: (values) => apply(withSender(values)),
  });
  return (
    <DetailsSheet title={t('sections.contact')} forms={[sender]} onClose={() => open(null)}>
      <SenderFields control={sender.control} />
    </DetailsSheet>
  );
}
