// On a phone, everything is real but the store.
import * as SecureStore from 'expo-secure-store';
import { mount } from '../src/mount';
import { phoneServices } from '../src/services/phone';
import { createFakeStore } from './standins/fakeStore';

mount({ ...phoneServices(), billing: createFakeStore(SecureStore, () => Date.now()) });
