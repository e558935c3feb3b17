import { lockScreenContent } from '../../src/engine/lockScreen';
import { duration } from '../../src/engine/phrases';
import { widgetTimeline } from '../../src/engine/widgetTimeline';
import { DAY, HOUR, MINUTE } from '../../src/engine/zonedTime';
import type { App } from '../../src/state/app';
import type { Instant, Reminder } from '../../src/types';
import { STORE_STATES } from '../standins/fakeStore';
import { now } from './clock';
import { setOption, skip } from './controls';
import { element } from './dom';
import { type DevOptions, options } from './options';
import { buttonsOf, handed, notifier } from './services';

const OFFERED: Record<keyof DevOptions, readonly string[]> = {
  uv: ['real', '8', '3', '0', '6,2,0', 'fail', 'slow'],
  store: STORE_STATES,
  notifications: ['granted', 'denied'],
  skin: ['1', '2', '3', '4', '5', '6'],
  sample: ['week', 'decade'],
};

const when = (at: Instant): string =>
  new Date(at).toLocaleString(undefined, { dateStyle: 'short', timeStyle: 'medium' });

function chooser(app: App, name: keyof DevOptions): HTMLElement {
  const current = options.get()[name];
  const choices = [...new Set([current, ...OFFERED[name]])].map((value) => element('option', {}, value));
  const select = element('select', { onchange: () => void setOption(app, name, select.value) }, ...choices);
  return element('label', {}, `${name}=`, select);
}

function listed(reminders: Reminder[], tappable: boolean): HTMLElement[] {
  return reminders.map((reminder) => {
    const buttons = Object.entries(tappable ? buttonsOf(reminder) : {});
    return element(
      'li',
      {},
      `${when(reminder.at)}\n${reminder.text}\n`,
      ...buttons.map(([label, onclick]) => element('button', { onclick }, label)),
    );
  });
}

const REPORTS: Record<string, () => HTMLElement[]> = {
  'Pending notifications': () => listed(notifier.tray().pending, false),
  'Delivered notifications': () => listed(notifier.tray().delivered, true).reverse(),
  'Widget timeline': () =>
    (handed.situation ? widgetTimeline(handed.situation) : []).map(({ at, locked, reading }) => {
      const shown = reading
        ? `${reading.place}: ${reading.uv} ${reading.levelName}. ${reading.peak}`
        : 'No number';
      return element('li', {}, `${when(at)}${locked ? ' (Home Screen locked)' : ''}\n${shown}`);
    }),
  'Live activity'() {
    const content = handed.situation && lockScreenContent(handed.situation);
    return content
      ? [element('li', {}, [content.heading, content.plain.title, content.plain.detail].join('\n'))]
      : [];
  },
};

/** The control panel. Its style sheet shows it only where it fits beside the phone frame. */
export function showPanel(app: App): void {
  const clock = element('p', {});
  const reports = Object.entries(REPORTS).map(([title, items]) => {
    const list = element('ul', {});
    const draw = (): void => list.replaceChildren(...(details.open ? items() : []));
    const details = element('details', { ontoggle: draw }, element('summary', {}, title), list);
    return { details, draw };
  });
  handed.onChange = () => {
    clock.textContent = `Clock: ${when(now())}`;
    reports.forEach(({ draw }) => draw());
  };

  document.body.append(
    element(
      'aside',
      { id: 'dev-panel', ariaLabel: 'Dev panel' },
      element('strong', {}, 'Dev panel'),
      ...(Object.keys(OFFERED) as (keyof DevOptions)[]).map((name) => chooser(app, name)),
      clock,
      element(
        'p',
        {},
        ...[5 * MINUTE, 30 * MINUTE, 2 * HOUR, DAY].map((ms) =>
          element('button', { onclick: () => void skip(app, ms) }, `+${duration(ms)}`),
        ),
      ),
      element('button', { onclick: () => void handed.backgroundWork?.() }, 'Run the hourly task'),
      ...reports.map(({ details }) => details),
    ),
  );
}
