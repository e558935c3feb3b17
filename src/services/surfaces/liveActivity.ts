import type { LiveActivity, LiveActivityFactory } from 'expo-widgets';
import { lockScreenContent } from '../../engine/lockScreen';
import type { Situation } from '../../engine/situation';
import { HOUR } from '../../engine/zonedTime';
import { type ActivityProps, activityProps } from '../../widgets/ios/props';
import { SESSION_URL } from '../../widgets/links';
import { drawnOnChange, type Surface } from './surface';

/** The system ends an activity of this age, and tells nobody. */
const LIFETIME = 8 * HOUR;
const TURNED_OFF = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
const GONE = 'ERR_LIVE_ACTIVITY_NOT_FOUND';

type Activity = LiveActivity<ActivityProps>;

function hasCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function remove(activity: Activity): Promise<void> {
  try {
    await activity.end('immediate');
  } catch (error) {
    if (!hasCode(error, GONE)) throw error;
  }
}

export function liveActivity(factory: LiveActivityFactory<ActivityProps>): Surface {
  // One that the system has ended is no longer listed, yet stays on the Lock Screen until it is removed.
  let own: Activity | undefined;

  const select = (situation: Situation) => ({
    content: lockScreenContent(situation),
    hasExpired:
      situation.outing !== null &&
      situation.now - situation.outing.session.startedAt >= LIFETIME &&
      factory.getInstances().length === 0,
  });

  return drawnOnChange(select, async ({ content }) => {
    const running = factory.getInstances();
    const known = own && running.length === 0 ? [own] : running;
    let current: Activity | undefined;
    if (content) {
      const staleDate = new Date(content.ending.at);
      current = running[0];
      try {
        if (current) await current.update(activityProps(content), staleDate);
        else current = factory.start(activityProps(content), SESSION_URL, staleDate);
      } catch (error) {
        if (hasCode(error, TURNED_OFF)) return 'off';
        throw error;
      }
    }
    await Promise.all(known.filter((activity) => activity !== current).map(remove));
    own = current;
    return 'shown';
  });
}
