import type { ReactNode } from 'react';
import { HistoryList } from '../../src/components/history/HistoryList';
import { ProOnly } from '../../src/components/paywall/ProOnly';

export default function HistoryRoute(): ReactNode {
  return (
    <ProOnly inTabs>
      <HistoryList />
    </ProOnly>
  );
}
