import { dequal } from 'dequal';
import type { Situation } from '../../engine/situation';
import type { Surfaces } from '../contracts';

/** One thing that the system draws for the app. */
export type Surface = (situation: Situation) => Promise<void>;

/** 'off' when the user has turned the surface off, which is no failure but may change at any time. */
export type Outcome = 'shown' | 'off';

/** A surface that is drawn at launch, when `select` gives something new, and again until it has been shown. */
export function drawnOnChange<T>(
  select: (situation: Situation) => T,
  draw: (selected: T, situation: Situation) => Promise<Outcome>,
): Surface {
  let shown: { selected: T } | null = null;
  let lastNow = -Infinity;
  return async (situation) => {
    const selected = select(situation);
    const clockWentBack = situation.now < lastNow;
    lastNow = situation.now;
    if (shown && !clockWentBack && dequal(shown.selected, selected)) return;
    // A failure half-way leaves the surface unknown, even if the old value comes back next.
    shown = null;
    if ((await draw(selected, situation)) === 'shown') shown = { selected };
  };
}

/** Shows each in turn, whatever became of the others, and then rejects with the first failure. */
export function together(...surfaces: Surface[]): Surfaces {
  return {
    async show(situation) {
      const failures: unknown[] = [];
      for (const surface of surfaces)
        await surface(situation).catch((error: unknown) => failures.push(error));
      if (failures.length > 0) throw failures[0];
    },
  };
}
