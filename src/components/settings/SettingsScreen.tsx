import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useUserSession } from '../../context/SessionContext';
import { formatCredits } from '../../domain/credits';
import { useBalance } from '../../hooks/useBalance';
import { useLanguage } from '../../hooks/useLanguage';
import { useSettings } from '../../hooks/useSettings';
import { useSignOut } from '../../hooks/useSignOut';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Screen } from '../shared/Screen';
import { Section } from '../shared/Section';
import { ChoiceGroup } from './ChoiceGroup';
import { ConsentRow } from './ConsentRow';
import { DownloadDataRow } from './DownloadDataRow';

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES = { da: 'Dansk', en: 'English' };

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'account']);
  const { email } = useUserSession();
  const { settings, update } = useSettings();
  const balance = formatCredits(useBalance(), useLanguage());
  const { signOut, busy } = useSignOut();
  return (
    <Screen tab title={t('common:tabs.settings')}>
      <Section title={t('sections.writing')}>
        <Panel flush>
          <Row
            icon="wallet-outline"
            title={t('credits.title')}
            description={t('credits.balance', { balance })}
            onPress={() => router.push('/settings/credits')}
          />
          <Divider />
          <ConsentRow />
        </Panel>
      </Section>
      <Section title={t('sections.app')}>
        <Panel>
          <ChoiceGroup
            title={t('language')}
            labels={{ system: t('system'), ...LANGUAGE_NAMES }}
            value={settings.appLanguage}
            onChange={(appLanguage) => update({ appLanguage })}
          />
          <ChoiceGroup
            title={t('appearance.title')}
            labels={{ system: t('system'), light: t('appearance.light'), dark: t('appearance.dark') }}
            value={settings.appearance}
            onChange={(appearance) => update({ appearance })}
          />
        </Panel>
      </Section>
      <Section title={t('sections.about')}>
        <Panel flush>
          <Row
            icon="help-circle-outline"
            title={t('help.title')}
            onPress={() => router.push('/settings/help')}
          />
          <Divider />
          <Row
            icon="shield-check-outline"
            title={t('privacy.title')}
            onPress={() => router.push('/settings/privacy')}
          />
          <Divider />
          <DownloadDataRow />
        </Panel>
      </Section>
      <Section title={t('sections.account')}>
        <Panel flush>
          <Row
            icon="logout"
            title={t('account:signOut.action')}
            description={email}
            disabled={busy}
            onPress={signOut}
          />
          <Divider />
          <Row
            destructive
            icon="account-remove-outline"
            title={t('deleteAccount.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </Panel>
      </Section>
      <Hint centred>Lapel {Constants.expoConfig?.version}</Hint>
    </Screen>
  );
}
