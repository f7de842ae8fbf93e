import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useExport, type ExportOrder } from '../../hooks/useExport';
import { useManuscript } from '../../hooks/useManuscript';
import { usePrintJob } from '../../hooks/usePrintJob';
import { layout } from '../../styles/metrics';
import type { DocumentContent } from '../../types/content';
import type { TailoredDocument } from '../../types/document';
import { Button, type ButtonProps } from '../shared/Button';
import { Loading } from '../shared/Loading';
import { Notice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { LookControls } from './LookControls';
import { PageCount } from './PageCount';
import { PreviewPages } from './PreviewPages';

interface Props {
  document: TailoredDocument & { content: DocumentContent };
  onClose: () => void;
  /** Called when the share sheet for the PDF has closed. */
  onExported: () => void;
}

export function PreviewModal({ document, onClose, onExported }: Props): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const manuscript = useManuscript(document, document.content);
  const { data: job, isPlaceholderData, isError, refetch } = usePrintJob(manuscript);
  const { mutate, status, variables: order } = useExport(document.id, manuscript);
  const [shownHtml, setShownHtml] = useState<string>();

  // Nothing leaves the app before the user has it in front of them.
  const inView = !!job && !isPlaceholderData && job.html === shownHtml;
  const copied = status === 'success' && order.format === 'text';

  function stateOf(format: ExportOrder['format']): Pick<ButtonProps, 'busy' | 'disabled'> {
    const running = status === 'pending' ? order.format : null;
    return { busy: running === format, disabled: !inView || (running !== null && running !== format) };
  }

  const footer = (
    <View style={[layout.fill, layout.stack]}>
      {status === 'error' && <Notice tone="error" message={t(`failures.${order.format}`)} />}
      <View style={layout.wrapRow}>
        <Button
          grow
          icon="file-word-outline"
          label={t('preview.word')}
          onPress={() => mutate({ format: 'word' })}
          {...stateOf('word')}
        />
        <Button
          grow
          icon={copied ? 'check' : 'content-copy'}
          label={copied ? t('common:copied') : t('preview.copyText')}
          onPress={() => mutate({ format: 'text' })}
          {...stateOf('text')}
        />
        <Button
          grow
          mode="filled"
          icon="export-variant"
          label={t('preview.exportPdf')}
          onPress={() => job && mutate({ format: 'pdf', job }, { onSuccess: () => onExported() })}
          {...stateOf('pdf')}
        />
      </View>
    </View>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('preview.title')}
      onRequestClose={onClose}
    >
      <Screen
        title={t('preview.title')}
        onBack={onClose}
        actions={job && <PageCount type={document.type} pages={job.pages.length} />}
        scroll={false}
        footer={footer}
      >
        <LookControls document={document} />
        {isError ? (
          <View style={[layout.column, layout.fill]}>
            <Notice tone="error" message={t('failures.preview')}>
              <Button label={t('common:retry')} onPress={() => void refetch()} />
            </Notice>
          </View>
        ) : job ? (
          <PreviewPages job={job} onShown={() => setShownHtml(job.html)} />
        ) : (
          <Loading />
        )}
      </Screen>
    </Modal>
  );
}
