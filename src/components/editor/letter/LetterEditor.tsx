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
import { Field } from '../../shared/Field';
import { Hint } from '../../shared/Hint';
import { Notice } from '../../shared/Notice';
import { Panel } from '../../shared/Panel';
import { Row } from '../../shared/Row';
import { DraftFrame } from '../DraftFrame';
import { TypedField } from '../TypedField';
import { LetterheadSheet } from './LetterheadSheet';
import { LetterSources } from './LetterSources';

export function LetterEditor({ draft, job }: { draft: Draft<LetterContent>; job: JobPosting }): ReactElement {
  const { t } = useTranslation('editor');
  const language = useLanguage();
  const letter = draft.content;
  const apply = useDraft(draft);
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
    <>
      <DraftFrame
        draft={draft}
        job={job}
        status={status}
        unsaved={tooLong}
        evidence={<LetterSources letter={letter} adText={job.rawText} apply={apply} />}
      >
        <View style={layout.stack}>
          <TypedField
            label={t('letter.headline')}
            lines={1}
            submitBehavior="blurAndSubmit"
            stored={letter.headline}
            onSave={(headline) => apply((latest) => ({ ...latest, headline }))}
          />
          <Field label={t('letter.body')} lines={14} scrollEnabled={false} {...body} />
          <DocumentCoverage job={job} content={letter} />
          <Panel flush>
            <Row
              icon="card-account-mail-outline"
              title={t('letter.details')}
              description={[formatDay(letter.date, language), letter.target.company, letter.contact.fullName]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => setEditingHead(true)}
            />
          </Panel>
        </View>
      </DraftFrame>
      {editingHead && <LetterheadSheet letter={letter} apply={apply} onClose={() => setEditingHead(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 } });
