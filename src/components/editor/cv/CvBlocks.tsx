import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cvParts, tally } from '../../../domain/editing/evidence';
import { CV_SECTION_ORDER, type CvSection } from '../../../domain/pages/sections';
import { layout } from '../../../styles/metrics';
import type { CvContent } from '../../../types/content';
import type { JobPosting } from '../../../types/job';
import { DocumentCoverage } from '../../match/DocumentCoverage';
import { AfterPaint } from '../../shared/AfterPaint';
import { Button } from '../../shared/Button';
import { CheckSummary } from '../evidence/CheckSummary';
import { EntriesBlock } from './EntriesBlock';
import { ItemsBlock } from './ItemsBlock';
import { ProseBlock } from './ProseBlock';
import { SenderBlock } from './SenderBlock';

function block(section: CvSection, cv: CvContent): ReactElement {
  if (section === 'summary' || section === 'motivation')
    return <ProseBlock key={section} section={section} lines={cv[section]} />;
  if (section === 'experience' || section === 'education')
    return <EntriesBlock key={section} section={section} entries={cv[section]} />;
  return <ItemsBlock key={section} section={section} items={cv[section]} />;
}

export function CvBlocks({ cv, job }: { cv: CvContent; job: JobPosting }): ReactElement {
  const { t } = useTranslation('editor');
  // They unfold where the button was, and stay there while they are filled.
  const [unfolded, unfold] = useState<CvSection[]>([]);
  const filled = CV_SECTION_ORDER.filter(
    (section) => cv[section].length > 0 || cv.omissions.some((omission) => omission.section === section),
  );
  const shown = [...difference(filled, unfolded), ...unfolded];
  const folded = difference(CV_SECTION_ORDER, shown);
  return (
    <>
      <View style={layout.stack}>
        <CheckSummary {...tally(cvParts(cv), cv.omissions)} hint={t('tally.hint')} />
        <DocumentCoverage job={job} content={cv} />
        <SenderBlock contact={cv.contact} headline={cv.headline} />
      </View>
      {shown.map((section) =>
        section === 'summary' ? (
          block(section, cv)
        ) : (
          <AfterPaint key={section}>{block(section, cv)}</AfterPaint>
        ),
      )}
      {folded.length > 0 && (
        <AfterPaint>
          <Button icon="plus" label={t('cv.moreSections')} onPress={() => unfold([...unfolded, ...folded])} />
        </AfterPaint>
      )}
    </>
  );
}
