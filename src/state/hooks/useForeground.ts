import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { App } from '../app';
import { wake } from '../lifecycle';
import { answerNotification } from '../notifications';
import { checkEntitlement } from '../subscription';
import { startTicker } from '../ticker';
import { update } from '../update';

/** Runs what needs a screen: waking on each return to the front, the ticker, and the system's listeners. */
export function useForeground(app: App): void {
  useEffect(() => {
    let stopTicker: (() => void) | undefined;
    function follow(state: string): void {
      // 'inactive' is a system prompt or the app switcher, with the screen still showing.
      if (state === 'inactive') return;
      stopTicker?.();
      stopTicker = state === 'background' ? undefined : startTicker(app);
      void (state === 'background' ? update(app) : wake(app));
    }

    follow(AppState.currentState === 'background' ? 'background' : 'active');
    const changes = AppState.addEventListener('change', follow);
    const stopTaps = app.services.notifier.onResponse((response) => void answerNotification(app, response));
    const stopStore = app.services.billing.onChange(() => void checkEntitlement(app));
    return () => {
      stopTicker?.();
      changes.remove();
      stopTaps();
      stopStore();
    };
  }, [app]);
}
