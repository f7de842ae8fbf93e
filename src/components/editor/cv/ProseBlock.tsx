import { memo, type ReactElement } from 'react';
import type { Line } from '../../../types/content';
import { Block } from './Block';
import { BlockPanel } from './BlockPanel';
import { Lines } from './Lines';

interface Props {
  section: 'summary' | 'motivation';
  lines: Line[];
}

export const ProseBlock = memo(function ProseBlock({ section, lines }: Props): ReactElement {
  return (
    <Block section={section}>
      <BlockPanel>
        <Lines place={{ section }} lines={lines} />
      </BlockPanel>
    </Block>
  );
});
