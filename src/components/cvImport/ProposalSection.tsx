import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTickedAtFirst, type Proposal } from '../../domain/cvImport/proposals';
import type { CvReview } from '../../hooks/useCvReview';
import { Button } from '../shared/Button';
import { Section } from '../shared/Section';
import { ProposalRow } from './ProposalRow';
import { ShortList } from './ShortList';

interface Props {
  title: string;
  proposals: Proposal[];
  review: CvReview;
  onCorrect: (proposal: Proposal) => void;
}

const SHOWN_ITEMS = 5;
const SHOWN_ENTRIES = 20;

export function ProposalSection({ title, proposals, review, onCorrect }: Props): ReactElement {
  const { t } = useTranslation('cvImport');
  const { isTicked, tick } = review;
  const isItems = proposals[0]?.part === 'items';
  const anyTicked = proposals.some(isTicked);
  // "Tick all" leaves out what would replace something: each of those is a question of its own.
  const toggleAll = (): void =>
    anyTicked ? tick(proposals, false) : tick(proposals.filter(isTickedAtFirst), true);
  const action = isItems && proposals.length > SHOWN_ITEMS && (
    <Button mode="text" label={t(anyTicked ? 'review.untickAll' : 'review.tickAll')} onPress={toggleAll} />
  );
  return (
    <Section title={title} action={action}>
      <ShortList shown={isItems ? SHOWN_ITEMS : SHOWN_ENTRIES}>
        {proposals.map((proposal) => (
          <ProposalRow
            key={proposal.key}
            proposal={proposal}
            ticked={isTicked(proposal)}
            onToggle={() => tick([proposal], !isTicked(proposal))}
            onCorrect={() => onCorrect(proposal)}
          />
        ))}
      </ShortList>
    </Section>
  );
}
