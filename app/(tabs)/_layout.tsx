import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { HistoryPrefetcher } from '../../src/components/history/HistoryPrefetcher';
import { TabBar, TABS } from '../../src/components/shell/TabBar';
import { Crash } from '../../src/components/shell/Trouble';

export default function TabLayout(): ReactNode {
  return (
    <>
      <HistoryPrefetcher />
      <Tabs
        unstable_screenErrorBoundary={Crash}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </>
  );
}
