import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changedSections, compareSection } from '../../../domain/editing/comparison';
import type { CvSection } from '../../../domain/pages/sections';
import { WORDING } from '../../../domain/pages/wording';
import { layout } from '../../../styles/metrics';
import type { Language } from '../../../types/common';
import type { CvContent } from '../../../types/content';
import { Chip } from '../../shared/Chip';
import { Hint } from '../../shared/Hint';
import { AdWordingKey } from './AdWording';
import { ComparisonCards } from './ComparisonCards';

interface Props {
  cv: CvContent;
  language: Language;
  adText: string;
}

export function BeforeAndAfter({ cv, language, adText }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const sections = changedSections(cv);
  const [picked, pick] = useState<CvSection>();
  const chosen = sections.find((section) => section === picked) ?? sections[0];
  const shown = useDeferredValue(chosen);
  if (!shown) return <Hint>{t('comparison.unchanged')}</Hint>;
  return (
    <View style={layout.stack}>
      <View role="radiogroup" aria-label={t('comparison.section')} style={layout.wrapRow}>
        {sections.map((section) => (
          <Chip
            key={section}
            label={WORDING[language].headings[section]}
            selected={section === chosen}
            onPress={() => pick(section)}
          />
        ))}
      </View>
      <AdWordingKey />
      {compareSection(cv, shown).map((comparison) => (
        <ComparisonCards key={comparison.id} comparison={comparison} adText={adText} />
      ))}
    </View>
  );
}
