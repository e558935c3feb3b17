import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProOnly } from '../../src/components/paywall/ProOnly';
import { StoredSummary } from '../../src/components/history/StoredSummary';

export default function PastSessionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProOnly>
      <StoredSummary sessionId={id} />
    </ProOnly>
  );
}
