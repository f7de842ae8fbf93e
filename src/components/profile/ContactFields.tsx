import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../types/profile';
import { FormField } from '../shared/FormField';

export function ContactFields({ control }: { control: Control<Contact, unknown> }): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <>
      <FormField
        control={control}
        name="fullName"
        label={t('contact.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="email"
        label={t('contact.email')}
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="phone"
        label={t('contact.phone')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormField control={control} name="location" label={t('contact.location')} autoCapitalize="words" />
    </>
  );
}
