import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import type { RequirementMatch } from '../../domain/matching/match';
import { useMatch } from '../../hooks/useMatch';
import type { DocumentType } from '../../types/choices';
import { Sheet } from '../shared/Sheet';
import { EvidenceLines } from './EvidenceLines';
import { RequirementGroup } from './RequirementGroup';

interface Props {
  /** The document's matches. */
  matches: RequirementMatch[];
  type: DocumentType;
  onClose: () => void;
}

export function CoverageSheet({ matches, type, onClose }: Props): ReactElement {
  const { t } = useTranslation('match');
  const profileMatches = useMatch(matches.map(({ requirement }) => requirement));

  function renderDetail(match: RequirementMatch): ReactElement {
    const inProfile = profileMatches[matches.indexOf(match)];
    return (
      <>
        <EvidenceLines evidence={match.evidence} unplaced={type === 'letter'} />
        {match.status !== 'met' && inProfile?.status === 'met' && (
          <>
            <Text variant="labelMedium">{t('coverage.inProfile')}</Text>
            <EvidenceLines evidence={inProfile.evidence} />
          </>
        )}
      </>
    );
  }

  return (
    <Sheet title={t('coverage.title')} onClose={onClose}>
      {(['missing', 'partial', 'met'] as const).map((status) => (
        <RequirementGroup
          key={status}
          status={status}
          title={t(`coverage.groups.${status}`)}
          matches={matches}
          renderDetail={renderDetail}
        />
      ))}
    </Sheet>
  );
}
