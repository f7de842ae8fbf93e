import type { ComponentProps, ReactElement } from 'react';
import { useLapelTheme } from '../../styles/theme';
import { Panel } from '../shared/Panel';
import { Row } from '../shared/Row';

/** One of a step's choices, as a card of its own. */
export function Option(row: Omit<ComponentProps<typeof Row>, 'role'>): ReactElement {
  const { colors, tones } = useLapelTheme();
  return (
    <Panel flush style={row.checked && { borderColor: colors.primary, backgroundColor: tones.info.ground }}>
      <Row role="radio" {...row} />
    </Panel>
  );
}
