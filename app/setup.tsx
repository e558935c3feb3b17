import type { ReactNode } from 'react';
import { ProOnly } from '../src/components/paywall/ProOnly';
import { Setup } from '../src/components/session/Setup';

export default function SetupRoute(): ReactNode {
  return (
    <ProOnly>
      <Setup />
    </ProOnly>
  );
}
