import type { ReactElement } from 'react';
import { JobLogScreen } from '../../src/components/jobLog/JobLogScreen';
import { WhenLoaded } from '../../src/components/shared/WhenLoaded';

export default function JobLogRoute(): ReactElement {
  return (
    <WhenLoaded>
      <JobLogScreen />
    </WhenLoaded>
  );
}
