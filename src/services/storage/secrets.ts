import * as v from 'valibot';
import { APPEARANCES, type Facts, SKIN_TYPES, SPFS } from '../../types';
import type { Vault } from '../contracts';

const KEYS = ['profile', 'entitlement'] as const;
type Secrets = Pick<Facts, (typeof KEYS)[number]>;

/** A damaged entry reads as a missing one: onboarding asks again, and the store answers again. */
function entry<T extends v.ObjectEntries>(fields: T) {
  return v.fallback(v.nullable(v.pipe(v.string(), v.parseJson(), v.object(fields))), null);
}

const Profile = entry({
  skinType: v.picklist(SKIN_TYPES),
  defaultSpf: v.picklist(SPFS),
  defaultBeach: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  disclaimerAccepted: v.boolean(),
});

const Entitlement = entry({
  pro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(v.number()),
  checkedAt: v.number(),
});

export async function readSecrets(vault: Vault): Promise<Secrets> {
  const [profile, entitlement] = await Promise.all(KEYS.map((key) => vault.read(key)));
  return { profile: v.parse(Profile, profile), entitlement: v.parse(Entitlement, entitlement) };
}

export async function writeSecrets(vault: Vault, before: Secrets, after: Secrets): Promise<void> {
  for (const key of KEYS) {
    if (after[key] !== before[key]) await vault.write(key, JSON.stringify(after[key]));
  }
}

export async function removeSecrets(vault: Vault): Promise<void> {
  await Promise.all(KEYS.map((key) => vault.remove(key)));
}
