import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { detectLanguage } from '../../domain/text/language';
import { layout } from '../../styles/metrics';
import { LANGUAGES } from '../../types/common';
import { Notice } from '../shared/Notice';
import { Option } from './Option';
import type { StepProps } from './steps';

export function LanguageStep({ choices, onChoose, adText }: StepProps & { adText: string }): ReactElement {
  const { t } = useTranslation(['wizard', 'common']);
  const adLanguage = useMemo(() => detectLanguage(adText), [adText]);
  return (
    <>
      <View role="radiogroup" aria-label={t('steps.language.title')} style={layout.stack}>
        {LANGUAGES.map((language) => (
          <Option
            key={language}
            title={t(`common:languages.${language}`)}
            checked={choices.language === language}
            onPress={() => onChoose({ language })}
          />
        ))}
      </View>
      {adLanguage && adLanguage !== choices.language && (
        <Notice tone="warning" icon="translate" message={t(`adLanguage.${adLanguage}`)} />
      )}
    </>
  );
}
