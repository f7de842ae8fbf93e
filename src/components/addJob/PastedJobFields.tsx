import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PastedJobEntry } from '../../hooks/usePastedJob';
import { layout } from '../../styles/metrics';
import { FormField } from '../shared/FormField';
import { AdTextField } from './AdTextField';
import { LINK_INPUT } from './linkInput';
import { PasteButton } from './PasteButton';

export function PastedJobFields({
  entry: { form, reading, setText },
}: {
  entry: PastedJobEntry;
}): ReactElement {
  const { t } = useTranslation('addJob');
  const { control } = form;
  const values = useWatch({ control });

  function hintFor(name: 'title' | 'company'): string | undefined {
    if (!reading || values[name] !== reading[name]) return undefined;
    return t(reading[name] ? 'fields.filledIn' : 'fields.notShown');
  }

  return (
    <View style={layout.stack}>
      <AdTextField control={control} name="text" onChange={setText} />
      {!values.text && <PasteButton onPaste={setText} />}
      <FormField control={control} name="title" label={t('fields.title')} hint={hintFor('title')} />
      <FormField
        control={control}
        name="company"
        label={t('fields.company')}
        hint={hintFor('company')}
        autoCapitalize="words"
      />
      <FormField control={control} name="sourceUrl" label={t('fields.link')} {...LINK_INPUT} />
    </View>
  );
}
