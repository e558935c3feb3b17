import { beforeEach, describe, expect, it, vi } from 'vitest';
import plugins from '../../config/widgets.json';
import { pause } from '../../src/engine/session';
import { SECOND } from '../../src/engine/zonedTime';
import { createIosSurfaces } from '../../src/services/surfaces/iosSurfaces';
import { at, later, outing, situation, steady, wiped } from './situations';

/** What iOS holds, which outlives the app's process. */
let ios;
let surfaces;

function call(name) {
  ios.calls.push(name);
  if (ios.refusals[name]) throw Object.assign(new Error(name), { code: ios.refusals[name] });
}

function addActivity(fields = {}) {
  const activity = {
    ...fields,
    async update(props, staleDate) {
      call('update');
      Object.assign(activity, { props, staleDate });
    },
    async end(policy) {
      call('end');
      if (policy === 'immediate') ios.activities = ios.activities.filter((other) => other !== activity);
    },
  };
  ios.activities.push(activity);
  return activity;
}

vi.mock('@expo/ui/swift-ui', () => ({}));
vi.mock('@expo/ui/swift-ui/modifiers', () => ({}));
vi.mock('expo-widgets', () => ({
  createWidget: (name) => ({
    async getTimeline() {
      call('read');
      return structuredClone(ios.timelines[name] ?? []);
    },
    updateTimeline(entries) {
      call(name);
      JSON.stringify(entries, (key, value) => value ?? expect.unreachable(`UserDefaults cannot hold ${key}`));
      ios.timelines[name] = entries;
    },
  }),
  createLiveActivity: () => ({
    getInstances() {
      call('read');
      return ios.activities.filter(({ expired }) => !expired);
    },
    start(props, url, staleDate) {
      call('start');
      return addActivity({ props, url, staleDate });
    },
  }),
}));

/** Shows the situation, and gives the calls that changed something. */
async function show(given) {
  ios.calls = [];
  await surfaces.show(given);
  return ios.calls.filter((name) => name !== 'read');
}

function relaunch() {
  surfaces = createIosSurfaces();
}

beforeEach(() => {
  ios = { timelines: {}, activities: [], refusals: {}, calls: [] };
  relaunch();
});

it('makes no native call while nothing changes', async () => {
  await show(outing());
  await show(later(outing(), at('12:01')));
  expect(ios.calls).toEqual([]);
});

describe('the widgets', () => {
  it('are the configured ones, and ask for the app from first launch', async () => {
    expect(await show(wiped())).toEqual(plugins[0][1].widgets.map(({ name }) => name));
    expect(ios.timelines.UvCard).toMatchObject([
      { date: new Date(at('12:00')), props: { face: { kind: 'empty' } } },
    ]);
  });

  it('are not reloaded by a later launch with the same forecast', async () => {
    await show(situation());
    relaunch();
    expect(await show(situation({ now: at('15:40') }))).toEqual([]);
  });

  it.each([
    ['place', { name: 'Bondi' }, ['UvCard']],
    ['entitlement', { pro: false }, ['UvCard']],
    ['dial', { uses24h: false }, ['UvCard']],
    ['forecast', { hourly: steady(4) }, ['UvCard', 'UvDial']],
    ['clock, backwards', { now: at('09:00') }, ['UvCard', 'UvDial']],
  ])('follow a change of %s', async (_, change, reloaded) => {
    await show(situation());
    expect(await show(situation(change))).toEqual(reloaded);
  });

  it.each([at('12:05'), at('12:00', 9)])(
    "keep nothing of the user's after all data is deleted",
    async (now) => {
      await show(outing());
      await show(wiped(now));
      expect(JSON.stringify(ios.timelines)).not.toMatch(/Sydney|"uv"/);
      expect(ios.activities).toEqual([]);
    },
  );

  it('fail one at a time, and are tried again', async () => {
    ios.refusals.UvCard = 'ERR_UNEXPECTED';
    await expect(show(outing())).rejects.toThrow('UvCard');
    expect([Object.keys(ios.timelines), ios.activities.length]).toEqual([['UvDial'], 1]);
    ios.refusals = {};
    expect(await show(outing())).toEqual(['UvCard']);
  });
});

describe('the live activity', () => {
  const long = outing({ now: at('06:00'), hourly: steady(0.25) });

  it('starts with the session, goes stale at the limit, follows a change and ends', async () => {
    await show(outing());
    expect(ios.activities).toMatchObject([
      { url: 'noonglass:///session', staleDate: new Date(at('12:20') + 50 * SECOND) },
    ]);
    const paused = later(outing(), at('12:05'), pause);
    expect(await show(paused)).toEqual(['update']);
    expect(ios.activities).toMatchObject([
      { props: { state: 'paused' }, staleDate: new Date(at('00:00', 1)) },
    ]);
    await show({ ...paused, outing: null });
    expect(ios.activities).toEqual([]);
  });

  it('is adopted at launch, and strays are ended', async () => {
    const [running] = [addActivity(), addActivity(), addActivity()];
    expect(await show(outing())).not.toContain('start');
    expect(ios.activities).toEqual([running]);
    expect(running.props.state).toBe('counting');
  });

  it('is ended at a launch with no session', async () => {
    addActivity();
    await show(situation());
    expect(ios.activities).toEqual([]);
  });

  it("is replaced after the system's 8 hours, though its content is the same", async () => {
    await show(long);
    ios.activities[0].expired = true;
    expect(await show(later(long, at('14:01')))).toEqual(['start', 'end']);
    expect(ios.activities.map(({ expired }) => expired)).toEqual([undefined]);
  });

  it('is started again by a launch after those 8 hours', async () => {
    addActivity({ expired: true });
    expect(await show(later(long, at('14:01')))).toContain('start');
  });

  it('ends without complaint after the user has swiped it away', async () => {
    await show(outing());
    Object.assign(ios, { activities: [], refusals: { end: 'ERR_LIVE_ACTIVITY_NOT_FOUND' } });
    await expect(show({ ...outing(), outing: null })).resolves.toEqual(['end']);
  });

  it('is no failure while turned off, and appears once turned on', async () => {
    ios.refusals.start = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
    await show(outing());
    expect(ios.activities).toEqual([]);
    ios.refusals = {};
    expect(await show(later(outing(), at('12:01')))).toEqual(['start']);
  });

  it('starts in the foreground after being refused in the background', async () => {
    ios.refusals.start = 'ERR_START_LIVE_ACTIVITY';
    await expect(show(outing())).rejects.toThrow('start');
    expect(Object.keys(ios.timelines)).toEqual(['UvCard', 'UvDial']);
    ios.refusals = {};
    expect(await show(outing())).toEqual(['start']);
  });
});
