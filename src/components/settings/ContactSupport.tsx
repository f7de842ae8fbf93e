import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { toast } from '../../store/feedback';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';

export function ContactSupport(): ReactElement {
  const { t } = useTranslation('settings');
  const { supportEmail } = useServices().config;

  async function write(): Promise<void> {
    try {
      await openURL(`mailto:${supportEmail}`);
    } catch {
      await setStringAsync(supportEmail);
      toast(t('help.noMailApp'));
    }
  }

  return (
    <Panel flush>
      <Row icon="email-outline" title={t('help.contact')} description={supportEmail} onPress={write} />
    </Panel>
  );
}
