import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GUTTER, TOUCH_TARGET } from '../../../styles/metrics';
import type { CvContent, Line } from '../../../types/content';
import { Button } from '../../shared/Button';
import { Hint } from '../../shared/Hint';
import { Panel } from '../../shared/Panel';
import { Touchable } from '../../shared/Touchable';
import { useCvEditing } from './cvEditing';
import { PartRow } from './PartRow';

export const SenderBlock = memo(function SenderBlock({
  contact,
  headline,
}: Pick<CvContent, 'contact' | 'headline'>): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { open } = useCvEditing();
  const details = [contact.email, contact.phone, contact.location].filter(Boolean).join(' · ');
  const openHeadline = (line: Line): void => open({ place: { section: 'headline' }, line });
  return (
    <Panel flush style={styles.panel}>
      <Touchable role="button" onPress={() => open('sender')} style={styles.sender}>
        <View>
          <Text variant="titleLarge">{contact.fullName.trim() || t('common:sections.contact')}</Text>
          {details ? <Hint>{details}</Hint> : null}
        </View>
      </Touchable>
      {headline ? (
        <PartRow part={headline} text={headline.text} onPress={() => openHeadline(headline)} />
      ) : (
        <View style={styles.add}>
          <Button
            mode="text"
            icon="plus"
            label={t('cv.add.headline')}
            onPress={() => openHeadline({ id: randomUUID(), text: '', sourceIds: [], origin: 'user' })}
          />
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { paddingVertical: 6 },
  sender: { minHeight: TOUCH_TARGET, paddingHorizontal: GUTTER, paddingVertical: 7 },
  add: { alignItems: 'flex-start', paddingHorizontal: 4 },
});
