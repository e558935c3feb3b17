import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { duration } from '../../engine/phrases';
import { MINUTE } from '../../engine/zonedTime';
import { useNow } from '../../state/hooks/useApp';
import type { Instant } from '../../types';
import { Across, layout, Tag, Words } from '../ui';

export function Freshness({ fetchedAt, stale }: { fetchedAt: Instant; stale: boolean }): ReactNode {
  const minutes = differenceInMinutes(useNow(), fetchedAt);
  return (
    <Across gap="small" style={layout.centred}>
      {stale && <Tag text="Stale" />}
      <Words as="note" tone="inkSoft" centred={!stale} style={layout.shrink}>
        Clear-sky forecast · updated {minutes < 1 ? 'just now' : `${duration(minutes * MINUTE)} ago`}
      </Words>
    </Across>
  );
}
