import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ProOnly } from '../../src/components/paywall/ProOnly';
import { Summary } from '../../src/components/session/Summary';

export default function PastSessionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProOnly>
      <Summary id={id} past />
    </ProOnly>
  );
}
