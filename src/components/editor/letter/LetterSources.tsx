import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tally } from '../../../domain/editing/evidence';
import { letterLines, swapSentence } from '../../../domain/editing/letter';
import { ownLine } from '../../../domain/editing/ownWords';
import type { ApplyEdit } from '../../../hooks/useDraft';
import { toast } from '../../../store/feedback';
import { layout } from '../../../styles/metrics';
import type { LetterContent, Line } from '../../../types/content';
import { Panel } from '../../shared/Panel';
import { AdWording, AdWordingKey } from '../evidence/AdWording';
import { CheckSummary } from '../evidence/CheckSummary';
import { Evidence } from '../evidence/Evidence';
import { OmissionNote } from '../evidence/OmissionNote';

interface Props {
  letter: LetterContent;
  adText: string;
  apply: ApplyEdit<LetterContent>;
}

/** The letter as it now reads, sentence by sentence, each with what it rests on. */
export function LetterSources({ letter, adText, apply }: Props): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { sources, omissions } = letter;
  const lines = letterLines(letter);

  function swap(line: Line, own: Line): void {
    apply(swapSentence(line, own));
    toast(t('ownWordsUsed'), { label: t('common:undo'), onPress: () => apply(swapSentence(own, line)) });
  }

  return (
    <View style={layout.stack}>
      <CheckSummary {...tally(lines, omissions)} />
      <AdWordingKey />
      {lines.map((line, index) => {
        const own = letter.body.includes(line.text) && ownLine(line, 'letter', sources);
        return (
          <Panel key={index} style={layout.tightStack}>
            <AdWording text={line.text} adText={adText} />
            <Evidence
              brief
              part={line}
              sources={sources}
              onOwnWords={own ? () => swap(line, { ...own, id: `${line.id}-own` }) : undefined}
            />
          </Panel>
        );
      })}
      {omissions.map((omission, index) => (
        <OmissionNote key={index} omission={omission} sources={sources} />
      ))}
    </View>
  );
}
