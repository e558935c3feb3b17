import { describe, expect, it } from 'vitest';
import { addPlace, deletePlace, renamePlace, selectPlace } from '../../src/state/places';
import { endSession } from '../../src/state/sessions';
import { AUCKLAND, MELBOURNE } from '../support/places';
import {
  createOnboardedPhone,
  doubleTap,
  refreshActivePlace,
  startDefaultSession,
} from '../support/scenarios';
import { NOON, sydneyTime } from '../support/time';

const readPlaceNames = (phone) => phone.readTable('places').map(({ name }) => name);

/** The current location is Sydney, and Melbourne is saved and active. */
async function createPhoneWithSavedPlace(options) {
  const phone = await createOnboardedPhone(options);
  await phone.run(addPlace, MELBOURNE);
  return { phone, placeId: phone.activePlace.id };
}

describe('adding a place', () => {
  it('makes it active and fetches its forecast', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    expect(phone.activePlace.name).toBe('Melbourne');
    expect(phone.activeForecast).toMatchObject({ placeId, fetchedAt: NOON });
  });

  it('a second time selects the existing one, even after a rename', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.run(renamePlace, placeId, 'Home');
    await phone.run(doubleTap(addPlace), AUCKLAND);
    await phone.run(addPlace, MELBOURNE);
    expect(phone.activePlace.id).toBe(placeId);
    expect(readPlaceNames(phone)).toEqual(['Sydney', 'Home', 'Auckland']);
  });
});

it.each(['Sydney', 'Melbourne'])('keeps %s active across a restart', async (name) => {
  const { phone } = await createPhoneWithSavedPlace();
  await phone.run(addPlace, AUCKLAND);
  await phone.run(selectPlace, phone.facts.places.find((place) => place.name === name).id);
  await phone.restart();
  expect(phone.activePlace.name).toBe(name);
});

describe('renaming a place', () => {
  it.each([
    ['surrounding and repeated whitespace', '  St \n Kilda ', 'St Kilda'],
    ['60 letters', 'a'.repeat(60), 'a'.repeat(60)],
    ['60 emoji', '🌞'.repeat(60), '🌞'.repeat(60)],
    ['a joined emoji', '🏄\u200D♀', '🏄\u200D♀'],
    ['SQL', "'; DROP TABLE places", "'; DROP TABLE places"],
  ])('accepts %s', async (_, input, expectedName) => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    expect(await phone.run(renamePlace, placeId, input)).toBeNull();
    await phone.restart();
    expect(phone.activePlace.name).toBe(expectedName);
  });

  it.each([
    ['an empty name', '', 'Enter a name'],
    ['only whitespace', ' \t\n', 'Enter a name'],
    ['only invisible characters', '\u200B\u200D\u2060', 'Enter a name'],
    ['61 letters', 'a'.repeat(61), 'at most 60'],
  ])('refuses %s', async (_, input, expectedMessage) => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    expect(await phone.run(renamePlace, placeId, input)).toContain(expectedMessage);
    expect(phone.activePlace.name).toBe('Melbourne');
  });

  it('renames its old and its running sessions', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.run(startDefaultSession);
    await phone.restart(sydneyTime('13:00'));
    await phone.restart(sydneyTime('12:00', 10));
    await phone.run(startDefaultSession);
    await phone.run(renamePlace, placeId, 'Home');
    await phone.updateAt(sydneyTime('12:01', 10));
    expect(phone.readTable('sessions')).toMatchObject([{ placeName: 'Home' }, { placeName: 'Home' }]);
  });
});

describe('deleting a place', () => {
  function expectOnlySydneyStored(phone) {
    const placeId = phone.activePlace.id;
    expect(phone.readAllTables()).toMatchObject({
      places: [{ id: placeId, name: 'Sydney' }],
      forecastCache: [{ placeId }],
      uvHistory: [{ placeId }],
    });
  }

  it('removes its cache and history, and activates the current location', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.restart();
    await phone.run(deletePlace, placeId);
    expectOnlySydneyStored(phone);
  });

  it('discards a reply that arrives afterwards', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    const resumeFetch = phone.faults.suspendNextCall('forecast.getForecast');
    const refreshed = refreshActivePlace(phone);
    await phone.run(deletePlace, placeId);
    resumeFetch();
    await refreshed;
    expectOnlySydneyStored(phone);
  });

  it('leaves no active place if it was the only one', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace({ locationPermission: 'denied' });
    await phone.run(deletePlace, placeId);
    expect(phone.activePlace).toBeUndefined();
  });

  it('keeps its sessions under its name', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.run(startDefaultSession);
    await phone.run(endSession);
    await phone.run(deletePlace, placeId);
    expect(phone.readTable('sessions')).toMatchObject([{ placeName: 'Melbourne' }]);
  });

  it('is refused, with the reason, while a session runs there', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.run(startDefaultSession);
    await phone.run(deletePlace, placeId);
    expect(readPlaceNames(phone)).toContain('Melbourne');
    expect(phone.state.toast).toEqual({ text: expect.stringContaining('while a session is running') });
  });

  it('is reversed by Undo, with a forecast that was not in memory', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.run(selectPlace, phone.facts.places[0].id);
    await phone.restart();
    const expectedTables = phone.readAllTables();
    await phone.run(deletePlace, placeId);
    await phone.run(doubleTap(phone.state.toast.undo));
    expect(phone.readAllTables()).toEqual(expectedTables);
  });

  it('makes it active again on Undo', async () => {
    const { phone, placeId } = await createPhoneWithSavedPlace();
    await phone.run(deletePlace, placeId);
    await phone.run(phone.state.toast.undo);
    expect(phone.activePlace.id).toBe(placeId);
  });
});
