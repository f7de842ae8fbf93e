import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { JobPosting } from '../../types/job';
import { Hint } from '../shared/Hint';

export function JobHeading({ job, children }: { job: JobPosting; children?: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="titleMedium">{job.title}</Text>
      <View style={styles.details}>
        <Hint>{job.company}</Hint>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
