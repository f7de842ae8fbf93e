import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reading } from '../../domain/cvImport/readOnDevice';
import { useCvReading } from '../../hooks/useCvReading';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { Field } from '../shared/Field';
import { Hint } from '../shared/Hint';
import { Notice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { FileCard } from './FileCard';
import { ReadFailure } from './ReadFailure';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onRead: (reading: Reading) => void;
}

export function ChooseSource({ text, onChangeText, onRead }: Props): ReactElement {
  const { t } = useTranslation('cvImport');
  const [pasting, setPasting] = useState(text !== '');
  const { fromFile, fromText, busy, fileName, failure } = useCvReading(onRead);
  const footer = pasting ? (
    <Button grow mode="filled" label={t('paste.read')} busy={busy} onPress={() => fromText(text)} />
  ) : (
    <Button
      grow
      mode="filled"
      icon="file-upload-outline"
      label={t('file.choose')}
      busy={busy}
      onPress={fromFile}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <View style={layout.stack}>
        {failure ? (
          <ReadFailure failure={failure} title={fileName ?? undefined} />
        ) : (
          <Hint>{t('intro')}</Hint>
        )}
        <View role="radiogroup" aria-label={t('title')} style={layout.wrapRow}>
          <Chip label={t('file.tab')} selected={!pasting} onPress={() => setPasting(false)} />
          <Chip label={t('paste.tab')} selected={pasting} onPress={() => setPasting(true)} />
        </View>
        {pasting ? (
          <Field
            label={t('paste.label')}
            hint={t('paste.hint')}
            lines={10}
            autoCorrect={false}
            value={text}
            onChangeText={onChangeText}
          />
        ) : (
          <>
            <FileCard disabled={busy} readingName={busy ? fileName : null} onPress={fromFile} />
            <Notice icon="shield-check-outline" message={t('file.privacy')} />
            <Notice
              tone="neutral"
              icon="linkedin"
              title={t('file.linkedInTitle')}
              message={t('file.linkedIn')}
            />
          </>
        )}
      </View>
    </Screen>
  );
}
