import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, Text } from 'react-native-paper';
import { GUTTER, layout } from '../../styles/metrics';
import { Hint } from '../shared/Hint';
import { Panel } from '../shared/Panel';
import { Screen } from '../shared/Screen';
import { Section } from '../shared/Section';
import { Touchable } from '../shared/Touchable';
import { ContactSupport } from './ContactSupport';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [open, setOpen] = useState<string | null>(null);
  const topics = Object.entries(t('help.topics', { returnObjects: true }));
  return (
    <Screen title={t('help.title')}>
      <Section title={t('help.questions')}>
        <Panel flush>
          {topics.map(([key, { question, answer }], index) => (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <Touchable
                role="button"
                aria-expanded={open === key}
                onPress={() => setOpen(open === key ? null : key)}
              >
                <View style={[layout.row, styles.question]}>
                  <Text variant="titleSmall" style={layout.fill}>
                    {question}
                  </Text>
                  <Icon source={open === key ? 'chevron-up' : 'chevron-down'} size={24} />
                </View>
              </Touchable>
              {open === key && (
                <View style={styles.answer}>
                  <Hint>{answer}</Hint>
                </View>
              )}
            </Fragment>
          ))}
        </Panel>
      </Section>
      <Section title={t('help.more')}>
        <ContactSupport />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: GUTTER, paddingVertical: 14 },
  answer: { padding: GUTTER, paddingTop: 4 },
});
