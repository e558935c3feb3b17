import type { ReactNode } from 'react';
import { Trouble } from '../src/components/shell/Trouble';
import { Action, toToday } from '../src/components/ui';

export default function NotFoundRoute(): ReactNode {
  return (
    <Trouble title="There is no such page" text="The link may be old, or mistyped.">
      <Action label="Go to Today" onPress={toToday} />
    </Trouble>
  );
}
