import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';
import type { Permission } from '../types';
import type { Locator } from './contracts';

async function usable({ status }: LocationPermissionResponse): Promise<Permission> {
  if (!(await hasServicesEnabledAsync())) return 'denied';
  return status === 'undetermined' ? 'unasked' : status;
}

export function createLocator(): Locator {
  const options: LocationOptions & PositionOptions = {
    // About a kilometre.
    accuracy: Accuracy.Low,
    // Android would otherwise ask at each fix to turn on Google's network location.
    mayShowUserSettingsDialog: false,
    // A browser would otherwise repeat its first fix for ever.
    maximumAge: 0,
  };
  return {
    permission: () => getForegroundPermissionsAsync().then(usable),
    requestPermission: () => requestForegroundPermissionsAsync().then(usable),
    async position() {
      const { coords } = await getCurrentPositionAsync(options);
      return { lat: coords.latitude, lon: coords.longitude };
    },
  };
}
