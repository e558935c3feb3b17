import type { ReactNode } from 'react';
import type { Passage } from '../../data/pages';
import { Down, Panel, Words } from '../ui';

export function Passages({ passages }: { passages: readonly Passage[] }): ReactNode {
  return (
    <Panel>
      <Down gap="screen">
        {passages.map(({ heading, body }) => (
          <Down key={heading} gap="tight">
            <Words as="heading" role="heading" aria-level={2}>
              {heading}
            </Words>
            <Words tone="inkSoft">{body}</Words>
          </Down>
        ))}
      </Down>
    </Panel>
  );
}
