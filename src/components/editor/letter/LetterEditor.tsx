import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../domain/dates/format';
import { letterWordCount } from '../../../domain/editing/letter';
import { useDraft, type Draft } from '../../../hooks/useDraft';
import { useLanguage } from '../../../hooks/useLanguage';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTypedText } from '../../../hooks/useTypedText';
import { layout } from '../../../styles/metrics';
import type { LetterContent } from '../../../types/content';
import type { JobPosting } from '../../../types/job';
import { LIMITS } from '../../../types/limits';
import { DocumentCoverage } from '../../match/DocumentCoverage';
import { PageIndicator } from '../../preview/PageIndicator';
import { Hint } from '../../shared/Hint';
import { Notice } from '../../shared/Notice';
import { Panel } from '../../shared/Panel';
import { Row } from '../../shared/Row';
import { Deferred } from '../Deferred';
import { DraftFrame } from '../DraftFrame';
import { LetterFields, LetterTyping } from './LetterFields';
import { LetterheadSheet } from './LetterheadSheet';
import { LetterSources } from './LetterSources';

export function LetterEditor({ draft, job }: { draft: Draft<LetterContent>; job: JobPosting }): ReactElement {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const letter = draft.content;
  const apply = useDraft(draft);
  const headline = useTypedText(letter.headline, (text) =>
    apply((latest) => ({ ...latest, headline: text })),
  );
  const body = useTypedText(
    letter.body,
    (text) => apply((latest) => ({ ...latest, body: text })),
    LIMITS.letterBody,
  );
  const [editingHead, setEditingHead] = useState(false);
  const tooLong = body.value.length > LIMITS.letterBody;
  useLeaveGuard(tooLong);

  const status = tooLong ? (
    <Notice
      tone="error"
      message={t('letter.tooLong', { limit: LIMITS.letterBody.toLocaleString(language) })}
    />
  ) : (
    <View style={styles.status}>
      <View style={layout.fill}>
        <PageIndicator document={draft} content={letter} />
      </View>
      <Hint>{t('letter.words', { count: letterWordCount(letter) })}</Hint>
    </View>
  );

  return (
    <LetterTyping value={{ headline, body }}>
      <Deferred>
        <DraftFrame
          draft={draft}
          job={job}
          status={status}
          unsaved={tooLong}
          evidence={<LetterSources letter={letter} adText={job.rawText} apply={apply} />}
        >
          <View style={layout.stack}>
            <LetterFields />
            <DocumentCoverage job={job} content={letter} />
            <Panel flush>
              <Row
                icon="card-account-mail-outline"
                title={t('letter.details')}
                description={[
                  formatDay(letter.date, language),
                  letter.target.company,
                  letter.contact.fullName,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => setEditingHead(true)}
              />
            </Panel>
          </View>
        </DraftFrame>
      </Deferred>
      {editingHead && <LetterheadSheet letter={letter} apply={apply} onClose={() => setEditingHead(false)} />}
    </LetterTyping>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 } });
