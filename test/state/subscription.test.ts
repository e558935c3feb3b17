import { describe, expect, it } from 'vitest';
import { isPro } from '../../src/engine/facts';
import { PRODUCT_IDS } from '../../src/services/billing/products';
import { endSession, logReapplication } from '../../src/state/sessions';
import { setAlerts } from '../../src/state/settings';
import { buy, checkEntitlement, manageSubscription, restore } from '../../src/state/subscription';
import { createOnboardedPhone, createPhoneInSession, doubleTap } from '../support/scenarios';
import { sydneyTime } from '../support/time';

async function expirePro(phone) {
  phone.billing.become('expired');
  await phone.run(checkEntitlement);
}

describe('Buy', () => {
  it.each([
    ['free', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
    ['fail', 'failed', false],
    ['offline', 'failed', false],
  ])('with the store in state %s gives %s', async (storeState, expectedResult, expectedPro) => {
    const phone = await createOnboardedPhone({ storeState });
    expect(await phone.run(buy, PRODUCT_IDS.weekly)).toBe(expectedResult);
    expect(isPro(phone.facts)).toBe(expectedPro);
  });

  it('makes one purchase when tapped twice', async () => {
    const phone = await createOnboardedPhone({ storeState: 'free' });
    expect(await phone.run(doubleTap(buy), PRODUCT_IDS.weekly)).toEqual(['purchased', 'purchased']);
    expect(phone.billing.purchases()).toBe(1);
  });

  it('can be retried after a failure', async () => {
    const phone = await createOnboardedPhone({ storeState: 'fail' });
    await phone.run(buy, PRODUCT_IDS.weekly);
    phone.billing.become('free');
    expect(await phone.run(buy, PRODUCT_IDS.weekly)).toBe('purchased');
  });

  it('is unconfirmed when the store cannot be asked afterwards', async () => {
    const phone = await createOnboardedPhone({ storeState: 'free' });
    phone.faults.failCalls('billing.getEntitlement');
    expect(await phone.run(buy, PRODUCT_IDS.weekly)).toBe('unconfirmed');
  });

  it('is not undone by a slow answer from before the purchase', async () => {
    const phone = await createOnboardedPhone({ storeState: 'free' });
    const resumeCheck = phone.faults.suspendNextCall('billing.getEntitlement');
    const checked = phone.run(checkEntitlement);
    await phone.run(buy, PRODUCT_IDS.weekly);
    phone.billing.become('free');
    resumeCheck();
    await checked;
    expect(isPro(phone.facts)).toBe(true);
  });
});

it.each([
  ['restorable', 'restored', true],
  ['free', 'nothing', false],
  ['offline', 'unreachable', false],
])('Restore with the store in state %s gives %s', async (storeState, expectedResult, expectedPro) => {
  const phone = await createOnboardedPhone({ storeState });
  expect(await phone.run(restore)).toBe(expectedResult);
  expect(isPro(phone.facts)).toBe(expectedPro);
});

describe('an unreachable store', () => {
  it('leaves Pro as it was, even past the expiry date', async () => {
    const phone = await createOnboardedPhone();
    phone.billing.become('offline');
    await phone.restart(sydneyTime('12:00', 400));
    expect(isPro(phone.facts)).toBe(true);
  });

  it('does not delay the forecast at launch', async () => {
    const phone = await createOnboardedPhone();
    phone.faults.suspendNextCall('billing.getEntitlement');
    void phone.restart(sydneyTime('14:00'));
    await phone.waitUntilIdle();
    expect(phone.activeForecast.fetchedAt).toBe(sydneyTime('14:00'));
  });

  it('is reported by "Manage subscription"', async () => {
    const phone = await createOnboardedPhone({ storeState: 'offline' });
    await phone.run(manageSubscription);
    expect(phone.state.toast.text).toContain('could not be opened');
  });
});

describe('expiry', () => {
  it('removes Pro and keeps all data', async () => {
    const phone = await createPhoneInSession();
    await phone.run(endSession);
    const expectedTables = phone.readAllTables();
    await expirePro(phone);
    expect(isPro(phone.facts)).toBe(false);
    expect(phone.readAllTables()).toEqual(expectedTables);
  });

  it('cancels the daily alerts until the next purchase', async () => {
    const phone = await createOnboardedPhone();
    await phone.run(setAlerts, { dailySummary: true, highUv: true });
    const dailyAlerts = phone.getPending();
    await expirePro(phone);
    expect(phone.getPending()).toEqual([]);

    await phone.run(buy, PRODUCT_IDS.yearly);
    expect(phone.getPending()).toEqual(dailyAlerts);
  });

  it('lets a running session finish with its alerts', async () => {
    const phone = await createPhoneInSession({ request: { spf: 30 } });
    await expirePro(phone);
    await phone.restart(sydneyTime('14:00'));
    await phone.run(logReapplication);
    await phone.restart(sydneyTime('18:00'));
    const deliveredKinds = phone.getDelivered().map(({ id }) => id.split(':')[0]);
    expect(deliveredKinds).toEqual(['reapply', 'reapply', 'lapse', 'warning', 'limit']);
    expect(phone.readTable('sessions')).toMatchObject([
      { state: 'completed', endedAt: sydneyTime('17:12:30') },
    ]);
  });
});
