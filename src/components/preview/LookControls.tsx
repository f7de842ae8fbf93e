import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { useUserData } from '../../hooks/useUserData';
import { layout } from '../../styles/metrics';
import { THEMES } from '../../types/choices';
import type { TailoredDocument } from '../../types/document';
import { Chip } from '../shared/Chip';
import { Row } from '../shared/Row';

/** A change of look is an edit like any other: it makes the document a draft again. */
export function LookControls({ document }: { document: TailoredDocument }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const data = useUserData();
  const { photo } = useProfile();
  const change = (look: Partial<Pick<TailoredDocument, 'theme' | 'showPhoto'>>): void =>
    void data.update('documents', document.id, { ...look, state: 'draft', pdfKey: null });
  return (
    <View style={[layout.column, styles.controls]}>
      <View role="radiogroup" aria-label={t('theme')} style={[layout.wrapRow, styles.themes]}>
        {THEMES.map((theme) => (
          <Chip
            key={theme}
            label={t(`common:themes.${theme}`)}
            selected={theme === document.theme}
            onPress={() => theme !== document.theme && change({ theme })}
          />
        ))}
      </View>
      {document.type === 'cv' && photo ? (
        <Row
          role="switch"
          title={t('preview.showPhoto')}
          checked={!!document.showPhoto}
          onPress={() => change({ showPhoto: !document.showPhoto })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: 0 },
  themes: { justifyContent: 'center', gap: 6, padding: 8 },
});
