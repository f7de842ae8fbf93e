import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { leftOutLines } from '../../../domain/editing/leftOut';
import { lineList, type LinePlace } from '../../../domain/editing/lists';
import type { Line } from '../../../types/content';
import { useCvEditing } from './cvEditing';
import { ListFooter } from './ListFooter';
import { PartRow } from './PartRow';

export function Lines({ place, lines }: { place: LinePlace; lines: Line[] }): ReactElement {
  const { t } = useTranslation('editor');
  const { material, open } = useCvEditing();
  return (
    <>
      {lines.map((line) => (
        <PartRow
          key={line.id}
          part={line}
          text={line.text}
          look={place.entryId ? 'bullet' : 'plain'}
          onPress={() => open({ place, line })}
        />
      ))}
      <ListFooter
        list={lineList(place)}
        leftOut={leftOutLines(place, lines, material)}
        addLabel={t('cv.add.line')}
        onAdd={() => open({ place, line: { id: randomUUID(), text: '', sourceIds: [], origin: 'user' } })}
      />
    </>
  );
}
