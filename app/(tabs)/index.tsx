import type { ReactNode } from 'react';
import { AtActivePlace } from '../../src/components/places/AtActivePlace';
import { TodayAt } from '../../src/components/today/TodayAt';

export default function TodayRoute(): ReactNode {
  return <AtActivePlace title="Today" screen={TodayAt} />;
}
