import { outingOf } from '../engine/facts';
import { outlookOf } from '../engine/outlook';
import { MINUTE, SECOND } from '../engine/zonedTime';
import type { Instant } from '../types';
import type { App, AppState } from './app';
import { refreshPlacesInUse } from './forecasts';
import { update } from './update';

const nextWhole = (unit: number, after: Instant): Instant => (Math.floor(after / unit) + 1) * unit;

/** The next whole minute, or the session's end if that comes first. */
function nextUpdateAt({ facts, now }: AppState): Instant {
  const outing = outingOf(facts);
  return Math.min(nextWhole(MINUTE, now), outing ? outlookOf(outing.session, outing.curve).endsAt : Infinity);
}

/** Keeps the screens current while the app is in front. Nothing stored or scheduled depends on it. */
export function startTicker(app: App): () => void {
  const { store, services } = app;
  let timer: ReturnType<typeof setTimeout>;
  let updateAt = nextUpdateAt(store.getState());

  function wait(): void {
    const now = services.device.now();
    const next = Math.min(updateAt, store.getState().countdowns > 0 ? nextWhole(SECOND, now) : now + MINUTE);
    clearTimeout(timer);
    timer = setTimeout(tick, Math.max(0, next - now));
  }

  function tick(): void {
    const now = services.device.now();
    if (now >= updateAt || now < store.getState().second) {
      updateAt = nextWhole(MINUTE, now);
      void update(app);
      void refreshPlacesInUse(app);
    } else {
      store.setState({ second: now });
    }
    wait();
  }

  const unsubscribe = store.subscribe((state, before) => {
    if (state.facts !== before.facts || state.now !== before.now) {
      updateAt = nextUpdateAt(state);
      wait();
    } else if (state.countdowns > before.countdowns) {
      tick();
    }
  });
  wait();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
