import * as v from 'valibot';
import { STORE_STATES } from '../standins/fakeStore';
import { slot } from '../standins/shelf';

const Options = v.object({
  uv: v.pipe(
    v.string(),
    v.regex(
      /^(real|fail|slow|-?\d+(\.\d+)?(,-?\d+(\.\d+)?)*)$/,
      'Expected real, fail, slow, or numbers such as 6,2,0',
    ),
  ),
  store: v.picklist(STORE_STATES),
  notifications: v.picklist(['granted', 'denied']),
  skin: v.picklist(['', '1', '2', '3', '4', '5', '6']),
  sample: v.picklist(['', 'week', 'decade']),
});

export type DevOptions = v.InferOutput<typeof Options>;

/** The options in force. They hold across reloads. */
export const options = slot<DevOptions>(localStorage, 'options', {
  uv: 'real',
  store: 'free',
  notifications: 'granted',
  skin: '',
  sample: '',
});

/** Checks options as they were typed, and gives those that differ from the ones in force. */
export function changedOptions(typed: Iterable<[string, string]>): Partial<DevOptions> {
  const tidy = [...typed].map(([name, value]) => [name, value.replace(/\s/g, '').toLowerCase()]);
  const checked = v.safeParse(v.partial(Options), Object.fromEntries(tidy));
  if (!checked.success) throw new Error(`${v.getDotPath(checked.issues[0])}: ${checked.issues[0].message}`);
  const inForce: Record<string, string> = options.get();
  return Object.fromEntries(
    Object.entries(checked.output).filter(([name, value]) => value !== inForce[name]),
  );
}
