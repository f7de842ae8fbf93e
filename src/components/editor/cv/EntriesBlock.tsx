import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../../domain/dates/format';
import { leftOutParts } from '../../../domain/editing/leftOut';
import { entryList, type EntrySection } from '../../../domain/editing/lists';
import { profileEntries } from '../../../domain/editing/profileParts';
import type { CvEntry } from '../../../types/content';
import { Block, Omissions } from './Block';
import { BlockPanel } from './BlockPanel';
import { useCvEditing, type OpenEntry } from './cvEditing';
import { Lines } from './Lines';
import { ListFooter } from './ListFooter';
import { PartRow } from './PartRow';

const BLANK: Omit<CvEntry, 'id'> = {
  title: '',
  organisation: '',
  startDate: null,
  endDate: null,
  lines: [],
  sourceIds: [],
  origin: 'user',
};

const Entry = memo(function Entry({ section, entry }: OpenEntry): ReactElement {
  const { material, open } = useCvEditing();
  const detail = [entry.organisation, formatPeriod(entry, material.language)].filter(Boolean).join(' · ');
  return (
    <>
      <BlockPanel>
        <PartRow
          part={entry}
          look="heading"
          text={entry.title}
          detail={detail}
          onPress={() => open({ section, entry })}
        />
        <Lines place={{ section, entryId: entry.id }} lines={entry.lines} />
      </BlockPanel>
      {section === 'experience' && <Omissions section={section} entryId={entry.id} />}
    </>
  );
});

interface Props {
  section: EntrySection;
  entries: CvEntry[];
}

export const EntriesBlock = memo(function EntriesBlock({ section, entries }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const { material, open } = useCvEditing();
  return (
    <Block section={section}>
      {entries.map((entry) => (
        <Entry key={entry.id} section={section} entry={entry} />
      ))}
      <ListFooter
        list={entryList(section)}
        leftOut={leftOutParts(profileEntries(section, material), entries)}
        addLabel={t(`cv.add.${section}`)}
        onAdd={() => open({ section, entry: { ...BLANK, id: randomUUID() } })}
      />
    </Block>
  );
});
