import { type ReactNode, useState } from 'react';
import { LEAVE_SOONER } from '../../data/pages';
import { skinName } from '../../data/skinTypes';
import { uvAt } from '../../engine/curve';
import { lastApplication, offerFor, shareOfBurn } from '../../engine/daysSun';
import { MODE_NAMES, percent } from '../../engine/phrases';
import { reapplyDueAt } from '../../engine/session';
import { dayAround } from '../../engine/zonedTime';
import { useApp, useClockFace, useFacts, useSecond } from '../../state/hooks/useApp';
import { askToNotify } from '../../state/notifications';
import { type SessionRequest, startSession } from '../../state/sessions';
import { type Forecast, type Place, type Profile, type SessionMode, SKIN_TYPES } from '../../types';
import {
  Action,
  Aside,
  Callout,
  Chips,
  type Choice,
  leave,
  PickerRow,
  RouteSheet,
  RowPanel,
  SwitchRow,
} from '../ui';
import { type Applied, AppliedRow } from './AppliedRow';
import { EstimateCard } from './EstimateCard';
import { BeachRow, SpfChips } from './ExposureControls';
import { PendingLocationNotice } from './PendingLocationNotice';
import { WhyNotify } from './WhyNotify';

const MODES: Choice<SessionMode>[] = [
  { value: 'burn', label: MODE_NAMES.burn, icon: 'shield-checkmark-outline' },
  { value: 'tan', label: MODE_NAMES.tan, icon: 'sunny-outline' },
];
const SKINS = SKIN_TYPES.map((value) => ({ value, label: skinName(value) }));

type Form = Omit<SessionRequest, 'appliedAt'> & { applied: Applied };

export function SetupForm({
  place,
  profile,
  forecast,
}: {
  place: Place;
  profile: Profile;
  forecast: Forecast;
}): ReactNode {
  const app = useApp();
  const now = useSecond();
  const { timezone } = place;
  const face = useClockFace(timezone);
  const sessions = useFacts((facts) => facts.sessions);
  const last = lastApplication({ from: dayAround(now, timezone).from, to: now }, sessions);
  const [failed, setFailed] = useState(false);
  const [form, setForm] = useState<Form>({
    mode: 'burn',
    skinType: profile.skinType,
    spf: profile.defaultSpf,
    beach: profile.defaultBeach,
    countEarlierSun: true,
    applied: last === null ? 0 : 'last',
  });
  const field = <K extends keyof Form>(key: K): { value: Form[K]; onChange: (value: Form[K]) => void } => ({
    value: form[key],
    onChange: (value) => setForm((before) => ({ ...before, [key]: value })),
  });

  const offer = offerFor(form, { curve: forecast.hourly, timezone, sessions }, now);
  const appliedAt = form.applied === 'last' ? last : form.applied === 0 ? null : now - form.applied;
  const overdue = (reapplyDueAt({ spf: form.spf, appliedAt }) ?? Infinity) <= now;
  const hadSun = offer.earlierJ > 0;

  async function start(): Promise<void> {
    const started = await startSession(app, { ...form, appliedAt });
    setFailed(!started);
    if (started) await askToNotify(app);
  }

  return (
    <RouteSheet
      title="Session setup"
      overline={place.name}
      onClose={leave}
      pinned={
        <EstimateCard
          offer={offer}
          shortened={hadSun && form.countEarlierSun}
          uv={uvAt(forecast.hourly, now)}
          face={face}
          now={now}
        />
      }
      footer={
        <>
          {failed && (
            <Callout
              urgent
              icon="warning-outline"
              title="The session has not started"
              text="It could not be saved. Check that the phone has free space."
            />
          )}
          <WhyNotify />
          <Action label="Start" icon="play" disabled={offer.limitJ === 0} onPress={() => void start()} />
        </>
      }
    >
      <PendingLocationNotice place={place} />
      {offer.limitJ === 0 && (
        <Callout
          urgent
          icon="umbrella-outline"
          title="You have had today’s sun"
          text="Stay in the shade. To start anyway, turn off the switch below."
        />
      )}
      {hadSun && (
        <RowPanel>
          <SwitchRow
            icon="layers-outline"
            title="Count today’s sun"
            detail={`${percent(shareOfBurn(offer.earlierJ, form.skinType))} of your burn dose so far`}
            {...field('countEarlierSun')}
          />
        </RowPanel>
      )}
      <Chips label="Mode" choices={MODES} {...field('mode')} />
      {form.mode === 'tan' && (
        <Aside
          icon="leaf-outline"
          text="Stops at half your burn dose. Several short sessions are gentler than one long one."
        />
      )}
      <SpfChips label="Sunscreen SPF" {...field('spf')} />
      {overdue && (
        <Callout
          urgent
          icon="alarm-outline"
          title="That sunscreen is due again"
          text="Reapply before you start, then choose “Just now”."
        />
      )}
      <RowPanel>
        {form.spf > 0 && <AppliedRow last={last} face={face} {...field('applied')} />}
        <BeachRow label="Beach" {...field('beach')} />
        <PickerRow icon="person-outline" title="Skin type" choices={SKINS} {...field('skinType')} />
      </RowPanel>
      <Aside icon="hand-left-outline" text={LEAVE_SOONER} />
      {form.spf > 0 && (
        <Aside
          icon="refresh-outline"
          text="The estimate assumes that you reapply every 2 hours, and after swimming."
        />
      )}
    </RouteSheet>
  );
}
