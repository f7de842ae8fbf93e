import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { usePurchaseRecovery } from '../../hooks/usePurchaseRecovery';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const wide = useIsWide();
  usePurchaseRecovery();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} wide={wide} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
