import type { ReactElement } from 'react';
import { BoardScreen } from '../../src/components/board/BoardScreen';
import { WhenLoaded } from '../../src/components/shared/WhenLoaded';

export default function BoardRoute(): ReactElement {
  return (
    <WhenLoaded tab>
      <BoardScreen />
    </WhenLoaded>
  );
}
