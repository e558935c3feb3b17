import { Linking, Platform } from 'react-native';
import { loadPlayBilling, loadStoreKit } from '../../../modules/store-billing';
import type { Billing } from '../contracts';
import { createAppStoreBilling } from './appStore';
import { createPlayStoreBilling } from './playStore';

/** The phone's own store. The native module is first touched by a call, not here. */
export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(loadStoreKit)
    : createPlayStoreBilling(loadPlayBilling, (url) => Linking.openURL(url));
}
