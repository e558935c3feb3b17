import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createStoreBilling } from '../../src/services/billing/storeBilling';
import { offer, phase, playStore, purchase } from './mockPlay';
import { appStore, status, transaction } from './mockStoreKit';
import { PLANS, settled, WEEKLY, withFakeTimers } from './support';

const { Platform, requireNativeModule } = vi.hoisted(() => ({
  Platform: { OS: '' },
  requireNativeModule: vi.fn(),
}));
vi.mock('react-native', () => ({ Platform }));
vi.mock('expo', () => ({ requireNativeModule }));

withFakeTimers();

const KOTLIN = 'android/src/main/java/app/noonglass/storebilling';

function namesIn(file: string, pattern: RegExp) {
  const source = readFileSync(`modules/store-billing/${file}`, 'utf8');
  return [...source.matchAll(pattern)].map(([, name]) => name);
}

describe.each([
  {
    os: 'ios',
    mock: appStore,
    moduleFile: 'ios/StoreBillingModule.swift',
    fields: namesIn('ios/StoreRecords.swift', /@Field var (\w+)/g),
    fixtures: [transaction(), status('expired'), status('expired').renewal],
  },
  {
    os: 'android',
    mock: playStore,
    moduleFile: `${KOTLIN}/StoreBillingModule.kt`,
    fields: namesIn(`${KOTLIN}/Payloads.kt`, /"(\w+)" to /g),
    fixtures: [offer(), phase('', ''), purchase()],
  },
])('store billing on $os', ({ os, mock, moduleFile, fields, fixtures }) => {
  beforeEach(() => {
    Platform.OS = os;
    requireNativeModule.mockReset();
  });

  it("loads that platform's native module at the first call, not before", async () => {
    requireNativeModule.mockReturnValue(mock().native);
    const billing = createStoreBilling();
    expect(requireNativeModule).not.toHaveBeenCalled();
    expect(await settled(billing.getProducts())).toEqual(PLANS);
    expect(requireNativeModule.mock.lastCall).toEqual(namesIn(moduleFile, /Name\("(\w+)"\)/g));
  });

  it.each(['getProducts', 'getEntitlement', 'restore', 'buy'] as const)(
    'rejects %s in a build without the module',
    async (call) => {
      requireNativeModule.mockImplementation(() => {
        throw new Error('Cannot find native module');
      });
      await expect(createStoreBilling()[call](WEEKLY)).rejects.toThrow('Cannot find native module');
    },
  );

  it('listens to the event that the native source declares', () => {
    const addListener = vi.fn();
    requireNativeModule.mockReturnValue({ addListener });
    createStoreBilling().onChange(() => {});
    expect(addListener.mock.calls.map(([event]) => event)).toEqual(namesIn(moduleFile, /event = "(\w+)"/gi));
  });

  it('is tested against a mock with the functions and fields of the native source', () => {
    const declared = namesIn(moduleFile, /(?:AsyncFunction|Constant)(?:<\w+>)?\("(\w+)"\)/g);
    expect(Object.keys(mock().native).sort()).toEqual([...declared, 'addListener'].sort());
    expect(fields).toEqual(expect.arrayContaining(fixtures.flatMap((fixture) => Object.keys(fixture))));
  });
});
