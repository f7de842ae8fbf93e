import type { ReactElement } from 'react';
import { JobScreen } from '../../src/components/job/JobScreen';
import { WhenLoaded } from '../../src/components/shared/WhenLoaded';

export default function JobRoute(): ReactElement {
  return (
    <WhenLoaded>
      <JobScreen />
    </WhenLoaded>
  );
}
