import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../shared/Panel';

export function BlockPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel flush style={styles.panel}>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: 6 } });
