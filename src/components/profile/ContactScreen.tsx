import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { contactForm } from '../../domain/profile/forms';
import { useProfile } from '../../hooks/useProfile';
import { useUserData } from '../../hooks/useUserData';
import { FormScreen } from '../shared/FormScreen';
import { Notice } from '../shared/Notice';
import { ContactFields } from './ContactFields';
import { PhotoField } from './PhotoField';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const data = useUserData();
  const profile = useProfile();
  const { fullName, email, phone, location } = profile;
  const form = useForm({
    resolver: zodResolver(contactForm),
    defaultValues: { fullName, email, phone, location },
  });
  return (
    <FormScreen
      title={t('common:sections.contact')}
      form={form}
      onSave={(contact) => data.save('profile', { ...profile, ...contact })}
    >
      <ContactFields control={form.control} />
      <PhotoField
        photo={profile.photo ?? null}
        onChange={(photo) => data.save('profile', { ...profile, photo })}
      />
      <Notice tone="neutral" icon="lock-outline" message={t('contact.private')} />
    </FormScreen>
  );
}
