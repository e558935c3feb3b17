import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlacePeaks } from '../../src/components/history/PlacePeaks';
import { ProOnly } from '../../src/components/paywall/ProOnly';

export default function PeaksRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProOnly>
      <PlacePeaks id={id} />
    </ProOnly>
  );
}
