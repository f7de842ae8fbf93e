import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useServices } from '../../context/ServicesContext';
import { Point } from '../auth/Point';
import { Screen } from '../shared/Screen';
import { ContactSupport } from './ContactSupport';

const TOPICS = [
  { key: 'account', icon: 'cloud-outline' },
  { key: 'device', icon: 'cellphone' },
  { key: 'model', icon: 'creation-outline' },
  { key: 'imports', icon: 'tray-arrow-down' },
  { key: 'signIn', icon: 'email-outline' },
  { key: 'purchases', icon: 'wallet-outline' },
  { key: 'crashes', icon: 'bug-outline' },
  { key: 'deleting', icon: 'delete-outline' },
] as const;

/** Open to everyone, so that it can be read before signing in. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { modelProvider, sentryDsn } = useServices().config;
  return (
    <Screen title={t('privacy.title')}>
      <Text variant="bodyLarge">{t('privacy.intro')}</Text>
      {TOPICS.filter(({ key }) => key !== 'crashes' || sentryDsn).map(({ key, icon }) => (
        <Point
          key={key}
          icon={icon}
          title={t(`privacy.${key}.title`)}
          text={t(`privacy.${key}.text`, { provider: modelProvider })}
        />
      ))}
      <ContactSupport />
    </Screen>
  );
}
