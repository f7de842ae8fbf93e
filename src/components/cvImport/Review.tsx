import { groupBy } from 'es-toolkit';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Proposal } from '../../domain/cvImport/proposals';
import { useCvReview } from '../../hooks/useCvReview';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { toast } from '../../store/feedback';
import { layout } from '../../styles/metrics';
import type { CvReading } from '../../types/callables/readCv';
import { SECTION_KEYS } from '../../types/choices';
import type { ProfileDraft } from '../../types/profile';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { Notice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { CorrectionSheet } from './CorrectionSheet';
import { sectionOf } from './describeProposal';
import { ProposalSection } from './ProposalSection';
import { UnplacedText } from './UnplacedText';

interface Props {
  reading: CvReading;
  onCorrect: (draft: ProfileDraft) => void;
  onBack: () => void;
  onDone: () => void;
  above?: ReactNode;
  below?: ReactNode;
}

export function Review({
  reading: { draft, unplaced },
  onCorrect,
  onBack,
  onDone,
  above,
  below,
}: Props): ReactElement {
  const { t } = useTranslation(['cvImport', 'common']);
  const review = useCvReview(draft);
  // Until the profile is here, everything would look new and would be written over it.
  const loaded = useSyncStatus((status) => status.loaded);
  const [correcting, setCorrecting] = useState<Proposal | null>(null);
  const finished = useRef(false);
  const open = review.proposals.filter(({ standing }) => standing !== 'known');
  const known = review.proposals.length - open.length;
  const sections = groupBy(open, sectionOf);
  const hasChanges = open.some(review.isTicked);

  function finish(): void {
    if (finished.current) return;
    finished.current = true;
    if (hasChanges) {
      void review.save();
      toast(t('review.saved'));
    }
    onDone();
  }

  const footer = (
    <Button
      grow
      mode="filled"
      disabled={!loaded}
      label={hasChanges ? t('review.save') : t('common:done')}
      onPress={finish}
    />
  );
  return (
    <Screen title={t('review.title')} onBack={onBack} footer={footer}>
      <View style={layout.stack}>
        {open.length > 0 && <Hint>{t('review.intro')}</Hint>}
        {!loaded && <Notice tone="warning" message={t('review.waiting')} />}
        {draft.experience.length + draft.education.length === 0 && (
          <Notice tone="warning" message={t('review.noHistory')} />
        )}
        {known > 0 && (
          <Notice
            tone="success"
            message={open.length > 0 ? t('review.known', { count: known }) : t('review.nothingNew')}
          />
        )}
        {above}
      </View>
      {SECTION_KEYS.filter((section) => section in sections).map((section) => (
        <ProposalSection
          key={section}
          title={t(`common:sections.${section}`)}
          proposals={sections[section]}
          review={review}
          onCorrect={setCorrecting}
        />
      ))}
      {unplaced.length > 0 && <UnplacedText texts={unplaced} draft={draft} onAdd={setCorrecting} />}
      {below}
      {correcting && (
        <CorrectionSheet
          proposal={correcting}
          draft={draft}
          onChange={onCorrect}
          onClose={() => setCorrecting(null)}
        />
      )}
    </Screen>
  );
}
