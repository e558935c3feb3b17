import type { AlertSettings, ClockFace, ForecastCache, HighUvMark, Instant, Place, Session } from '../types';
import type { Curve } from './curve';

/** The facts from which notifications, widgets and the live activity are all derived. */
export interface Situation {
  now: Instant;
  pro: boolean;
  /** The phone's own zone and dial. */
  phone: ClockFace;
  /** The active place with its cached forecast. Null before onboarding is done, or without either. */
  here: { place: Place; forecast: ForecastCache } | null;
  /** The running or paused session, counted up to `now`, with the curve of its own place. */
  outing: { session: Session; curve: Curve } | null;
  alerts: AlertSettings;
  highUvMarks: readonly HighUvMark[];
}
