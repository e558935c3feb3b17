import { describe, expect, it } from 'vitest';
import { byDay, lastApplication, offerFor } from '../../src/engine/daysSun';
import { timeToLimit } from '../../src/engine/phrases';
import { addPlace } from '../../src/state/places';
import { deleteSession, endSession, logReapplication } from '../../src/state/sessions';
import { AUCKLAND, MELBOURNE } from '../support/places';
import { createPhoneInSession, DEFAULT_REQUEST, doubleTap, startDefaultSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';

function getOffer(phone, overrides) {
  const { activeForecast, activePlace, facts } = phone;
  const context = { curve: activeForecast.hourly, timezone: activePlace.timezone, sessions: facts.sessions };
  return offerFor({ ...DEFAULT_REQUEST, ...overrides }, context, Date.now());
}

async function createPhoneAfterFullSession(mode) {
  const phone = await createPhoneInSession({ request: { mode } });
  await phone.restart(sydneyTime('13:00'));
  return phone;
}

/** SPF 30 from noon, reapplied at 12:30 and ended then, with 24 J/m². */
async function createPhoneAfterSunscreenSession() {
  const phone = await createPhoneInSession({ request: { spf: 30 } });
  phone.setTime(sydneyTime('12:30'));
  await phone.run(logReapplication);
  await phone.run(endSession);
  return phone;
}

describe('after one full tan session', () => {
  it.each([
    ['burn', '21 min', '10 min'],
    ['tan', '10 min', '5 min'],
  ])('%s mode offers %s for rested skin and %s after today’s sun', async (mode, restedText, grantedText) => {
    const { rested, granted } = getOffer(await createPhoneAfterFullSession('tan'), { mode });
    expect(timeToLimit(rested, Date.now())).toBe(restedText);
    expect(timeToLimit(granted, Date.now())).toBe(grantedText);
  });

  it.each([MELBOURNE, AUCKLAND])('a session in $name gets the rest of the burn dose', async (place) => {
    const phone = await createPhoneAfterFullSession('tan');
    await phone.run(addPlace, place);
    await phone.run(startDefaultSession);
    expect(phone.activeSession).toMatchObject({ placeName: place.name, limitJ: 125 });
  });

  it('the next day’s first session gets the whole burn dose', async () => {
    const phone = await createPhoneAfterFullSession('tan');
    await phone.restart(sydneyTime('00:00', 1));
    await phone.run(startDefaultSession);
    expect(phone.activeSession.limitJ).toBe(250);
  });
});

describe('after a whole burn dose', () => {
  it('a session that counts today’s sun is refused', async () => {
    const phone = await createPhoneAfterFullSession('burn');
    expect(await phone.run(startDefaultSession)).toBe(false);
  });

  it('a session that does not count it gets the limit for rested skin', async () => {
    const phone = await createPhoneAfterFullSession('burn');
    await phone.run(startDefaultSession, { countEarlierSun: false });
    expect(phone.activeSession.limitJ).toBe(250);
  });
});

describe('the day’s total', () => {
  it('includes only the part of an overnight session that came after midnight', async () => {
    const phone = await createPhoneInSession({ now: sydneyTime('23:55') });
    await phone.restart(sydneyTime('00:04', 1));
    await phone.restart(sydneyTime('09:00', 1));
    expect(getOffer(phone).earlierJ).toBeCloseTo(190);
  });

  it('does not fall when a clock change moves a session’s start to before midnight', async () => {
    const phone = await createPhoneInSession({ now: sydneyTime('00:30'), request: { spf: 30 } });
    await phone.updateAt(sydneyTime('02:00'));
    phone.setTime(sydneyTime('01:00'));
    await phone.run(endSession);
    expect(getOffer(phone).earlierJ).toBeCloseTo(72);
  });

  it('is listed for each day in History', async () => {
    const phone = await createPhoneAfterFullSession('tan');
    await phone.run(startDefaultSession, { mode: 'tan' });
    await phone.restart(sydneyTime('12:00', 1));
    await phone.run(startDefaultSession);
    await phone.updateAt(sydneyTime('13:00', 1));
    expect(byDay(phone.facts.sessions)).toMatchObject([
      { date: '2027-01-12', share: 0.75 },
      { date: '2027-01-13', share: 1 },
    ]);
  });
});

describe('the default application time of a new session', () => {
  it.each([
    ['today’s last application', 0, sydneyTime('12:30')],
    ['absent on the next day', 1, null],
  ])('is %s', async (_, dayOffset, expectedTime) => {
    const phone = await createPhoneAfterSunscreenSession();
    const today = { from: sydneyTime('00:00', dayOffset), to: sydneyTime('13:00', dayOffset) };
    await phone.restart(today.to);
    expect(lastApplication(today, phone.facts.sessions)).toBe(expectedTime);
  });
});

describe('deleting a session', () => {
  it('removes it, its reapplications and its dose', async () => {
    const phone = await createPhoneAfterSunscreenSession();
    await phone.run(deleteSession, phone.facts.sessions[0]);
    expect(phone.readAllTables()).toMatchObject({ sessions: [], reapplications: [] });
    expect(getOffer(phone).earlierJ).toBe(0);
  });

  it('is reversed by Undo, even when that is tapped twice', async () => {
    const phone = await createPhoneAfterSunscreenSession();
    const expectedTables = phone.readAllTables();
    await phone.run(deleteSession, phone.facts.sessions[0]);
    const { toast } = phone.state;
    await phone.run(doubleTap(toast.undo));
    expect(phone.readAllTables()).toEqual(expectedTables);
    expect(phone.state.toast).toBe(toast);
  });

  it('is refused while it is active', async () => {
    const phone = await createPhoneInSession();
    await phone.run(deleteSession, phone.activeSession);
    expect(phone.readTable('sessions')).toHaveLength(1);
  });
});
