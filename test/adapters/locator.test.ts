import * as Location from 'expo-location';
import { expect, it, vi } from 'vitest';
import { createLocator } from '../../src/services/locator';

vi.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: vi.fn(),
  getForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
}));

it.each([
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['undetermined', true, 'unasked'],
  ['granted', false, 'denied'],
  ['undetermined', false, 'denied'],
])('reads %s, with services on: %s, as %s', async (status, servicesOn, expected) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(servicesOn);
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status });
  expect(await createLocator().permission()).toBe(expected);
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status });
  expect(await createLocator().requestPermission()).toBe(expected);
});

it('takes a fresh, coarse fix with no dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -33.87, longitude: 151.21, speed: 3 },
  });
  expect(await createLocator().position()).toEqual({ lat: -33.87, lon: 151.21 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    maximumAge: 0,
    mayShowUserSettingsDialog: false,
  });
});

it('rejects when there is no fix', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));
  await expect(createLocator().position()).rejects.toThrow('unavailable');
});
