import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { IconAction } from '../shared/IconAction';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';
import { Section } from '../shared/Section';
import { openProfilePart, type ProfilePart } from './openProfilePart';

interface Props {
  part: ProfilePart;
  title: string;
  /** What to add, shown while there are no entries. */
  invitation: string;
  entries: { id: string; title: string; details: (string | null | undefined)[] }[];
}

export function EntryList({ part, title, invitation, entries }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const add = (): void => openProfilePart(part);
  return (
    <Section
      title={title}
      action={
        entries.length > 0 && <IconAction icon="plus" label={t('addTo', { section: title })} onPress={add} />
      }
    >
      <Panel flush>
        {entries.length === 0 && <Row icon="plus" title={invitation} onPress={add} />}
        {entries.map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <Row
              title={entry.title}
              description={entry.details.filter(Boolean).join('\n')}
              onPress={() => openProfilePart(part, entry.id)}
            />
          </Fragment>
        ))}
      </Panel>
    </Section>
  );
}
