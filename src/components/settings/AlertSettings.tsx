import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { isPro } from '../../engine/facts';
import { PROTECT_FROM } from '../../engine/uvLevel';
import { DAY, formatTime, MINUTE } from '../../engine/zonedTime';
import { useApp, useFacts, usePhoneFace } from '../../state/hooks/useApp';
import { type AlertName, setAlerts, turnOnAlert } from '../../state/settings';
import { RemindersNotice } from '../session/RemindersNotice';
import { WhyNotify } from '../session/WhyNotify';
import { type Choice, Part, PickerRow, RowPanel, SwitchRow } from '../ui';

const TIME_STEP = 15 * MINUTE;
const THRESHOLDS = Array.from({ length: 9 }, (_, index) => PROTECT_FROM + index).map((value) => ({
  value,
  label: `UV ${value}`,
}));

function timesOfDay(uses24h: boolean): Choice<string>[] {
  return Array.from({ length: DAY / TIME_STEP }, (_, step) => ({
    value: formatTime(step * TIME_STEP, { timezone: 'UTC', uses24h: true }),
    label: formatTime(step * TIME_STEP, { timezone: 'UTC', uses24h }),
  }));
}

export function AlertSettings(): ReactNode {
  const app = useApp();
  const alerts = useFacts((facts) => facts.alerts);
  const pro = useFacts(isPro);
  const { uses24h } = usePhoneFace();
  const times = useMemo(() => timesOfDay(uses24h), [uses24h]);

  function toggle(alert: AlertName, on: boolean): void {
    if (!pro) router.navigate(`/paywall?alert=${alert}`);
    else void (on ? turnOnAlert(app, alert) : setAlerts(app, { [alert]: false }));
  }

  return (
    <Part title="Alerts" note={pro ? 'For the place on Today' : 'With Pro'}>
      {pro && (alerts.dailySummary || alerts.highUv) ? <RemindersNotice /> : <WhyNotify />}
      <RowPanel>
        <SwitchRow
          icon="newspaper-outline"
          title="Daily summary"
          detail="The day’s peak and its hour"
          value={pro && alerts.dailySummary}
          onChange={(on) => toggle('dailySummary', on)}
        />
        <PickerRow
          icon="time-outline"
          title="Summary time"
          choices={times}
          value={alerts.summaryTime}
          onChange={(summaryTime) => void setAlerts(app, { summaryTime })}
        />
      </RowPanel>
      <RowPanel>
        <SwitchRow
          icon="flame-outline"
          title="High UV alert"
          detail="Once a day, at your threshold"
          value={pro && alerts.highUv}
          onChange={(on) => toggle('highUv', on)}
        />
        <PickerRow
          icon="speedometer-outline"
          title="Threshold"
          choices={THRESHOLDS}
          value={alerts.highUvThreshold}
          onChange={(highUvThreshold) => void setAlerts(app, { highUvThreshold })}
        />
      </RowPanel>
    </Part>
  );
}
