import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Proposal } from '../../domain/cvImport/proposals';
import { toast } from '../../store/feedback';
import { GUTTER, layout } from '../../styles/metrics';
import { ITEM_KINDS, type ProfileDraft } from '../../types/profile';
import { Button } from '../shared/Button';
import { Hint } from '../shared/Hint';
import { IconAction } from '../shared/IconAction';
import { Section } from '../shared/Section';
import { sectionOf } from './describeProposal';
import { ShortList } from './ShortList';

interface Props {
  texts: string[];
  draft: ProfileDraft;
  /** Asks for a form with a new entry that begins as the text. */
  onAdd: (proposal: Proposal) => void;
}

const SHOWN_TEXTS = 5;

function placesFor(text: string, { experience, education, items }: ProfileDraft): Proposal[] {
  const standing = 'new';
  return [
    {
      standing,
      part: 'experience',
      key: experience.length,
      value: { role: '', employer: '', description: text, achievements: [] },
    },
    { standing, part: 'education', key: education.length, value: { degree: text, institution: '' } },
    ...ITEM_KINDS.map((kind): Proposal => ({
      standing,
      part: 'items',
      key: items.length,
      value: { kind, label: text },
    })),
  ];
}

export function UnplacedText({ texts, draft, onAdd }: Props): ReactElement {
  const { t } = useTranslation(['cvImport', 'common']);
  const [open, setOpen] = useState<string | null>(null);

  async function copy(): Promise<void> {
    if (await setStringAsync(texts.join('\n'))) toast(t('common:copied'));
  }

  function add(place: Proposal): void {
    setOpen(null);
    onAdd(place);
  }

  return (
    <Section
      title={t('unplaced.title')}
      action={<IconAction icon="content-copy" label={t('unplaced.copy')} onPress={copy} />}
    >
      <Hint>{t('unplaced.intro')}</Hint>
      <ShortList shown={SHOWN_TEXTS}>
        {texts.map((text) => (
          <View key={text} style={styles.row}>
            <View style={layout.row}>
              <Text selectable variant="bodyMedium" style={[layout.fill, styles.text]}>
                {text}
              </Text>
              <IconAction
                icon={open === text ? 'chevron-up' : 'plus'}
                label={open === text ? t('common:close') : t('unplaced.add', { text })}
                onPress={() => setOpen(open === text ? null : text)}
              />
            </View>
            {open === text && (
              <View style={[layout.stack, styles.places]}>
                <Text variant="labelLarge">{t('unplaced.addAs')}</Text>
                <View style={layout.wrapRow}>
                  {placesFor(text, draft).map((place) => (
                    <Button
                      key={sectionOf(place)}
                      label={t(`common:sections.${sectionOf(place)}`)}
                      onPress={() => add(place)}
                    />
                  ))}
                </View>
              </View>
            )}
          </View>
        ))}
      </ShortList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER, paddingRight: 2 },
  text: { paddingVertical: 12 },
  places: { paddingRight: GUTTER, paddingBottom: GUTTER },
});
