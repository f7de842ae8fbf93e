import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { screenSize } from '../../domain/pages/html';
import type { PrintJob } from '../../services/pdf/pdfPrinter';
import { layout, TOUCH_TARGET } from '../../styles/metrics';
import { useLapelTheme } from '../../styles/theme';
import { IconAction } from '../shared/IconAction';
import { PageView } from './PageView';

export function PreviewPages({ job, onShown }: { job: PrintJob; onShown: () => void }): ReactElement {
  const { t } = useTranslation('documents');
  const { colors } = useLapelTheme();
  const [zoomed, setZoomed] = useState(false);
  const pages = job.pages.length;
  const narrow = useWindowDimensions().width < screenSize(pages).width;
  return (
    <View style={[layout.fill, { backgroundColor: colors.surfaceVariant }]}>
      <PageView html={job.html} pages={pages} label={t('preview.pages')} zoomed={zoomed} onShown={onShown} />
      {narrow && (
        <View
          style={[styles.zoom, { backgroundColor: colors.elevation.level3, borderColor: colors.outline }]}
        >
          <IconAction
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(zoomed ? 'preview.zoomOut' : 'preview.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: 16, bottom: 12, borderWidth: 1, borderRadius: TOUCH_TARGET },
});
