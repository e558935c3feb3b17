import { dequal } from 'dequal';
import type { Widget } from 'expo-widgets';
import {
  entriesFrom,
  timelineOf,
  type WidgetEntry,
  widgetSource,
  withoutRepeats,
} from '../../engine/widgetTimeline';
import { drawnOnChange, type Surface } from './surface';

export function iosWidget<Props extends object>(
  widget: Widget<Props>,
  toProps: (entry: WidgetEntry) => Props,
): Surface {
  return drawnOnChange(widgetSource, async (source, { now }) => {
    const due = withoutRepeats(
      timelineOf(source, now).map((entry) => ({ at: entry.at, props: toProps(entry) })),
    );
    // iOS budgets reloads, and each background run may be a new process, so compare with what is stored.
    const stored = (await widget.getTimeline()).map(({ date, props }) => ({ at: date.getTime(), props }));
    // Entries that have passed still hold a place's name, so without a place they must go too.
    const hasLeftovers = !source && stored.length > 1;
    if (hasLeftovers || !dequal(entriesFrom(stored, now), due)) {
      widget.updateTimeline(due.map(({ at, props }) => ({ date: new Date(at), props })));
    }
    return 'shown';
  });
}
