import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from 'react-native-paper';
import { pickPhoto } from '../../services/photo';
import { layout } from '../../styles/metrics';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Notice } from '../shared/Notice';
import { Section } from '../shared/Section';

interface Props {
  photo: string | null;
  onChange: (photo: string | null) => void;
}

export function PhotoField({ photo, onChange }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const [failed, setFailed] = useState(false);

  async function pick(): Promise<void> {
    setFailed(false);
    try {
      onChange((await pickPhoto()) ?? photo);
    } catch {
      setFailed(true);
    }
  }

  return (
    <Section title={t('photo.title')}>
      <Hint>{t('photo.hint')}</Hint>
      <View style={layout.wrapRow}>
        {photo && <Avatar.Image role="img" aria-label={t('photo.title')} size={72} source={{ uri: photo }} />}
        <Button icon="image-outline" label={t('photo.pick')} onPress={pick} />
        {photo && <Button mode="text" label={t('photo.remove')} onPress={() => onChange(null)} />}
      </View>
      {failed && <Notice tone="error" message={t('photo.failed')} />}
    </Section>
  );
}
