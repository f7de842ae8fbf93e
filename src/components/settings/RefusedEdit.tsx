import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useUserSession } from '../../context/SessionContext';
import { recordText } from '../../domain/recordText';
import type { Edit } from '../../services/sync/model';
import { confirm, toast } from '../../store/feedback';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Panel } from '../shared/Panel';
import { Tag } from '../shared/Tag';

export function RefusedEdit({ edit }: { edit: Edit }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { replica, sender } = useUserSession().engine;
  const text = edit.version ? recordText(edit.version.record) : '';

  function retry(): void {
    replica.retry(edit);
    sender.flush();
  }

  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast(t('common:copied'));
  }

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: t('unsent.discardTitle'),
      message: t('unsent.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      destructive: true,
    });
    if (confirmed) replica.discard(edit);
  }

  return (
    <Panel>
      <Tag label={t(`unsent.kinds.${edit.collection}`)} />
      <Text variant="bodyMedium" numberOfLines={8}>
        {text || t(edit.version ? 'unsent.change' : 'unsent.deletion')}
      </Text>
      <View style={layout.wrapRow}>
        <Button icon="refresh" label={t('common:retry')} onPress={retry} />
        {text ? <Button icon="content-copy" label={t('unsent.copy')} onPress={copy} /> : null}
        <Button mode="text" destructive label={t('common:discard.confirm')} onPress={discard} />
      </View>
    </Panel>
  );
}
