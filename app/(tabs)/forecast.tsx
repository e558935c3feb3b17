import type { ReactNode } from 'react';
import { ForecastAt } from '../../src/components/forecast/ForecastAt';
import { ProOnly } from '../../src/components/paywall/ProOnly';
import { AtActivePlace } from '../../src/components/places/AtActivePlace';

export default function ForecastRoute(): ReactNode {
  return (
    <ProOnly inTabs>
      <AtActivePlace title="Forecast" screen={ForecastAt} />
    </ProOnly>
  );
}
