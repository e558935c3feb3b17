import { describe, expect, it } from 'vitest';
import { isPro } from '../../src/engine/facts';
import { MIGRATIONS } from '../../src/services/storage/migrations';
import { refreshInBackground, wake } from '../../src/state/lifecycle';
import { finishOnboarding } from '../../src/state/settings';
import { startAfresh } from '../../src/state/wipe';
import { Phone } from '../support/phone';
import { createOnboardedPhone, createPhoneInSession } from '../support/scenarios';
import { sydneyTime } from '../support/time';

async function createPhoneWithNewerDatabase() {
  const phone = await createPhoneInSession();
  phone.database.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return phone;
}

async function createPhoneWithInvalidFile() {
  return new Phone({ databaseBytes: Buffer.from('This is not a database. '.repeat(200)) });
}

async function createPhoneWithTruncatedFile() {
  const phone = await createPhoneInSession();
  phone.kill();
  return new Phone({ databaseBytes: phone.database.getBytes().subarray(0, 10_000) });
}

describe.each([
  ['from a newer version', 'newer', createPhoneWithNewerDatabase],
  ['that is not SQLite', 'unreadable', createPhoneWithInvalidFile],
  ['that is truncated', 'unreadable', createPhoneWithTruncatedFile],
])('a database %s', (_, expectedStatus, createPhone) => {
  it(`is reported as ${expectedStatus} and left unchanged`, async () => {
    const phone = await createPhone();
    phone.kill();
    const [expectedBytes, expectedVault] = [phone.database.getBytes(), await phone.readVault()];
    await phone.restart(sydneyTime('13:00'));
    await phone.run(refreshInBackground);
    await phone.run(finishOnboarding, 6);
    phone.kill();
    expect(phone.state.storage).toBe(expectedStatus);
    expect(phone.database.getBytes().equals(expectedBytes)).toBe(true);
    expect(await phone.readVault()).toEqual(expectedVault);
  });

  it('is erased, with the profile and the notifications, when the user asks', async () => {
    const phone = await createPhone();
    await phone.restart();
    await phone.run(startAfresh);
    expect(phone.state).toMatchObject({ storage: 'open', facts: { profile: null, places: [] } });
    expect(await phone.readVault()).toEqual({ profile: null, entitlement: null });
    expect(phone.getPending()).toEqual([]);
  });
});

describe('a secure store that cannot be read', () => {
  it('is not mistaken for a new user, and opens on the next attempt', async () => {
    const phone = await createOnboardedPhone();
    const stopFailing = phone.faults.failCalls('vault.read');
    await phone.restart();
    expect(phone.state.storage).toBe('unreadable');

    stopFailing();
    await phone.run(wake);
    expect(phone.state).toMatchObject({ storage: 'open', facts: { profile: { skinType: 2 } } });
  });

  it('does not block "Erase and start again"', async () => {
    const phone = await createOnboardedPhone();
    phone.faults.failCalls('vault.read');
    await phone.restart();
    await phone.run(startAfresh);
    expect(phone.state).toMatchObject({ storage: 'open', facts: { profile: null } });
  });
});

describe('a damaged profile', () => {
  it.each(['{"skinType":', '{"skinType":7}', 'null'])(
    '%s leads to onboarding with the rest kept',
    async (entry) => {
      const phone = await createPhoneInSession();
      await phone.vault.write('profile', entry);
      await phone.restart(sydneyTime('12:10'));
      expect(phone.facts).toMatchObject({
        profile: null,
        entitlement: { pro: true },
        sessions: [{ doseJ: 120 }],
      });
      expect(phone.getPendingTimes('limit')).toEqual([sydneyTime('12:20:50')]);
    },
  );
});

describe('a reinstall, which the keychain survives', () => {
  async function createReinstalledPhone() {
    const phone = await createOnboardedPhone();
    await phone.database.erase();
    await phone.restart();
    return phone;
  }

  it('starts at onboarding', async () => {
    const phone = await createReinstalledPhone();
    expect(phone.state).toMatchObject({ storage: 'open', facts: { profile: null, places: [] } });
  });

  it('keeps the newly chosen skin type, and gets Pro from the store', async () => {
    const phone = await createReinstalledPhone();
    await phone.run(finishOnboarding, 1);
    await phone.restart();
    expect(phone.facts.profile.skinType).toBe(1);
    expect(isPro(phone.facts)).toBe(true);
  });
});
