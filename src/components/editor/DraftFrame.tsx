import { useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../hooks/useDraft';
import { layout, SECTION_GAP } from '../../styles/metrics';
import type { JobPosting } from '../../types/job';
import { PageIndicator } from '../preview/PageIndicator';
import { PreviewModal } from '../preview/PreviewModal';
import { Button } from '../shared/Button';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Screen } from '../shared/Screen';
import { DraftActions } from './DraftActions';
import { ExportedNotice } from './ExportedNotice';
import { JobHeading } from './JobHeading';
import { MatchingLetter } from './MatchingLetter';
import { OrderSheet, type Order } from './OrderSheet';
import { OutdatedDetailsNotice } from './OutdatedDetailsNotice';
import { PaneTabs, type Pane } from './PaneTabs';

interface Props {
  draft: Draft;
  job: JobPosting;
  /** The document itself. */
  children: ReactNode;
  evidence: ReactNode;
  /** Stays in view above the buttons. */
  status?: ReactNode;
  /** The screen holds text that the draft does not, so saving or exporting would mislead. */
  unsaved?: boolean;
}

/** What the CV's and the letter's editors share: the panes, saving, exporting and ordering another document. */
export function DraftFrame({ draft, job, children, evidence, status, unsaved }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const [chosenPane, setPane] = useState<Pane>('document');
  const pane = useDeferredValue(chosenPane);
  const [order, setOrder] = useState<Order | null>(null);
  const [previewing, setPreviewing] = useState(false);
  const [exports, setExports] = useState(0);
  // The notice stays after an edit, or the text would jump from under the first keystroke.
  const [exported, setExported] = useState(false);
  if (draft.state === 'exported' && !exported) setExported(true);
  // A sheet would cover Consent and Credits, which it leads to.
  const focused = useIsFocused();

  const preview = useCallback(() => setPreviewing(true), []);

  function onExported(): void {
    setPreviewing(false);
    setExports(exports + 1);
  }

  const letterOffer = draft.type === 'cv' && (
    <MatchingLetter jobId={job.id} language={draft.language} onOrder={setOrder} />
  );
  return (
    <Screen
      title={t(`common:documentTypes.${draft.type}`)}
      actions={<Button mode="text" label={t('regenerate.action')} onPress={() => setOrder('regenerate')} />}
      scrollToTopOn={exports}
      footer={<DraftActions status={status} disabled={unsaved} onExport={preview} />}
    >
      <View style={layout.stack}>
        <JobHeading job={job}>
          {draft.type === 'cv' && <PageIndicator document={draft} content={draft.content} />}
        </JobHeading>
        <OutdatedDetailsNotice draft={draft} job={job} />
        {exported && <ExportedNotice draft={draft} job={job} />}
        {exported && letterOffer}
        <PaneTabs type={draft.type} value={chosenPane} onChange={setPane} />
        {/* Stays mounted, so that coming back to it is instant. */}
        <View style={[styles.pane, pane !== 'document' && styles.hidden]}>
          {children}
          <Panel flush>
            <Row
              icon="palette-outline"
              title={t('previewAndTheme')}
              description={t(`common:themes.${draft.theme}`)}
              disabled={unsaved}
              onPress={preview}
            />
          </Panel>
          {!exported && letterOffer}
        </View>
        {pane === 'evidence' && <View style={styles.pane}>{evidence}</View>}
      </View>
      {order && focused && (
        <OrderSheet order={order} draft={draft} job={job} onClose={() => setOrder(null)} />
      )}
      {previewing && (
        <PreviewModal document={draft} onClose={() => setPreviewing(false)} onExported={onExported} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SECTION_GAP, marginTop: 4 },
  hidden: { display: 'none' },
});
