import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDay } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import { layout, TOUCH_TARGET } from '../../styles/metrics';
import type { TailoredDocument } from '../../types/document';
import type { JobPosting } from '../../types/job';
import { ThemePicture } from '../preview/ThemePicture';
import { Hint } from '../shared/Hint';
import { IconAction } from '../shared/IconAction';
import { Panel } from '../shared/Panel';
import { Tag } from '../shared/Tag';
import { Touchable } from '../shared/Touchable';
import { StateTag } from './StateTag';

interface Props {
  document: TailoredDocument;
  /** Left out where the screen is about the job already. */
  job?: JobPosting;
  onOpen: () => void;
  onDelete: () => void;
}

const CLOCK = { da: 'HH.mm', en: 'HH:mm' };

export function DocumentCard({ document, job, onOpen, onDelete }: Props): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const appLanguage = useLanguage();
  const { type, theme, language, createdAt } = document;
  const name = [t(`common:documentTypes.${type}`), job?.company].filter(Boolean).join(' – ');
  return (
    <Panel flush>
      <Touchable role="button" onPress={onOpen}>
        <View style={styles.card}>
          <ThemePicture type={type} theme={theme} language={language} width={48} />
          <View style={[layout.fill, styles.text]}>
            <Text variant="titleMedium" numberOfLines={3} style={styles.besideDelete}>
              {name}
            </Text>
            {job?.title ? (
              <Text variant="bodyMedium" numberOfLines={2}>
                {job.title}
              </Text>
            ) : null}
            <Hint>
              {formatDay(createdAt, appLanguage, 'short')}, {format(createdAt, CLOCK[appLanguage])}
            </Hint>
            <View style={[layout.wrapRow, styles.tags]}>
              <StateTag document={document} />
              <Tag label={t(`common:languages.${language}`)} />
            </View>
          </View>
        </View>
      </Touchable>
      <View style={styles.delete}>
        <IconAction icon="trash-can-outline" label={t('delete', { name })} onPress={onDelete} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 14 },
  text: { gap: 2 },
  besideDelete: { marginRight: TOUCH_TARGET - 14 },
  tags: { gap: 6, marginTop: 6 },
  delete: { position: 'absolute', top: 4, right: 2 },
});
