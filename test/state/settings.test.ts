import { expect, it } from 'vitest';
import { open } from '../../src/state/lifecycle';
import { followAppearance, setAlerts, setProfile } from '../../src/state/settings';
import { createOnboardedPhone } from '../support/scenarios';

it('starts with no sunscreen, no daily alerts and a threshold of 6', async () => {
  const { facts } = await createOnboardedPhone();
  expect(facts).toMatchObject({
    profile: {
      skinType: 2,
      defaultSpf: 0,
      defaultBeach: false,
      appearance: 'system',
      disclaimerAccepted: true,
    },
    alerts: { dailySummary: false, highUv: false, highUvThreshold: 6 },
  });
});

it('keeps every setting across a restart', async () => {
  const profile = { skinType: 5, defaultSpf: 50, defaultBeach: true, appearance: 'dark' };
  const alerts = { dailySummary: true, summaryTime: '06:30', highUv: true, highUvThreshold: 11 };
  const phone = await createOnboardedPhone();
  await Promise.all([phone.run(setProfile, profile), phone.run(setAlerts, alerts)]);
  await phone.restart();
  expect(phone.facts).toMatchObject({ profile, alerts });
});

it.each([2, 12])('refuses a threshold of %i', async (highUvThreshold) => {
  const phone = await createOnboardedPhone();
  expect(await phone.run(setAlerts, { highUvThreshold })).toBe(false);
  expect(phone.facts.alerts.highUvThreshold).toBe(6);
});

it('applies the stored appearance as soon as storage is open', async () => {
  const phone = await createOnboardedPhone();
  await phone.run(setProfile, { appearance: 'dark' });
  phone.startProcess();
  followAppearance(phone.app);
  await open(phone.app);
  expect(phone.appearances).toEqual(['dark']);
});
