import type { AlertSettings, Profile, SkinType } from '../types';
import type { App } from './app';
import { askToNotify } from './notifications';
import { checkEntitlement } from './subscription';
import { update } from './update';

export async function finishOnboarding(app: App, skinType: SkinType): Promise<boolean> {
  const profile: Profile = {
    skinType,
    defaultSpf: 0,
    defaultBeach: false,
    appearance: 'system',
    disclaimerAccepted: true,
  };
  const saved = await update(app, (facts) => ({ ...facts, profile: facts.profile ?? profile }));
  void checkEntitlement(app);
  return saved;
}

export function setProfile(app: App, change: Partial<Profile>): Promise<boolean> {
  return update(app, (facts) =>
    facts.profile ? { ...facts, profile: { ...facts.profile, ...change } } : facts,
  );
}

export function setAlerts(app: App, change: Partial<AlertSettings>): Promise<boolean> {
  return update(app, (facts) => ({ ...facts, alerts: { ...facts.alerts, ...change } }));
}

/** Keeps what the system draws in the chosen appearance, from before the first screen shows. */
export function followAppearance({ store, services }: App): void {
  store.subscribe(({ facts }, before) => {
    const appearance = facts.profile?.appearance;
    if (appearance !== before.facts.profile?.appearance)
      services.device.applyAppearance(appearance ?? 'system');
  });
}

export type AlertName = 'dailySummary' | 'highUv';

export async function turnOnAlert(app: App, alert: AlertName): Promise<void> {
  if (await setAlerts(app, { [alert]: true })) await askToNotify(app);
}
